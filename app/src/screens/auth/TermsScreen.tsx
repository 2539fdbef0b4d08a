import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/shared/AppText';
import { Screen } from '../../components/shared/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function TermsScreen({ route }: RootScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  const { title, articles } = t(`terms.${route.params.document}`, { returnObjects: true });
  return (
    <Screen title={title} background="surface">
      {articles.map(({ heading, body }) => (
        <View key={heading} style={styles.article}>
          <AppText role="heading" variant="cardTitle" color="heading">
            {heading}
          </AppText>
          <AppText color="onSurfaceVariant">{body}</AppText>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xs, marginHorizontal: spacing.xs, marginTop: spacing.md },
});
