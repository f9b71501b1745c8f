import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useApiWrite, useIsOnline } from '../../api';
import { useLanguage } from '../../i18n';
import { useAccount } from '../../session';

/** Stores the device's language on the account, for push notifications. */
export default function LanguageSync() {
  const { code } = useLanguage();
  const isStored = useAccount().languageCode === code;
  const isOnline = useIsOnline();
  const setLanguage = useApiWrite('account.setLanguage');

  useEffect(() => {
    // A failed call is repeated on the next reconnection or start.
    if (!isStored && isOnline) setLanguage({ languageCode: code }).catch(noop);
  }, [code, isStored, isOnline, setLanguage]);

  return null;
}
