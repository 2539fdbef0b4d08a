import type { Size } from '../../lib/imageLayout';

export interface ViewerDocument {
  id: string;
  fileName: string;
  isNew: boolean;
  duplicateOfClaimNo: string | null;
  fetchFile: () => Promise<Blob>;
}

export interface ThumbnailDocument extends ViewerDocument {
  mime: string;
  thumbnailUrl: string;
}

export interface FileViewProps {
  file: Blob;
  fileName: string;
  viewport: Size;
  zoom: number;
  rotationDegrees: number;
}
