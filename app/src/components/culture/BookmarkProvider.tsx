import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type BookmarkChange, useSaveBookmark } from '../../api/bookmarks';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsMember } from '../../state/authStore';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Sheet } from '../shared/Sheet';
import { useToast } from '../shared/Toast';

type ChangeBookmark = (change: BookmarkChange) => void;

const BookmarkContext = createContext<ChangeBookmark>(() => {
  throw new Error('useChangeBookmark was called outside BookmarkProvider');
});

export function useChangeBookmark(): ChangeBookmark {
  return use(BookmarkContext);
}

interface BookmarkProviderProps {
  /** Whether a screen that can end in a sign-in is open. */
  isSigningIn: boolean;
  children: ReactNode;
}

/** Saves bookmarks. It holds a guest's bookmark during sign-in, which can unmount the button that was pressed. */
export function BookmarkProvider({ isSigningIn, children }: BookmarkProviderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isMember = useIsMember();
  const { mutateAsync: sendChange } = useSaveBookmark();
  const [promptedChange, setPromptedChange] = useState<BookmarkChange | null>(null);
  const deferredChange = useRef<BookmarkChange | null>(null);

  function showFailure(error: unknown): void {
    showToast(t('culture.bookmark.failed', { reason: getErrorMessage(error) }));
  }

  function changeBookmark(change: BookmarkChange): void {
    if (isMember) {
      sendChange(change).catch(showFailure);
    } else {
      setPromptedChange(change);
    }
  }

  function startSignIn(routeName: 'SignIn' | 'Join'): void {
    deferredChange.current = promptedChange;
    setPromptedChange(null);
    navigation.navigate(routeName);
  }

  const settleDeferredChange = useEffectEvent(() => {
    if (isMember && deferredChange.current) {
      sendChange(deferredChange.current).then(() => showToast(t('culture.bookmark.added')), showFailure);
    }
    deferredChange.current = null;
  });

  useEffect(() => {
    if (isMember || !isSigningIn) {
      settleDeferredChange();
    }
  }, [isMember, isSigningIn]);

  return (
    <BookmarkContext value={changeBookmark}>
      {children}
      {promptedChange && (
        <Sheet
          title={t('culture.bookmark.promptTitle')}
          onClose={() => setPromptedChange(null)}
          footer={
            <>
              <Button label={t('auth.signIn')} onPress={() => startSignIn('SignIn')} />
              <Button label={t('auth.join')} variant="tonal" onPress={() => startSignIn('Join')} />
            </>
          }
        >
          <AppText color="onSurfaceVariant">{t('culture.bookmark.promptMessage')}</AppText>
        </Sheet>
      )}
    </BookmarkContext>
  );
}
