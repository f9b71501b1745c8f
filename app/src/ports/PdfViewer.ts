/** The props of a view that fills its parent and scrolls through the pages of a PDF on the device. */
export interface PdfViewerProps {
  /** From `FileStorage.getFileUri`. */
  uri: string;
  /** At 1, a page fits the view's width. */
  scale: number;
  /** Called when the document is damaged or needs a password. */
  onError: () => void;
}
