import type { Translation } from '../en';

export const documents: Translation['documents'] = {
  sources: { camera: '카메라', library: '앨범', files: '파일' },
  pickFailed: {
    camera: '카메라를 쓸 수 없어요. 앨범에서 골라 주세요.',
    library: '사진을 열지 못했어요. 다른 사진을 골라 주세요.',
    files: '파일을 열지 못했어요. 다른 파일을 골라 주세요.',
  },
  excessFiles: '올릴 수 있는 개수를 넘어 {{fileCount}}개는 제외했어요.',
  waiting: '준비 중',
  uploading: '올리는 중 {{percentage}}%',
  unfinished: '아직 올리지 못한 파일이 있어요. 기다리거나 삭제해 주세요.',
  preview: '{{fileName}} 미리보기',
  remove: '{{fileName}} 삭제',
  retry: '{{fileName}} 다시 시도',
  zoomIn: '크게 보기',
  zoomOut: '작게 보기',
  pdf: 'PDF 문서',
  openPdf: 'PDF 열기',
};
