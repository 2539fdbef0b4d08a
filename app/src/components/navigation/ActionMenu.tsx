import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { motion, radius, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { EnterTransition } from '../shared/EnterTransition';
import type { IconAppearance } from '../shared/IconTile';
import { SheetPanel } from '../shared/Sheet';
import { ShortcutTile } from '../shared/ShortcutTile';
import { ActionButton } from './ActionButton';
import { BottomBar } from './BottomBar';

export interface MenuAction extends IconAppearance {
  label: string;
  onPress: () => void;
}

interface ActionMenuProps {
  actions: MenuAction[];
  /** Disables every action and says why. */
  unavailableReason?: string;
  onClose: () => void;
}

export function ActionMenu({ actions, unavailableReason, onClose }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDisabled = unavailableReason !== undefined;
  const tiles = actions.map((action) => (
    <ShortcutTile key={action.label} {...action} width="33%" isDisabled={isDisabled}>
      <AppText variant="caption" weight="semibold" color={isDisabled ? 'disabled' : 'onSurface'}>
        {action.label}
      </AppText>
    </ShortcutTile>
  ));

  if (useIsWideLayout()) {
    return (
      <SheetPanel title={t('common.actionMenu')} onClose={onClose}>
        {isDisabled && <Banner message={unavailableReason} />}
        <View style={styles.tiles}>{tiles}</View>
      </SheetPanel>
    );
  }
  return (
    <BottomBar direction="column">
      <EnterTransition durationMs={motion.menuMs} offsetY={spacing.xxl} style={styles.menu}>
        {isDisabled && <Banner message={unavailableReason} />}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.tiles}>
          {tiles}
        </ScrollView>
      </EnterTransition>
      <ActionButton icon="close" label={t('common.closeActionMenu')} onPress={onClose} />
    </BottomBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flexShrink: 1, padding: spacing.sm, borderRadius: radius.sheet, backgroundColor: colors.surface },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
}));
