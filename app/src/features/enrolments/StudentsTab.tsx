import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { enrolmentStatusSchema } from '@tuition/core/enrolments';
import { useTranslate } from '../../i18n';
import type { TabProps } from '../../navigation';
import { Screen } from '../../ui';
import { EnrolmentList } from './EnrolmentList';

export default function StudentsTab({ params }: TabProps) {
  const t = useTranslate();
  const navigation = useNavigation<NavigationProp<Record<string, TabProps['params']>>>();
  return (
    <Screen title={t('enrolments.title')}>
      <EnrolmentList
        status={enrolmentStatusSchema.safeParse(params.status).data ?? 'active'}
        onChangeStatus={(status) => navigation.setParams({ status })}
      />
    </Screen>
  );
}
