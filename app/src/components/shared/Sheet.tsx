import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { contentColumn, motion, radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

interface SheetProps {
  title: string;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, or a dialog in the wide layout, open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <ModalOverlay label={props.title} position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </ModalOverlay>
  );
}

/** The sheet without its modal, for use inside one that is already open. */
export function SheetPanel({ title, footer, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
  const isWide = useIsWideLayout();
  return (
    <EnterTransition
      durationMs={motion.sheetMs}
      offsetY={isWide ? spacing.lg : 160}
      style={[styles.sheet, isWide && styles.dialog]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="section" color="heading">
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomInset]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomInset]}>{footer}</View> : null}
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
  dialog: { maxWidth: sizes.panelMaxWidth, marginVertical: 'auto', borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
  },
  content: { paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
