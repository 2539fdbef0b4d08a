import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function TotpField(inputProps: TextInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      label={t('auth.code.label')}
      placeholder={t('auth.code.placeholder')}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...inputProps}
    />
  );
}
