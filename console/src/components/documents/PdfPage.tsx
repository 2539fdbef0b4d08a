import { Text } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import type { PDFPageProxy } from 'pdfjs-dist';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from 'react-pdf';
import { Spinner } from '../shared/Spinner';
import classes from './DocumentViewport.module.css';
import { UnreadableFile } from './UnreadableFile';

const A4_SIZE = { width: 210, height: 297 };

interface PdfPageProps {
  pageNumber: number;
  pageCount: number;
  width: number;
  rotationDegrees: number;
}

/** Holds a canvas only while in view, so a file of hundreds of pages does not exhaust memory. */
export function PdfPage({ pageNumber, pageCount, width, rotationDegrees }: PdfPageProps): ReactElement {
  const { t } = useTranslation();
  const { ref, inViewport } = useInViewport();
  const [page, setPage] = useState<PDFPageProxy | null>(null);
  // `rotate` replaces the rotation that a scanner stored in the page, so the two are added.
  const rotation = ((page?.rotate ?? 0) + rotationDegrees) % 360;
  const size = page?.getViewport({ scale: 1, rotation }) ?? A4_SIZE;

  return (
    <div className={classes.pdfPage}>
      {pageCount > 1 && (
        <Text size="xs" ta="center" mb={4}>
          {t('documents.page', { pageNumber, pageCount })}
        </Text>
      )}
      <div ref={ref} style={{ width, aspectRatio: size.width / size.height }}>
        {inViewport && (
          <Page
            pageNumber={pageNumber}
            width={width}
            rotate={rotation}
            renderAnnotationLayer={false}
            loading={<Spinner />}
            error={<UnreadableFile />}
            onLoadSuccess={setPage}
          />
        )}
      </div>
    </div>
  );
}
