import { useQuery } from '@tanstack/react-query';
import { isEntitledState, PAID_PLANS, PRODUCT_IDS, type PlanOverview } from '@tuition/core/plans';
import { planSchema } from '@tuition/core/workspaces';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import type { PlanBilling } from '../../ports/PlanBilling';
import { useWorkspace } from '../../session';
import { Button, Notice, Panel, Row, Stack, Text } from '../../ui';
import { usePlanPurchases } from './usePlanPurchases';

function StoreOffers({ billing, isSubscribed }: { billing: PlanBilling; isSubscribed: boolean }) {
  const t = useTranslate();
  const currentPlan = useWorkspace().plan;
  const { buyPlan, restorePlan } = usePlanPurchases(billing);
  const pricesQuery = useQuery({
    queryKey: ['storePrices'],
    queryFn: () => billing.getPrices(Object.values(PRODUCT_IDS)),
    meta: { isPersisted: false },
  });
  const higherPlans = planSchema.options.slice(planSchema.options.indexOf(currentPlan) + 1);
  const offeredPlans = PAID_PLANS.filter((plan) =>
    isSubscribed ? plan !== currentPlan : higherPlans.includes(plan),
  );

  return (
    <Stack gap="md">
      {pricesQuery.isError && (
        <Notice
          tone="warning"
          text={t('plans.storeUnavailable')}
          action={{ label: t('common.retry'), onPress: () => pricesQuery.refetch() }}
        />
      )}
      {offeredPlans.map((plan) => {
        const price = pricesQuery.data?.[PRODUCT_IDS[plan]];
        return (
          <Panel key={plan}>
            <Stack gap="none">
              <Row wraps justify="space-between">
                <Text variant="heading">{t(`workspaces.planNames.${plan}`)}</Text>
                {price ? <Text variant="strong">{t('plans.monthlyPrice', { price })}</Text> : null}
              </Row>
              <Text variant="caption">{t(`plans.taglines.${plan}`)}</Text>
            </Stack>
            <Button
              variant={plan === higherPlans[0] ? 'primary' : 'secondary'}
              label={t(higherPlans.includes(plan) ? `plans.upgradeTo.${plan}` : 'plans.switchToGrowth')}
              isDisabled={!price}
              onPress={() => buyPlan(plan)}
            />
          </Panel>
        );
      })}
      {offeredPlans.length > 0 && <Text variant="caption">{t('plans.terms')}</Text>}
      <Row wraps gap="none" justify="space-around">
        <Button variant="text" label={t('plans.restore')} onPress={restorePlan} />
        {isSubscribed && (
          <Button
            variant="text"
            label={t('plans.manage')}
            onPress={() => billing.openSubscriptionSettings()}
          />
        )}
      </Row>
    </Stack>
  );
}

/** The plans that can be bought on this device, or where to buy them instead. */
export function PlanOffers({ overview: { stores, subscriptions } }: { overview: PlanOverview }) {
  const t = useTranslate();
  const { planBilling } = useAdapters();
  if (!planBilling && stores.length > 0) return <Notice text={t('plans.buyOnPhone')} />;
  if (!planBilling) return <Notice text={t('plans.buyOnPhoneOrAsk')} />;
  if (!stores.includes(planBilling.store)) return <Notice text={t('plans.storeNotConfigured')} />;
  // A second subscription in this store would charge the owner twice.
  if (
    subscriptions.some(({ store, state }) => store && store !== planBilling.store && isEntitledState(state))
  )
    return <Notice text={t('plans.buyInOtherStore')} />;
  return (
    <StoreOffers
      billing={planBilling}
      isSubscribed={subscriptions.some(({ store }) => store === planBilling.store)}
    />
  );
}
