import { UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { revealElement } from '../../lib/revealElement';
import type { ViewerDocument } from './documentTypes';
import classes from './DocumentViewer.module.css';

interface DocumentThumbnailProps {
  document: ViewerDocument;
  isSelected: boolean;
  onSelect: () => void;
}

export function DocumentThumbnail({ document, isSelected, onSelect }: DocumentThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, thumbnailUrl } = document;
  return (
    <UnstyledButton
      ref={isSelected ? revealElement : undefined}
      className={classes.thumbnail}
      title={fileName}
      aria-pressed={isSelected}
      onClick={onSelect}
    >
      {thumbnailUrl ? (
        <img src={thumbnailUrl} alt={fileName} />
      ) : (
        <IoDocumentTextOutline size={28} role="img" aria-label={fileName} />
      )}
      <span className={classes.flags}>
        {document.isNew && <span className={classes.newFlag}>{t('documents.new')}</span>}
        {document.duplicateOfClaimNo && <span className={classes.duplicateFlag}>{t('documents.duplicate')}</span>}
      </span>
    </UnstyledButton>
  );
}
