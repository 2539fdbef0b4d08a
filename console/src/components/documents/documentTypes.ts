import type { Size } from '../../lib/imageLayout';

export interface ViewerDocument {
  id: string;
  fileName: string;
  thumbnailUrl: string | null;
  isNew: boolean;
  duplicateOfClaimNo: string | null;
  fetchFile: () => Promise<Blob>;
}

export interface FileViewProps {
  file: Blob;
  fileName: string;
  viewport: Size;
  zoom: number;
  rotationDegrees: number;
}
