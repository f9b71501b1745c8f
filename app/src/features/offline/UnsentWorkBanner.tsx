import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAllOutboxItems } from '../../offline';
import { Icon, Row, spacing, Stack, Text, Touchable, useColors } from '../../ui';

/** Leads to the list of unsent work while there is any. */
export function UnsentWorkBanner() {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useAppNavigation();
  const items = useAllOutboxItems();
  if (items.length === 0) return null;
  const hasRefusedItem = items.some((item) => item.state === 'refused');
  const tone = hasRefusedItem ? 'danger' : 'info';
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsentWork')}
      style={{
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        backgroundColor: colors[`${tone}Tint`],
      }}
    >
      <Row>
        <Icon icon={hasRefusedItem ? CircleAlert : CloudUpload} color={tone} size={16} />
        <Stack fills>
          <Text variant="label" color={tone}>
            {t('offline.unsentCount', { count: items.length })}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color={tone} />
      </Row>
    </Touchable>
  );
}
