import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../../src/ports/Sharing';

export const sharing: Sharing = {
  copyText: async (text) => Clipboard.setString(text),
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
