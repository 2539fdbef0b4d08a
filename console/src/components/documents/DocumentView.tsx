import { Alert, Group, Text, Title } from '@mantine/core';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAddOutline, IoCopyOutline, IoDownloadOutline, IoRefreshOutline, IoRemoveOutline } from 'react-icons/io5';
import { useDocumentFile } from '../../api/documents';
import { useShortcut } from '../../hooks/useShortcut';
import type { Size } from '../../lib/imageLayout';
import { saveFile } from '../../lib/saveFile';
import { ErrorState } from '../shared/ErrorState';
import { IconButton } from '../shared/IconButton';
import { Spinner } from '../shared/Spinner';
import { StatusBadge } from '../shared/StatusBadge';
import type { ViewerDocument } from './documentTypes';
import { DocumentViewport } from './DocumentViewport';
import { ImageView } from './ImageView';

const PdfView = lazy(() => import('./PdfView'));

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 5;
const ZOOM_STEP = 0.5;

export function DocumentView({ document }: { document: ViewerDocument }): ReactElement {
  const { t } = useTranslation();
  const { fileName, isNew, duplicateOfClaimNo } = document;
  const { data: file, error, refetch } = useDocumentFile(document.id, document.fetchFile);
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);

  const zoomIn = (): void => setZoom((current) => Math.min(current + ZOOM_STEP, MAX_ZOOM));
  const zoomOut = (): void => setZoom((current) => Math.max(current - ZOOM_STEP, MIN_ZOOM));
  const rotateClockwise = (): void => setRotationDegrees((current) => (current + 90) % 360);
  useShortcut('zoomIn', zoomIn);
  useShortcut('zoomOut', zoomOut);
  useShortcut('resetZoom', () => setZoom(1));
  useShortcut('rotate', rotateClockwise);

  function renderFile(viewport: Size): ReactElement {
    if (!file) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
    }
    const FileView = file.type === 'application/pdf' ? PdfView : ImageView;
    return (
      <Suspense fallback={<Spinner />}>
        <FileView file={file} fileName={fileName} viewport={viewport} zoom={zoom} rotationDegrees={rotationDegrees} />
      </Suspense>
    );
  }

  return (
    <>
      <Group gap={6}>
        <Title order={2} size="1rem" lineClamp={1} maw="100%" title={fileName}>
          {fileName}
        </Title>
        {isNew && <StatusBadge tone="primary">{t('documents.new')}</StatusBadge>}
        <Group gap={0} ml="auto" wrap="nowrap" flex="none">
          <IconButton
            icon={IoRemoveOutline}
            label={t('shortcuts.names.zoomOut')}
            shortcut="zoomOut"
            onClick={zoomOut}
          />
          <Text size="xs" w={40} ta="center" role="status">
            {zoom * 100}%
          </Text>
          <IconButton icon={IoAddOutline} label={t('shortcuts.names.zoomIn')} shortcut="zoomIn" onClick={zoomIn} />
          <IconButton
            icon={IoRefreshOutline}
            label={t('shortcuts.names.rotate')}
            shortcut="rotate"
            onClick={rotateClockwise}
          />
          <IconButton
            icon={IoDownloadOutline}
            label={t('documents.download')}
            isDisabled={!file}
            onClick={() => file && saveFile(file, fileName)}
          />
        </Group>
      </Group>
      {duplicateOfClaimNo && (
        <Alert color="warning" flex="none" icon={<IoCopyOutline size={18} aria-hidden />}>
          {t('documents.duplicateOf', { claimNo: duplicateOfClaimNo })}
        </Alert>
      )}
      <DocumentViewport label={fileName} renderContent={renderFile} />
    </>
  );
}
