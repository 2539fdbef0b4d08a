import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { getWebHost } from '../../lib/culture';
import { sizes } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Touchable } from '../shared/Touchable';

/** A web address shows as a link with its host. */
export function SourceCredit({ source }: { source: string }): ReactNode {
  const { t } = useTranslation();
  const host = getWebHost(source);
  if (host === null) {
    return (
      <AppText selectable variant="caption" color="caption">
        {t('culture.detail.source', { source })}
      </AppText>
    );
  }
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(source)} style={styles.link}>
      <AppText variant="caption" color="primary">
        {t('culture.detail.source', { source: host })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', alignSelf: 'flex-start' },
});
