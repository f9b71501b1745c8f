import type { Message } from '@tuition/core/i18n';
import { UserFacingError } from '../../api';

/** React Native implements `fetch` for a local URI, and `FileReader`, as a browser does. */
export async function readAsBase64(uri: string, failureMessage: Message): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(new UserFacingError(failureMessage));
    reader.readAsDataURL(blob);
  });
}
