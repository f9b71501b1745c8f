import type { DeviceAdapters } from '../../src/ports/DeviceAdapters';
import { deviceLanguage } from './deviceLanguage';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { GoogleSignInPrompt } from './GoogleSignInPrompt';
import { network } from './network';
import { PdfViewer } from './PdfViewer';
import { planBilling } from './planBilling';
import { createPush } from './push';
import { QrScanner } from './QrScanner';
import { createSessionStore } from './sessionStore';
import { sharing } from './sharing';
import { createKeyValueStore } from './storage';
import { webRtc } from './webRtc';

export function createNativeAdapters(serverUrl: string): DeviceAdapters {
  const storage = createKeyValueStore();
  return {
    serverUrl,
    deviceLanguage,
    filePicker,
    fileStorage,
    GoogleSignInPrompt,
    network,
    planBilling,
    PdfViewer,
    // The viewer is part of the installed app.
    preparePdfViewer: async () => {},
    push: createPush(storage),
    QrScanner,
    // A phone keeps no URL outside the navigator, which is unmounted on sign-out.
    resetLocation: () => {},
    sessionStore: createSessionStore(storage),
    sharing,
    storage,
    webRtc,
  };
}
