import type { FilePicker, PickedFile } from '../../src/ports/FilePicker';

function toPickedFile(file: File): PickedFile {
  return { uri: URL.createObjectURL(file), name: file.name, mime: file.type, sizeBytes: file.size };
}

function openFileDialog(attributes: Record<string, string>): Promise<PickedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari fires no event for an input that is outside the document.
  document.body.append(input);
  return new Promise<PickedFile[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export const filePicker: FilePicker = {
  takePhoto: () => openFileDialog({ accept: 'image/*', capture: 'environment' }),
  choosePhotos: () => openFileDialog({ accept: 'image/*', multiple: '' }),
  chooseDocuments: (mimeTypes) => openFileDialog({ accept: mimeTypes.join(','), multiple: '' }),
};
