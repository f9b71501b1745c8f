import { LANGUAGES } from '@tuition/core/i18n';
import { useState } from 'react';
import { useLanguage } from '../../i18n';
import { chooseLanguage } from '../../i18n/languageStore';
import { useAdapters } from '../../ports/DeviceAdapters';
import { Chips, Stack, Text } from '../../ui';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function LanguageChoice() {
  const { code, translate: t } = useLanguage();
  const { storage } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);

  function changeLanguage(chosenCode: string): void {
    setHasFailed(false);
    chooseLanguage(storage, chosenCode).catch(() => setHasFailed(true));
  }

  return (
    <Stack gap="none">
      <Chips label={t('common.language')} options={LANGUAGE_OPTIONS} value={code} onChange={changeLanguage} />
      {hasFailed ? (
        <Text role="alert" variant="caption" color="danger">
          {t('errors.network')}
        </Text>
      ) : (
        <Text variant="caption">{t('common.translationNotice')}</Text>
      )}
    </Stack>
  );
}
