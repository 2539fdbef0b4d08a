import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { CultureItem } from '../../api/types';
import { useRuntime } from '../../runtime/RuntimeContext';
import { IconButton } from '../shared/IconButton';
import { useToast } from '../shared/Toast';

export function ShareButton({ item }: { item: CultureItem }): ReactNode {
  const { t } = useTranslation();
  const { services, webUrl } = useRuntime();
  const showToast = useToast();

  async function shareItem(): Promise<void> {
    try {
      const outcome = await services.linkSharing.shareLink({ title: item.title, url: `${webUrl}/culture/${item.id}` });
      if (outcome === 'copied') {
        showToast(t('culture.share.copied'));
      }
    } catch {
      showToast(t('culture.share.failed'));
    }
  }

  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label={t('culture.share.action')}
      onPress={() => void shareItem()}
    />
  );
}
