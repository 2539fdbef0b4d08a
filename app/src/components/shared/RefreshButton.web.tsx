import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import type { RefreshButtonProps } from './RefreshButton';

export function RefreshButton({ refreshControl, variant, style }: RefreshButtonProps): ReactNode {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = refreshControl.props;
  return (
    <View style={style}>
      <IconButton
        icon="refresh-outline"
        label={t('common.refresh')}
        variant={variant}
        isBusy={refreshing}
        onPress={() => void onRefresh?.()}
      />
    </View>
  );
}
