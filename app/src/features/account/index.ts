export * from './PictureInput';
