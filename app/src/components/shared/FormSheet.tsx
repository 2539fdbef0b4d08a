import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { BackGuard } from './BackGuard';
import { Button } from './Button';
import { ConfirmActionPanel } from './ConfirmActionDialog';
import { DialogPanel } from './Dialog';
import { KeyboardInsetView } from './KeyboardInsetView';
import { ModalOverlay } from './ModalOverlay';
import { SheetPanel } from './Sheet';
import { SubmitButton } from './SubmitButton';

type Question = 'discard' | 'delete';

interface Deletion {
  /** Of the button below the fields. */
  label: string;
  title: string;
  message: string;
  /** The sheet closes when it resolves, and the question shows the error when it rejects. */
  onConfirm: () => Promise<void>;
}

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasUnsavedInput: boolean;
  /** Disables saving and deleting, as while offline. */
  isDisabled?: boolean;
  deletion?: Deletion;
  /** The button is busy until it settles, and shows the error when it rejects. It does not close the sheet. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A form in a bottom sheet, open for as long as it is rendered.
 * Its questions share its modal, because iOS cannot dismiss or present one modal while it dismisses another.
 */
export function FormSheet({
  title,
  submitLabel,
  hasUnsavedInput,
  isDisabled = false,
  deletion,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const returnToForm = (): void => setQuestion(null);

  function showQuestion(nextQuestion: Question): void {
    Keyboard.dismiss();
    setQuestion(nextQuestion);
  }

  async function submitForm(): Promise<void> {
    setIsSubmitting(true);
    await onSubmit().finally(() => setIsSubmitting(false));
  }

  function requestClose(): void {
    // A request that has been sent cannot be discarded.
    if (isSubmitting) {
      return;
    }
    if (question) {
      returnToForm();
    } else if (hasUnsavedInput) {
      showQuestion('discard');
    } else {
      onClose();
    }
  }

  return (
    <ModalOverlay label={title} position="center" onClose={requestClose}>
      {/* A browser's back button acts on the screen below the modal when the modal cannot cancel it. */}
      <BackGuard hasUnsavedInput={hasUnsavedInput} />
      <View style={[styles.layer, question !== null && styles.hidden]}>
        <KeyboardInsetView>
          <View style={styles.sheetArea}>
            <SheetPanel
              key={title}
              title={title}
              onClose={requestClose}
              footer={<SubmitButton label={submitLabel} isDisabled={isDisabled} onSubmit={submitForm} />}
            >
              <View style={styles.fields}>
                {children}
                {deletion && (
                  <Button
                    label={deletion.label}
                    icon="trash-outline"
                    variant="text"
                    size="small"
                    isDisabled={isDisabled}
                    onPress={() => showQuestion('delete')}
                  />
                )}
              </View>
            </SheetPanel>
          </View>
        </KeyboardInsetView>
      </View>
      {question === 'discard' && (
        <DialogPanel
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmAction={{ label: t('common.discard.confirm'), onPress: onClose }}
          dismissAction={{ label: t('common.discard.cancel'), onPress: returnToForm }}
        />
      )}
      {question === 'delete' && deletion && (
        <ConfirmActionPanel
          title={deletion.title}
          message={deletion.message}
          actionLabel={t('common.delete')}
          onConfirm={() => deletion.onConfirm().then(onClose)}
          onClose={returnToForm}
        />
      )}
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  sheetArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fields: { gap: spacing.md, paddingVertical: spacing.xs },
});
