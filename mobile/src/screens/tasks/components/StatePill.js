import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/StatusPill';

export const STATE_LOOKS = {
  open: { tone: 'accent', icon: CircleDashed },
  pending: { tone: 'muted', icon: CircleDashed },
  reopened: { tone: 'warning', icon: RotateCcw },
  overdue: { tone: 'danger', icon: ClockAlert },
  done: { tone: 'success', icon: CircleCheck },
  late: { tone: 'warning', icon: CircleCheck },
  withdrawn: { tone: 'muted', icon: UserMinus },
  following: { tone: 'muted', icon: Eye },
  waiting: { tone: 'warning', icon: CloudUpload },
  refused: { tone: 'danger', icon: TriangleAlert },
  draft: { tone: 'draft', icon: Pencil },
  scheduled: { tone: 'draft', icon: CalendarClock },
  repeating: { tone: 'draft', icon: Repeat },
  paused: { tone: 'warning', icon: Pause },
  sent: { tone: 'accent', icon: Send },
  closed: { tone: 'muted', icon: Lock },
};

/** The word for an assignment. `open` is what to call one that is simply not done yet. */
export function labelOfAssignment({ state, late, counted, reopenedAt }, open = 'pending') {
  if (state === 'done') return late ? 'late' : 'done';
  if (state !== 'open') return state;
  if (!counted) return 'following';
  return reopenedAt ? 'reopened' : open;
}

/** The word for a task as its sender follows it. */
export function labelOfSending({ status, repeat, progress, dueAt, dueLocal }) {
  if (status === 'scheduled' && repeat) return 'repeating';
  if (status !== 'sent' || !progress?.assigned) return status;
  if (progress.done >= progress.assigned) return 'done';
  // A local deadline has passed everywhere once it has in the last time zone.
  const deadline = dueAt ?? (dueLocal && `${dueLocal}:00-12:00`);
  return deadline && Date.parse(deadline) < Date.now() ? 'overdue' : status;
}

/** The word for a task as its reader has it, counting what still lies on this device. */
export function labelOfTask(task, { completion, refusal }, online) {
  const { assignment, status } = task;
  if (refusal) return 'refused';
  if (completion) return online && !completion.failures ? 'done' : 'waiting';
  if (!assignment) return labelOfSending(task);
  if (status === 'closed' && assignment.state !== 'done') return status;
  return labelOfAssignment(assignment, 'open');
}

export function StatePill({ state, className }) {
  const { t } = useTranslation('tasks');
  return <StatusPill {...STATE_LOOKS[state]} label={t(`states.${state}`)} className={className} />;
}
