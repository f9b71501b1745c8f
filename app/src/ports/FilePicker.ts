export interface PickedFile {
  /** Temporary: `FileStorage.importFile` makes a durable copy. */
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export class CameraUnavailableError extends Error {}

/** Each method resolves to an empty list when the user cancels. */
export interface FilePicker {
  /** Rejects with `CameraUnavailableError` when there is no camera or its permission is denied. */
  takePhoto(): Promise<PickedFile[]>;
  choosePhotos(): Promise<PickedFile[]>;
  chooseDocuments(mimeTypes: string[]): Promise<PickedFile[]>;
}
