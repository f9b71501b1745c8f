import { planSchema } from '@tuition/core/workspaces';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Badge, ListRow, RowGroup, Screen, ScrollBody } from '../../ui';

export default function PlanScreen() {
  const t = useTranslate();
  const workspace = useWorkspace();
  return (
    <Screen width="narrow" title={t('plans.title')}>
      <ScrollBody>
        <RowGroup>
          {planSchema.options.map((plan) => (
            <ListRow
              key={plan}
              title={t(`workspaces.planNames.${plan}`)}
              subtitle={t(`plans.taglines.${plan}`)}
              trailing={plan === workspace.plan && <Badge tone="success" label={t('plans.current')} />}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
