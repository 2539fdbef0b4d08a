import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { contentColumn, motion, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <ModalOverlay label={props.title} position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalOverlay>
  );
}

/** The sheet without its modal, for use inside one that is already open. */
export function SheetPanel({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <EnterTransition durationMs={motion.sheetMs} offsetY={160} style={styles.sheet}>
      <View style={styles.header}>
        <AppText role="heading" variant="section" color="heading">
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        {children}
      </ScrollView>
    </EnterTransition>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    ...contentColumn,
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
  },
  content: { paddingHorizontal: spacing.xl },
}));
