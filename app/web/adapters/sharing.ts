import type { Sharing } from '../../src/ports/Sharing';

export const sharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),

  async shareText(text) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
      // The browser reports a dismissed share sheet as AbortError.
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
};
