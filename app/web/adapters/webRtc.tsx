import { useEffect, useRef, useState } from 'react';
import { useTranslate } from '../../src/i18n';
import type { MediaTrack, VideoViewProps, WebRtc } from '../../src/ports/WebRtc';
import { Notice } from '../../src/ui';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;
const SCREEN_CONSTRAINTS = { video: { width: { max: 1920 }, frameRate: { max: 10 } } };

function createStream(track: MediaTrack): MediaStream {
  return new MediaStream([track as MediaStreamTrack]);
}

function getOnlyTrack(stream: MediaStream): MediaStreamTrack {
  const [track] = stream.getTracks();
  if (!track) throw new Error('The captured stream has no track');
  return track;
}

function VideoView({ track, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = createStream(track);
  }, [track]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return (
    <video ref={videoRef} aria-hidden autoPlay muted playsInline style={{ ...VIDEO_STYLE, transform }} />
  );
}

/** A browser refuses to play sound in a page that was opened by a link or a reload and not yet tapped. */
function AudioOutput({ track }: { track: MediaTrack }) {
  const t = useTranslate();
  const audioRef = useRef<HTMLAudioElement>(null);
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    if (!audioRef.current) return;
    audioRef.current.srcObject = createStream(track);
    audioRef.current.play().catch((error: DOMException) => setIsBlocked(error.name === 'NotAllowedError'));
  }, [track]);
  return (
    <>
      <audio ref={audioRef} onPlay={() => setIsBlocked(false)} />
      {isBlocked && (
        <Notice
          tone="warning"
          text={t('live.room.soundBlocked')}
          action={{ label: t('live.room.playSound'), onPress: () => audioRef.current?.play() }}
        />
      )}
    </>
  );
}

async function captureScreen(): Promise<MediaTrack | null> {
  try {
    return getOnlyTrack(await navigator.mediaDevices.getDisplayMedia(SCREEN_CONSTRAINTS));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

/** The browser releases a wake lock when the page is hidden, and refuses one on a low battery. */
function keepScreenAwake(): () => void {
  let lock: Promise<WakeLockSentinel | null> = Promise.resolve(null);
  function requestLock(): void {
    if (document.hidden || !('wakeLock' in navigator)) return;
    lock = navigator.wakeLock.request('screen').catch(() => null);
  }
  requestLock();
  document.addEventListener('visibilitychange', requestLock);
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    void lock.then((sentinel) => sentinel?.release());
  };
}

/** Phone browsers cannot share the screen. */
function canShareScreen(): boolean {
  return 'mediaDevices' in navigator && 'getDisplayMedia' in navigator.mediaDevices;
}

export const webRtc: WebRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  captureTrack: async (constraints) => getOnlyTrack(await navigator.mediaDevices.getUserMedia(constraints)),
  captureScreen: canShareScreen() ? captureScreen : null,
  releaseTrack: (track: MediaStreamTrack) => track.stop(),
  beginCall: keepScreenAwake,
  VideoView,
  AudioOutput,
};
