import type { LaunchOptions } from '@playwright/test';
import { buildLaunchOptions } from './chromium';

/** Chromium with a synthetic camera and microphone, which answers each permission prompt with `promptAnswer`. */
export function buildMediaLaunchOptions(promptAnswer: 'allow' | 'deny' = 'allow'): LaunchOptions {
  return buildLaunchOptions([
    '--use-fake-device-for-media-stream',
    promptAnswer === 'deny' ? '--use-fake-ui-for-media-stream=deny' : '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
  ]);
}
