import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../../src/ports/PdfViewer';

const MAX_PINCH_SCALE = 5;
const VIEW_STYLE = { flex: 1, backgroundColor: 'transparent' };

export function PdfViewer({ uri, scale, onError }: PdfViewerProps) {
  return (
    <Pdf
      source={{ uri }}
      scale={scale}
      maxScale={MAX_PINCH_SCALE}
      fitPolicy={0}
      trustAllCerts={false}
      onError={onError}
      style={VIEW_STYLE}
    />
  );
}
