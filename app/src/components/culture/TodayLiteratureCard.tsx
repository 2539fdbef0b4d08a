import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTodayLiterature } from '../../api/culture';
import type { CultureItem } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { useSerifStyle } from '../../hooks/useSerifStyle';
import { getToday } from '../../lib/dates';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Placeholder, SkeletonFrame } from '../shared/Skeleton';
import { Touchable } from '../shared/Touchable';
import { BookmarkButton } from './BookmarkButton';
import { Overline } from './Overline';

const MAX_EXCERPT_LINE_COUNT = 6;

/** Renders nothing without literature, or if it fails to load: the list below it shows those states. */
export function TodayLiteratureCard(): ReactNode {
  const styles = useStyles();
  const { data, isPending } = useTodayLiterature(useLanguage());
  if (isPending) {
    return (
      <SkeletonFrame>
        <View style={styles.card}>
          <Placeholder width="35%" height={12} />
          <Placeholder width="90%" height={16} />
          <Placeholder width="80%" height={16} />
          <Placeholder width="60%" height={16} />
        </View>
      </SkeletonFrame>
    );
  }
  return data?.item && <ExcerptCard date={data.date} item={data.item} />;
}

function ExcerptCard({ date, item }: { date: string; item: CultureItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const serifStyle = useSerifStyle();
  // Offline, the cached literature can be that of an earlier day.
  const label =
    date === getToday() ? t('culture.today') : t('culture.literatureOfDate', { date: formatDate(date, 'monthDay') });
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('CultureDetail', { itemId: item.id })} style={styles.card}>
        <View style={styles.label}>
          <Overline label={label} color="warning" />
        </View>
        <AppText
          variant="literature"
          language={item.language}
          numberOfLines={MAX_EXCERPT_LINE_COUNT}
          style={serifStyle}
        >
          {item.excerpt}
        </AppText>
        <AppText variant="caption" color="caption" language={item.language}>
          {[item.title, item.author].filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      <View style={styles.bookmark}>
        <BookmarkButton item={item} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.headerCard,
    borderWidth: 1,
    borderColor: colors.literatureBorder,
    backgroundColor: colors.literatureSurface,
  },
  label: { marginRight: spacing.xxxl },
  bookmark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
