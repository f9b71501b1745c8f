export interface PickedFile {
  /** Temporary: `FileStorage.importFile` moves it to durable storage. */
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** The upright pixel size of a photo that the device could decode. */
  width?: number;
  height?: number;
}

export class CameraUnavailableError extends Error {}

/** Each method resolves to an empty list when the user cancels. Photos are shrunk to `MAX_PHOTO_BYTES`. */
export interface FilePicker {
  /** Rejects with `CameraUnavailableError` when there is no camera or its permission is denied. */
  takePhoto(): Promise<PickedFile[]>;
  choosePhotos(): Promise<PickedFile[]>;
  chooseDocuments(mimeTypes: string[]): Promise<PickedFile[]>;
}
