import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../components/ui/list-row';
import { useTheme } from '../../theme/theme-provider';

interface DestinationRowProps {
  href: Href;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function DestinationRow({
  href,
  icon: Icon,
  ...rowProps
}: DestinationRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      leading={<Icon size={22} color={colors.textPrimary} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}
