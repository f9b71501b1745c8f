import { useTranslate } from '../i18n';
import { useAdapters } from '../ports/DeviceAdapters';
import { useFeedback } from './feedback';

/** Copies or shares text, and says so when it went to the clipboard. */
export function useSharing() {
  const t = useTranslate();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();

  async function copyText(text: string): Promise<void> {
    await sharing.copyText(text);
    showToast(t('common.copied'));
  }

  async function shareText(text: string): Promise<void> {
    if ((await sharing.shareText(text)) === 'copied') showToast(t('common.copied'));
  }
  return { copyText, shareText };
}
