import Users from 'lucide-react-native/icons/users';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { EmptyState, QueryView, Screen } from '../../ui';
import { PromotionForm, usePromotionChoices } from './PromotionForm';

export default function PromoteBatchScreen({ params }: ScreenProps<'PromoteBatch'>) {
  const t = useTranslate();
  const query = useApiQuery('batches.get', params);
  const choices = usePromotionChoices(params);
  return (
    <Screen width="narrow" title={t('enrolments.promotion.title')} subtitle={query.data?.title}>
      <QueryView query={query}>
        {(batch) =>
          batch.activeCount === 0 ? (
            <EmptyState icon={Users} title={t('enrolments.promotion.nobody')} />
          ) : (
            <PromotionForm {...choices} params={params} batch={batch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
