import type { MessageKey } from '@tuition/core/i18n';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { Tabs } from '../../ui';

/** Keeps the chosen section in the screen's `section` URL parameter. */
export function SectionTabs({
  sections,
  selectedName,
}: {
  sections: { name: string; labelKey: MessageKey }[];
  selectedName: string;
}) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const options = sections.map(({ name, labelKey }) => ({ value: name, label: t(labelKey) }));
  return (
    <Tabs
      label={t('batches.sections')}
      options={options}
      value={selectedName}
      onChange={(section) => navigation.setParams({ section })}
    />
  );
}
