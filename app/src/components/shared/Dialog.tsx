import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';
import { ModalOverlay } from './ModalOverlay';

interface DialogProps {
  title: string;
  message: string;
  errorMessage?: string;
  confirmAction: ButtonProps;
  dismissAction: ButtonProps;
}

/** Open for as long as it is rendered. Escape and a tap outside call `onClose`, by default the dismiss action. */
export function Dialog({ onClose, ...props }: DialogProps & { onClose?: () => void }): ReactNode {
  return (
    <ModalOverlay label={props.title} position="center" onClose={onClose ?? props.dismissAction.onPress}>
      <DialogPanel {...props} />
    </ModalOverlay>
  );
}

/** The dialog without its modal, for use inside one that is already open. */
export function DialogPanel({ title, message, errorMessage, confirmAction, dismissAction }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.dialog}>
      <ScrollView
        tabIndex={Platform.select({ web: 0 })}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="section" color="heading" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {message}
        </AppText>
        {errorMessage !== undefined && <ErrorText message={errorMessage} align="center" />}
      </ScrollView>
      <Button {...confirmAction} />
      <Button {...dismissAction} variant="tonal" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    width: '86%',
    maxWidth: sizes.dialogMaxWidth,
    maxHeight: '85%',
    padding: spacing.xl,
    gap: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
