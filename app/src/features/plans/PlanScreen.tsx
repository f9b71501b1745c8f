import { formatPhone } from '@tuition/core/common';
import type { MessageKey } from '@tuition/core/i18n';
import { LIMIT_NAMES, type PlanOverview, type SubscriptionState } from '@tuition/core/plans';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { useApiQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import {
  Badge,
  Columns,
  ListRow,
  Notice,
  Panel,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Stack,
  Text,
} from '../../ui';
import { PlanComparison } from './PlanComparison';
import { PlanOffers } from './PlanOffers';
import { UsageBar } from './UsageBar';

const WARNINGS_BY_STATE: Partial<Record<SubscriptionState, MessageKey>> = {
  pending: 'plans.paymentPending',
  grace: 'plans.renewalFailed',
  suspended: 'plans.suspended',
};

function CurrentPlan({ overview: { usage, subscriptions } }: { overview: PlanOverview }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { plan } = useWorkspace();
  const running = subscriptions.find(
    (item) => item.plan === plan && (item.state === 'active' || item.state === 'cancelled'),
  );
  const termKey = running?.store && running.state === 'active' ? 'plans.renewsOn' : 'plans.endsOn';
  const warnings = new Set(subscriptions.flatMap(({ state }) => WARNINGS_BY_STATE[state] ?? []));
  if (LIMIT_NAMES.some((name) => usage[name] > PLAN_LIMITS[plan][name])) warnings.add('plans.overLimit');

  return (
    <Panel>
      <Stack gap="none">
        <Row wraps justify="space-between">
          <Text variant="display">{t(`workspaces.planNames.${plan}`)}</Text>
          <Badge tone="success" label={t('plans.current')} />
        </Row>
        <Text color="muted">
          {running?.expiresAt
            ? t(termKey, { date: formatDate(running.expiresAt) })
            : t(`plans.taglines.${plan}`)}
        </Text>
      </Stack>
      {[...warnings].map((key) => (
        <Notice key={key} tone="warning" text={t(key)} />
      ))}
      {LIMIT_NAMES.map((name) => (
        <UsageBar key={name} limitName={name} usedAmount={usage[name]} />
      ))}
    </Panel>
  );
}

function PrioritySupport({ email, phone }: NonNullable<PlanOverview['prioritySupport']>) {
  const t = useTranslate();
  return (
    <Section title={t('plans.features.prioritySupport')}>
      <RowGroup>
        <ListRow
          icon={Mail}
          title={t('plans.emailSupport')}
          subtitle={email}
          onPress={() => Linking.openURL(`mailto:${email}`)}
        />
        {phone ? (
          <ListRow
            icon={Phone}
            title={t('plans.callSupport')}
            subtitle={formatPhone(phone)}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}

export default function PlanScreen() {
  const t = useTranslate();
  const { workspaceId, workspaceName } = useWorkspace();
  const query = useApiQuery('plans.get', { workspaceId });
  return (
    <Screen title={t('plans.title')} subtitle={workspaceName}>
      <QueryView query={query}>
        {(overview) => (
          <ScrollBody>
            <Columns>
              <Stack>
                <CurrentPlan overview={overview} />
                {overview.prioritySupport && <PrioritySupport {...overview.prioritySupport} />}
                <PlanOffers overview={overview} />
              </Stack>
              <Section title={t('plans.compare')}>
                <PlanComparison />
              </Section>
            </Columns>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
