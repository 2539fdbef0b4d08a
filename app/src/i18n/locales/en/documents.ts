export const documents = {
  sources: { camera: 'Camera', library: 'Photos', files: 'Files' },
  pickFailed: {
    camera: 'We couldn’t use the camera. Choose a photo instead.',
    library: 'We couldn’t open that photo. Try another one.',
    files: 'We couldn’t open that file. Try another one.',
  },
  excessFiles: 'That’s over the limit, so we left out {{fileCount}} of your files.',
  waiting: 'Getting ready',
  uploading: 'Uploading {{percentage}}%',
  unfinished: 'Some files aren’t uploaded yet. Wait for them or remove them.',
  preview: 'Preview {{fileName}}',
  remove: 'Remove {{fileName}}',
  retry: 'Try again, {{fileName}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pdf: 'PDF document',
  openPdf: 'Open PDF',
};
