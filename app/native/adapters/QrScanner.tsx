import { lazy, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../src/ports/QrScanner';

// Loaded lazily, because importing Android's scanner throws on iOS, where it is not linked.
const QrCamera = lazy(() => (Platform.OS === 'ios' ? import('./IosQrCamera') : import('./AndroidQrCamera')));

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

  // The camera view throws when there is no back camera.
  if (!hasPermission || !hasBackCamera) return null;
  return <QrCamera onScan={onScan} onUnavailable={onUnavailable} />;
}
