import type { DeviceLanguage } from '../../src/ports/DeviceLanguage';

export const deviceLanguage: DeviceLanguage = {
  listPreferredTags: () => navigator.languages,
  declareLanguage(code) {
    document.documentElement.lang = code;
  },
};
