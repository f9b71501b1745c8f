import { StyleSheet } from 'react-native';
import { CodeScanner, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../src/ports/QrScanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export default function AndroidQrCamera({ onScan, onUnavailable }: QrScannerProps) {
  return (
    <CodeScanner
      isActive
      style={StyleSheet.absoluteFill}
      barcodeFormats={BARCODE_FORMATS}
      onError={onUnavailable}
      onBarcodeScanned={([barcode]) => {
        if (barcode?.rawValue) onScan(barcode.rawValue);
      }}
    />
  );
}
