import type { DeviceLanguage } from '../../src/ports/DeviceLanguage';

export const deviceLanguage: DeviceLanguage = {
  // Hermes takes its default locale from the operating system.
  listPreferredTags: () => [new Intl.DateTimeFormat().resolvedOptions().locale],
  // A phone has no document language. Its screen reader chooses a voice by the text's script.
  declareLanguage: () => {},
};
