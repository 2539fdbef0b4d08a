import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TERMS_DOCUMENTS } from '../../components/auth/termsDocuments';
import { AppText } from '../../components/shared/AppText';
import { GuideCard } from '../../components/shared/GuideCard';
import { IconTile } from '../../components/shared/IconTile';
import { ListRow } from '../../components/shared/ListRow';
import { Screen } from '../../components/shared/Screen';
import { WideCard } from '../../components/shared/WideCard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export function TermsScreen({ route, navigation }: RootScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { title, articles } = t(`terms.${route.params.document}`, { returnObjects: true });
  const documentList = (
    <GuideCard title={t('settings.sections.terms')}>
      {TERMS_DOCUMENTS.map((document) => {
        const isSelected = document === route.params.document;
        // Not a ChoiceRow, whose check mark would read as consent.
        return (
          <ListRow
            key={document}
            role="radio"
            aria-checked={isSelected}
            leading={
              <IconTile
                icon={isSelected ? 'document-text' : 'document-text-outline'}
                tone={isSelected ? 'primary' : 'neutral'}
              />
            }
            title={t(`terms.${document}.title`)}
            titleColor={isSelected ? 'primary' : undefined}
            onPress={() => navigation.setParams({ document })}
          />
        );
      })}
    </GuideCard>
  );
  return (
    <Screen title={title} background="surface" aside={isWide && documentList}>
      <WideCard>
        {articles.map(({ heading, body }) => (
          <View key={heading} style={[styles.article, isWide && styles.wideArticle]}>
            <AppText role="heading" variant="cardTitle" color="heading">
              {heading}
            </AppText>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </View>
        ))}
      </WideCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.xs, marginHorizontal: spacing.xs, marginTop: spacing.md },
  wideArticle: { marginTop: spacing.lg, marginBottom: spacing.lg },
});
