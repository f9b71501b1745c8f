import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import { CodeScanner, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../../src/ports/QrScanner';

const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];
/** The list of cameras is empty until it has loaded, so a missing camera is reported only after this long. */
const DEVICE_DISCOVERY_TIMEOUT_MS = 3_000;

export function QrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const hasBackCamera = useCameraDevice('back') !== undefined;
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (hasPermission) return;
    void requestPermission().then((isGranted) => {
      if (!isGranted) reportUnavailable();
    });
  }, [hasPermission, requestPermission]);

  useEffect(() => {
    if (!hasPermission || hasBackCamera) return undefined;
    const timer = setTimeout(() => reportUnavailable(), DEVICE_DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasPermission, hasBackCamera]);

  // CodeScanner throws when there is no back camera.
  if (!hasPermission || !hasBackCamera) return null;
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
