import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsBookmarked } from '../../api/bookmarks';
import type { CultureItem } from '../../api/types';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IconButton } from '../shared/IconButton';
import { useChangeBookmark } from './BookmarkProvider';

export function BookmarkButton({ item }: { item: CultureItem }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useRuntime().services;
  const isBookmarked = useIsBookmarked(item.id);
  const changeBookmark = useChangeBookmark();

  function toggleBookmark(): void {
    haptics.signalKeyPress();
    changeBookmark({ itemId: item.id, isBookmarked: !isBookmarked });
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'onSurface'}
      label={t(isBookmarked ? 'culture.bookmark.remove' : 'culture.bookmark.add', { title: item.title })}
      onPress={toggleBookmark}
    />
  );
}
