import { LIMIT_NAMES } from '@tuition/core/plans';
import { hasPlanFeature, PLAN_LIMITS, planSchema, type Plan } from '@tuition/core/workspaces';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import {
  createStyles,
  Icon,
  MAX_CELL_TEXT_SCALE,
  RowGroup,
  spacing,
  Text,
  useIsStackedLayout,
} from '../../ui';
import { formatAmount } from './formatAmount';

const FEATURES = ['analytics', 'aiSuggestions', 'prioritySupport'] as const;

function CellValue({ value }: { value: string | boolean }) {
  const t = useTranslate();
  if (typeof value === 'string')
    return (
      <Text variant="label" align="center" maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}>
        {value}
      </Text>
    );
  return (
    <View accessible role="img" aria-label={t(value ? 'plans.included' : 'plans.notIncluded')}>
      <Icon icon={value ? Check : Minus} color={value ? 'success' : 'outline'} size={18} />
    </View>
  );
}

interface ComparisonRowProps {
  label: string;
  getValue: (plan: Plan) => string | boolean;
  isHeader?: boolean;
}

function ComparisonRow({ label, getValue, isHeader }: ComparisonRowProps) {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const currentPlan = useWorkspace().plan;
  return (
    <View role="row" style={[styles.row, isStacked && styles.stackedRow]}>
      <View
        role={isHeader ? 'columnheader' : 'rowheader'}
        style={[styles.labelCell, isStacked && styles.stackedLabelCell]}
      >
        <Text variant="caption">{label}</Text>
      </View>
      {planSchema.options.map((plan) => (
        <View
          key={plan}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[styles.valueCell, plan === currentPlan && styles.currentCell]}
        >
          <CellValue value={getValue(plan)} />
        </View>
      ))}
    </View>
  );
}

export function PlanComparison() {
  const t = useTranslate();
  return (
    <View role="table" aria-label={t('plans.compare')}>
      <RowGroup>
        <ComparisonRow
          isHeader
          label={t('plans.title')}
          getValue={(plan) => t(`workspaces.planNames.${plan}`)}
        />
        {LIMIT_NAMES.map((name) => (
          <ComparisonRow
            key={name}
            label={t(`plans.limits.${name}`)}
            getValue={(plan) => PLAN_LIMITS[plan][name] > 0 && formatAmount(name, PLAN_LIMITS[plan][name])}
          />
        ))}
        {FEATURES.map((feature) => (
          <ComparisonRow
            key={feature}
            label={t(`plans.features.${feature}`)}
            getValue={(plan) => hasPlanFeature(plan, feature)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 44 },
  labelCell: { flex: 1.3, justifyContent: 'center', paddingLeft: spacing.md, paddingVertical: spacing.xs },
  stackedRow: { flexWrap: 'wrap' },
  stackedLabelCell: { minWidth: '100%' },
  valueCell: { flex: 1, minWidth: '20%', minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  currentCell: { backgroundColor: colors.brandTint },
}));
