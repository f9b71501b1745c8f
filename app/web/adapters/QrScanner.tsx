import decodeQrCode from 'jsqr';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrScannerProps } from '../../src/ports/QrScanner';

const SCAN_INTERVAL_MS = 200;

function decodeVideoFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || width === 0) return undefined;
  Object.assign(canvas, { width, height });
  context.drawImage(video, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

async function openBackCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
}

export default function QrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportScan = useEffectEvent(onScan);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return undefined;
    const streamPromise = openBackCamera().then(
      (stream) => (video.srcObject = stream),
      () => reportUnavailable(),
    );
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => {
      const text = decodeVideoFrame(video, canvas);
      if (text) reportScan(text);
    }, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
