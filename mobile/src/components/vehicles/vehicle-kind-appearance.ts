import type { VehicleKind } from '@tankwatt/contract';
import type { LucideIcon } from 'lucide-react-native';
import Fuel from 'lucide-react-native/icons/fuel';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Zap from 'lucide-react-native/icons/zap';

import type { ColorRoleName } from '../../theme/colors';

export const VEHICLE_KIND_APPEARANCE: Record<
  VehicleKind,
  { icon: LucideIcon; colorRole: ColorRoleName }
> = {
  gas: { icon: Fuel, colorRole: 'fuel' },
  electric: { icon: Zap, colorRole: 'charge' },
  reev: { icon: PlugZap, colorRole: 'accent' },
};
