import 'react-pdf/dist/Page/TextLayer.css';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { type ReactElement, useState } from 'react';
import { Document, pdfjs } from 'react-pdf';
import { Spinner } from '../shared/Spinner';
import type { FileViewProps } from './documentTypes';
import classes from './DocumentViewport.module.css';
import { PdfPage } from './PdfPage';
import { UnreadableFile } from './UnreadableFile';

pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;

const ASSETS_URL = `${import.meta.env.BASE_URL}pdfjs`;
const PDF_OPTIONS = {
  cMapUrl: `${ASSETS_URL}/cmaps/`,
  standardFontDataUrl: `${ASSETS_URL}/standard_fonts/`,
  wasmUrl: `${ASSETS_URL}/wasm/`,
  // The content security policy forbids eval.
  isEvalSupported: false,
};

export default function PdfView({ file, viewport, zoom, rotationDegrees }: FileViewProps): ReactElement {
  const [pageCount, setPageCount] = useState(0);
  return (
    <Document
      file={file}
      options={PDF_OPTIONS}
      className={classes.content}
      loading={<Spinner />}
      error={<UnreadableFile />}
      onLoadSuccess={({ numPages }) => setPageCount(numPages)}
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <PdfPage
          key={pageIndex}
          pageNumber={pageIndex + 1}
          pageCount={pageCount}
          width={viewport.width * zoom}
          rotationDegrees={rotationDegrees}
        />
      ))}
    </Document>
  );
}
