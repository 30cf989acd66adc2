import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import type { ReminderUrgency } from '../../domain/reminders/status';
import { IconTile } from '../ui/icon-tile';

export function ReminderIcon({ urgency }: { urgency: ReminderUrgency }): ReactElement {
  if (urgency === 'upcoming') return <IconTile icon={Bell} colorRole="service" />;
  return <IconTile icon={BellRing} colorRole="warning" />;
}
