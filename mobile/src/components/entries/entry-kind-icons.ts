import type { EntryKind } from '@tankwatt/contract';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import Zap from 'lucide-react-native/icons/zap';

export const ENTRY_KIND_ICONS: Record<EntryKind, LucideIcon> = { fuel: Fuel, charge: Zap };
