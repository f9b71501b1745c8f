import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../react/useRequiredContext';
import type { DeviceLanguage } from './DeviceLanguage';
import type { FilePicker } from './FilePicker';
import type { FileStorage } from './FileStorage';
import type { GoogleSignInPromptProps } from './GoogleSignInPrompt';
import type { KeyValueStore } from './KeyValueStore';
import type { Network } from './Network';
import type { PdfViewerProps } from './PdfViewer';
import type { PlanBilling } from './PlanBilling';
import type { Push } from './Push';
import type { QrScannerProps } from './QrScanner';
import type { SessionStore } from './SessionStore';
import type { Sharing } from './Sharing';
import type { WebRtc } from './WebRtc';

/** Everything that differs between a phone and a browser. An entry point hands it to `App`. */
export interface DeviceAdapters {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  deviceLanguage: DeviceLanguage;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  GoogleSignInPrompt: ComponentType<GoogleSignInPromptProps>;
  /**
   * Gives the rich-text editor inside the view `containerId` its role and `label`, until the returned function
   * is called. Undefined on a phone, where the editor takes accessibility props.
   */
  labelRichTextEditor?: (containerId: string, label: string) => () => void;
  network: Network;
  /** Undefined in a browser, which has no app store. */
  planBilling?: PlanBilling;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Resolves once `PdfViewer` can start without a network. */
  preparePdfViewer: () => Promise<void>;
  push: Push;
  QrScanner: ComponentType<QrScannerProps>;
  /** Forgets the current screen's URL, so that the next account does not start there. */
  resetLocation: () => void;
  sessionStore: SessionStore;
  sharing: Sharing;
  storage: KeyValueStore;
  webRtc: WebRtc;
}

export const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  return useRequiredContext(DeviceAdaptersContext, 'DeviceAdaptersContext');
}
