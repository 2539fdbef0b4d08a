import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { usePreferences } from '../../state/preferencesStore';
import { IconButton } from '../shared/IconButton';

export function HideAmountsButton(): ReactNode {
  const { t } = useTranslation();
  const { preferencesStore } = useRuntime();
  const { areAmountsHidden } = usePreferences();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(areAmountsHidden ? 'assets.showAmounts' : 'settings.hideAmounts.title')}
      color="onSurfaceVariant"
      onPress={() => void preferencesStore.setState({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}
