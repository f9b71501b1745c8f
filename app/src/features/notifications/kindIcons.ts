import type { NotificationKind } from '@tuition/core/notifications';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../../ui';

export const ICONS_BY_KIND: Record<NotificationKind, IconComponent> = {
  enrolment: UserCheck,
  content: BookOpen,
  marks: Award,
  doubts: MessagesSquare,
  announcements: Megaphone,
  classReminders: AlarmClock,
  workReminders: ClipboardList,
  timetable: CalendarDays,
  live: Video,
  fees: IndianRupee,
  workspace: Building,
};
