import type { TutorHome } from '@tuition/core/home';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Badge, Button, Icon, ListRow, Row, RowGroup, Section, spacing, Stack, type Action } from '../../ui';

const STEP_NAMES = ['workspace', 'batch', 'student'] as const;
/** Aligns the labels of text buttons with the title of a `ListRow` that has an icon. */
const OTHER_ACTIONS_STYLE = { paddingLeft: 42, paddingBottom: spacing.xs };

export interface SetupStep {
  name: 'batch' | 'student';
  mainAction: Action;
  otherActions: Action[];
}

/** Returns the owner's next step toward a running batch with an active student, or null when there is none. */
export function useSetupStep(home: TutorHome | undefined): SetupStep | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  if (!home || !hasPermission('batches.manage')) return null;

  if (home.firstBatchId === null) {
    return {
      name: 'batch',
      mainAction: {
        label: t('batches.create'),
        icon: Plus,
        onPress: () => navigation.navigate('NewBatch', { workspaceId }),
      },
      otherActions: [
        { label: t('imports.fromSheet'), onPress: () => navigation.navigate('Import', { workspaceId }) },
      ],
    };
  }
  if (home.activeStudentCount > 0) return null;
  const params = { workspaceId, batchId: home.firstBatchId };
  return {
    name: 'student',
    mainAction: {
      label: t('batches.invite'),
      icon: UserPlus,
      onPress: () => navigation.navigate('BatchInvite', params),
    },
    otherActions: [
      { label: t('home.setup.addByName'), onPress: () => navigation.navigate('AddStudent', params) },
      { label: t('enrolments.import'), onPress: () => navigation.navigate('Import', params) },
    ],
  };
}

export function SetupChecklist({ step }: { step: SetupStep }) {
  const t = useTranslate();
  const currentIndex = STEP_NAMES.indexOf(step.name);
  return (
    <Section title={t('home.setup.title')}>
      <RowGroup>
        {STEP_NAMES.slice(0, currentIndex).map((name) => (
          <ListRow
            key={name}
            leading={<Icon icon={CircleCheck} color="success" size={22} />}
            title={t(`home.setup.steps.${name}`)}
            trailing={<Badge tone="success" label={t('common.done')} />}
          />
        ))}
        <Stack gap="none">
          <ListRow
            icon={CircleDot}
            color="brand"
            title={t(`home.setup.steps.${step.name}`)}
            subtitle={t(`home.setup.hints.${step.name}`)}
            onPress={step.mainAction.onPress}
          />
          <Row wraps style={OTHER_ACTIONS_STYLE}>
            {step.otherActions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </Row>
        </Stack>
        {STEP_NAMES.slice(currentIndex + 1).map((name) => (
          <ListRow key={name} icon={Circle} color="muted" title={t(`home.setup.steps.${name}`)} />
        ))}
      </RowGroup>
    </Section>
  );
}
