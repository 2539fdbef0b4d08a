import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AutosavedField } from '../../hooks/useAutosavedField';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { countCharacters, MAX_DESCRIPTION_LENGTH } from '../../lib/claims';
import { useIsOffline } from '../../state/connectionStore';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { Button } from '../shared/Button';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { TextField } from '../shared/TextField';

/** Far above the limit, so that pasted text is refused with a message instead of being cut off. */
const MAX_INPUT_LENGTH = 4 * MAX_DESCRIPTION_LENGTH;

interface DescriptionStepProps {
  header: StepHeader;
  description: AutosavedField<string>;
  onNext: () => void;
  children: ReactNode;
}

export function DescriptionStep({ header, description, onNext, children }: DescriptionStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const save = useMutation({ mutationFn: description.flushValue, onSuccess: onNext });
  const characterCount = countCharacters(description.value ?? '');
  const saveErrorMessage = description.error ? getErrorMessage(description.error) : undefined;

  return (
    <StepScreen
      header={header}
      question={t('claims.accident.question')}
      description={t('claims.accident.description')}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={characterCount === 0 || isOffline}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <OfflineNotice />
      <TextField
        multiline
        label={t('claims.fields.description')}
        hint={`${characterCount}/${MAX_DESCRIPTION_LENGTH}`}
        placeholder={t('common.example', { text: t('claims.accident.placeholder') })}
        maxLength={MAX_INPUT_LENGTH}
        value={description.value ?? ''}
        errorMessage={characterCount > MAX_DESCRIPTION_LENGTH ? t('claims.accident.tooLong') : saveErrorMessage}
        onChangeText={description.setValue}
      />
      {children}
    </StepScreen>
  );
}
