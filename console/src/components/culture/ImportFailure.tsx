import { Alert, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../lib/apiError';
import { getJsonErrorPosition } from '../../lib/jsonErrorPosition';

export function ImportFailure({ file, error }: { file: File; error: Error }): ReactElement {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  const { data: position } = useQuery({
    queryKey: ['jsonErrorPosition', file.name, file.lastModified, error.message],
    queryFn: async () => getJsonErrorPosition(error.message, await file.text()),
    enabled: hasErrorCode(error, 'IMPORT_NOT_JSON'),
    staleTime: Infinity,
  });
  return (
    <Alert color="error" title={file.name}>
      {message}
      {position && (
        <Text size="sm" fw={600} mt={4}>
          {'line' in position ? t('culture.import.errorLine', position) : t('culture.import.errorExcerpt', position)}
        </Text>
      )}
    </Alert>
  );
}
