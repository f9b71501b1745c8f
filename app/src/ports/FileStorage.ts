import type { PickedFile } from './FilePicker';

export interface TransferResponse {
  status: number;
  /** The response text of a failed transfer. */
  body: string;
}

export interface SavedFile {
  key: string;
  sizeBytes: number;
  /** In epoch milliseconds. */
  savedAt: number;
}

/** Durable files on the device. A key is a relative path such as `{userId}/downloads/{fileId}`. */
export interface FileStorage {
  importFile(key: string, file: PickedFile): Promise<void>;
  /** Returns a URI that `Image` can show, or null when no file has that key. */
  getFileUri(key: string): Promise<string | null>;
  /** Lists the files directly in `directory`, which need not exist. */
  listFiles(directory: string): Promise<SavedFile[]>;
  /** Stores the response under `key` only when its status is 200. Rejects on a network failure or a stall. */
  downloadFile(key: string, url: string, headers: Record<string, string>): Promise<TransferResponse>;
  /** Sends the file as the body of a PUT. `onProgress` receives 0 to 1. Rejects on a network failure or a stall. */
  uploadFile(key: string, url: string, onProgress: (fraction: number) => void): Promise<TransferResponse>;
  /** Offers the file to other apps on a phone, and saves it in a browser. */
  shareFile(key: string, file: { name: string; mime: string }): Promise<void>;
  /** Deletes the file with that key, or every file below that directory. */
  deleteFiles(keyOrDirectory: string): Promise<void>;
}
