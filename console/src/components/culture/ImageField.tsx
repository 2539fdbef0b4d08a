import { Button, FileButton, Group, Input, Text } from '@mantine/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { CultureKind } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ImageChange } from '../../lib/cultureForm';
import { revealElement } from '../../lib/revealElement';
import { CoverImage, type CoverSource } from './CoverImage';

interface ImageFieldProps {
  cover: CoverSource;
  kind: CultureKind;
  error: Error | null;
  onChange: (change: ImageChange) => void;
}

export function ImageField({ cover, kind, error, onChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage(error);
  const resetInputRef = useRef<() => void>(null);

  function selectFile(file: File | null): void {
    if (file) {
      onChange(file);
    }
    // Otherwise choosing the same file again fires no change event.
    resetInputRef.current?.();
  }

  return (
    <Group ref={error && revealElement} gap="sm">
      <CoverImage source={cover} kind={kind} width={80} />
      <Input.Wrapper flex="1 1 8rem" label={t('culture.image.label')} labelElement="div" error={error && errorMessage}>
        <Text size="xs" c="dimmed">
          {cover instanceof File ? cover.name : t('culture.image.hint')}
        </Text>
      </Input.Wrapper>
      {cover && (
        <Button variant="subtle" color="neutral" flex="none" onClick={() => onChange('removed')}>
          {t('culture.image.remove')}
        </Button>
      )}
      <FileButton accept="image/jpeg,image/png" resetRef={resetInputRef} onChange={selectFile}>
        {(buttonProps) => (
          <Button variant="light" flex="none" {...buttonProps}>
            {t(cover ? 'culture.image.replace' : 'culture.image.add')}
          </Button>
        )}
      </FileButton>
    </Group>
  );
}
