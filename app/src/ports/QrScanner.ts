/** The props of a camera view that fills its parent and asks for the camera permission when it mounts. */
export interface QrScannerProps {
  /** May be called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** Called when there is no camera or its permission is denied. */
  onUnavailable: () => void;
}
