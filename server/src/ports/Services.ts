import type { Clock } from './Clock';
import type { FileStore } from './FileStore';
import type { Mailer } from './Mailer';

/** The outside services, handed in by an entry point. An undefined service is switched off. */
export interface Services {
  clock: Clock;
  fileStore: FileStore;
  mailer: Mailer;
}
