import { UnstyledButton } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { revealElement } from '../../lib/revealElement';
import type { ThumbnailDocument } from './documentTypes';
import classes from './DocumentViewer.module.css';

interface DocumentThumbnailProps {
  document: ThumbnailDocument;
  isSelected: boolean;
  onSelect: () => void;
}

export function DocumentThumbnail({ document, isSelected, onSelect }: DocumentThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { fileName, mime, thumbnailUrl } = document;
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  return (
    <UnstyledButton
      ref={isSelected ? revealElement : undefined}
      className={classes.thumbnail}
      title={fileName}
      aria-pressed={isSelected}
      onClick={onSelect}
    >
      {hasLoadFailed ? (
        <IoDocumentTextOutline size={22} role="img" aria-label={fileName} />
      ) : (
        <img src={thumbnailUrl} alt={fileName} onError={() => setHasLoadFailed(true)} />
      )}
      {mime === 'application/pdf' && <span className={classes.typeLabel}>{t('documents.pdf')}</span>}
      <span className={classes.flags}>
        {document.isNew && <span className={classes.newFlag}>{t('documents.new')}</span>}
        {document.duplicateOfClaimNo && <span className={classes.duplicateFlag}>{t('documents.duplicate')}</span>}
      </span>
    </UnstyledButton>
  );
}
