import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { CertificateBundle } from '../../lib/certificates/certificateTypes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { BackGuard } from '../shared/BackGuard';
import { Button, type ButtonProps } from '../shared/Button';
import { Card } from '../shared/Card';
import { ErrorText } from '../shared/ErrorText';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { StepScreen } from '../shared/StepScreen';

const FILE_FORMATS = [
  { format: 'pkcs12', icon: 'document' },
  { format: 'npki', icon: 'documents' },
] as const;

interface CertificateFileStepProps {
  title: string;
  description: string;
  secondaryAction?: ButtonProps;
  /** A rejection is shown on this step. */
  onPicked: (bundle: CertificateBundle) => void | Promise<void>;
  onStepBack?: () => void;
}

export function CertificateFileStep({
  title,
  description,
  secondaryAction,
  onPicked,
  onStepBack,
}: CertificateFileStepProps): ReactNode {
  const { t } = useTranslation();
  const { certificateFiles } = useRuntime().services;
  const getErrorMessage = useErrorMessage();
  const pickMutation = useMutation({
    async mutationFn() {
      const bundle = await certificateFiles.pickBundle();
      if (bundle) {
        await onPicked(bundle);
      }
    },
  });

  return (
    <StepScreen
      header={{ title }}
      question={t('certificates.file.question')}
      description={description}
      footer={
        <>
          <Button label={t('certificates.file.choose')} isBusy={pickMutation.isPending} onPress={pickMutation.mutate} />
          {secondaryAction && <Button {...secondaryAction} variant="tonal" />}
        </>
      }
    >
      {pickMutation.error && <ErrorText message={getErrorMessage(pickMutation.error)} />}
      <Card>
        {FILE_FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            leading={<IconTile icon={icon} tone="neutral" />}
            title={t(`certificates.file.${format}.title`)}
            subtitle={t(`certificates.file.${format}.hint`)}
          />
        ))}
      </Card>
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
