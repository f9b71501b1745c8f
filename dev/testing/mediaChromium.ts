import type { LaunchOptions } from '@playwright/test';
import { buildLaunchOptions } from './chromium';

/** Chromium with a synthetic camera and microphone, whose permission prompts accept by themselves. */
export function buildMediaLaunchOptions(): LaunchOptions {
  return buildLaunchOptions([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter',
  ]);
}
