import { StyleSheet } from 'react-native';
import { Camera, isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../src/ports/QrScanner';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export default function IosQrCamera({ onScan, onUnavailable }: QrScannerProps) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
