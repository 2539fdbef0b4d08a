import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReloadCulture } from '../../api/culture';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../shared/Button';
import { StatusView } from '../shared/StatusView';
import { useToast } from '../shared/Toast';

/** Nothing at all has been published. */
export function NoCulture(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const reload = useMutation({ mutationFn: useReloadCulture(), onError: (error) => showToast(getErrorMessage(error)) });
  return (
    <StatusView
      icon="library"
      tone="warning"
      title={t('culture.empty.all.title')}
      message={t('culture.empty.all.message')}
    >
      <Button
        label={t('culture.empty.reload')}
        variant="tonal"
        isBusy={reload.isPending}
        onPress={() => reload.mutate()}
      />
    </StatusView>
  );
}
