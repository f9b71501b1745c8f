export const files = {
  takePhoto: 'Take photo',
  choosePhotos: 'Choose photos',
  choosePdf: 'Attach PDF',
  open: 'Open {{name}}',
  remove: 'Remove {{name}}',
  uploading: 'Uploading',
  tooLarge: 'A file can be at most 25 MB.',
  empty: 'This file is empty.',
  wrongType: 'Only photos and PDFs can be attached.',
  sizeMismatch: 'The file did not arrive whole. Try again.',
  uploadExpired: 'The upload took too long. Try again.',
  notUploaded: 'An attachment is missing. Attach it again.',
  storageFullForStudent:
    'Your tutor’s storage is full. Your work is safe and will be sent when there is room.',
  cameraDenied: 'The camera is not available. Allow it in your phone’s settings, or choose a photo.',
};
