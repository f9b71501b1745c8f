import { lazy } from 'react';
import type { DeviceAdapters } from '../../src/ports/DeviceAdapters';
import { deviceLanguage } from './deviceLanguage';
import { filePicker } from './filePicker';
import { createFileStorage } from './fileStorage';
import { labelRichTextEditor } from './labelRichTextEditor';
import { network } from './network';
import { createPush } from './push';
import { sessionStore } from './sessionStore';
import { sharing } from './sharing';
import { createKeyValueStore } from './storage';
import { webRtc } from './webRtc';

export function createWebAdapters(): DeviceAdapters {
  return {
    serverUrl: window.location.origin,
    deviceLanguage,
    filePicker,
    fileStorage: createFileStorage(),
    GoogleSignInPrompt: lazy(() => import('./GoogleSignInPrompt')),
    labelRichTextEditor,
    network,
    PdfViewer: lazy(() => import('./PdfViewer')),
    preparePdfViewer: async () => (await import('./PdfViewer')).prefetchPdfWorker(),
    push: createPush(),
    QrScanner: lazy(() => import('./QrScanner')),
    resetLocation: () => window.history.replaceState(null, '', '/'),
    sessionStore,
    sharing,
    storage: createKeyValueStore(),
    webRtc,
  };
}
