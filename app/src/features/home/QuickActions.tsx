import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { ActionGrid } from '../../ui';

const ACTION_COUNT = 3;

/** In order of priority. */
const ACTIONS = [
  { screen: 'Fees', labelKey: 'home.collectFees', icon: IndianRupee, permission: 'fees.manage' },
  { screen: 'AddStudent', labelKey: 'students.add', icon: UserPlus, permission: 'students.manage' },
  {
    screen: 'NewAnnouncement',
    labelKey: 'home.announce',
    icon: Megaphone,
    permission: 'announcements.batch',
  },
  { screen: 'Timetable', labelKey: 'timetable.title', icon: CalendarDays, permission: 'timetable.manage' },
  { screen: 'Registers', labelKey: 'attendance.title', icon: UserCheck, permission: 'attendance.manage' },
] as const;

export function QuickActions() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const permittedActions = ACTIONS.filter(({ permission }) => hasPermission(permission));
  return (
    <ActionGrid
      actions={permittedActions.slice(0, ACTION_COUNT).map(({ screen, labelKey, icon }) => ({
        label: t(labelKey),
        icon,
        onPress: () => navigation.navigate(screen, { workspaceId }),
      }))}
    />
  );
}
