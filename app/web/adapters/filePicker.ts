import { JPEG_MIME_TYPE } from '@tuition/core/files';
import type { FilePicker, PickedFile } from '../../src/ports/FilePicker';
import { shrinkPhoto } from './shrinkPhoto';

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size };
}

async function toPickedPhoto(file: File): Promise<PickedFile> {
  const photo = await shrinkPhoto(file);
  if (photo) {
    const { blob, ...details } = photo;
    const name = `${file.name.replace(/\.\w+$/, '')}.jpg`;
    return { ...details, uri: URL.createObjectURL(blob), name, mime: JPEG_MIME_TYPE };
  }
  // Only Safari decodes HEIC, so the server converts it. Anything else that fails to decode is not a picture.
  const isHeic = /\.hei[cf]$/i.test(file.name);
  return { ...toPickedFile(file), mime: isHeic ? 'image/heic' : 'application/octet-stream' };
}

/** Decodes one photo at a time, because each takes about 50 MB of memory. */
async function toPickedPhotos(files: File[]): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const file of files) photos.push(await toPickedPhoto(file));
  return photos;
}

function openFileDialog(attributes: Record<string, string>): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no event for an input that is outside the document.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export const filePicker: FilePicker = {
  takePhoto: () => openFileDialog({ accept: 'image/*', capture: 'environment' }).then(toPickedPhotos),
  choosePhotos: () => openFileDialog({ accept: 'image/*,.heic,.heif', multiple: '' }).then(toPickedPhotos),
  chooseDocuments: async (mimeTypes) =>
    (await openFileDialog({ accept: mimeTypes.join(','), multiple: '' })).map(toPickedFile),
};
