import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCultureItem } from '../../api/culture';
import { BookmarkButton } from '../../components/culture/BookmarkButton';
import { CultureCover } from '../../components/culture/CultureCover';
import { ListingView } from '../../components/culture/ListingView';
import { LiteratureView } from '../../components/culture/LiteratureView';
import { ShareButton } from '../../components/culture/ShareButton';
import { SourceCredit } from '../../components/culture/SourceCredit';
import { Button } from '../../components/shared/Button';
import { QueryView } from '../../components/shared/QueryView';
import { Screen } from '../../components/shared/Screen';
import { Placeholder, SkeletonFrame } from '../../components/shared/Skeleton';
import { StatusView } from '../../components/shared/StatusView';
import { TwoColumns } from '../../components/shared/TwoColumns';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { RootScreenProps } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';

export function CultureDetailScreen({ navigation, route }: RootScreenProps<'CultureDetail'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const query = useCultureItem(route.params.itemId);
  const item = query.data;
  useEffect(() => navigation.setOptions({ title: item?.title ?? t('culture.title') }), [navigation, item, t]);

  const browseButton = (
    <Button
      label={t('culture.detail.browse')}
      variant="tonal"
      onPress={() => navigation.popTo('Tabs', { screen: 'Culture' })}
    />
  );

  if (!item) {
    return (
      <Screen title={t('culture.title')} wideLayout="page">
        <QueryView query={query} skeleton={<DetailSkeleton />}>
          {() => (
            <StatusView
              icon="book-outline"
              tone="neutral"
              title={t('culture.notFound.title')}
              message={t('culture.notFound.message')}
            >
              {browseButton}
            </StatusView>
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      key={item.id}
      background={item.kind === 'literature' ? 'literatureSurface' : 'background'}
      aside={
        <>
          {item.kind === 'literature' ? <LiteratureView item={item} /> : <ListingView item={item} kind={item.kind} />}
          <View style={[styles.footer, item.kind === 'literature' && styles.literatureFooter]}>
            {item.source !== null && <SourceCredit source={item.source} />}
            {browseButton}
          </View>
        </>
      }
      headerIcons={
        <>
          <ShareButton item={item} />
          <BookmarkButton item={item} />
        </>
      }
    >
      <CultureCover item={item} variant={item.kind === 'literature' && !isWide ? 'wide' : 'full'} />
    </Screen>
  );
}

function DetailSkeleton(): ReactNode {
  return (
    <SkeletonFrame>
      <TwoColumns
        aside={
          <>
            <Placeholder width="25%" height={12} />
            <Placeholder width="60%" height={28} />
            <Placeholder width="90%" height={16} />
            <Placeholder width="80%" height={16} />
            <Placeholder width="65%" height={16} />
          </>
        }
      >
        <CultureCover variant="wide" />
      </TwoColumns>
    </SkeletonFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.lg,
    marginTop: spacing.md,
    marginHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  literatureFooter: { marginHorizontal: spacing.sm, borderTopColor: colors.literatureBorder },
}));
