import { Alert, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { getJsonErrorPosition } from '../../lib/jsonErrorPosition';

export function ImportFailure({ fileName, error }: { fileName: string; error: Error }): ReactElement {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  const position = getJsonErrorPosition(error);
  return (
    <Alert color="error" title={fileName}>
      {message}
      {position && (
        <Text size="sm" fw={600} mt={4}>
          {'line' in position ? t('culture.import.errorLine', position) : t('culture.import.errorExcerpt', position)}
        </Text>
      )}
    </Alert>
  );
}
