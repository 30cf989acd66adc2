import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '../../components/ui/list-row';
import { useIsLargeText } from '../../components/ui/use-is-large-text';
import { useTheme } from '../../theme/theme-provider';

interface DestinationRowProps {
  href: Href;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  /** Moves below the title for large text. */
  trailing?: ReactNode;
}

export function DestinationRow({
  href,
  icon: Icon,
  trailing,
  ...rowProps
}: DestinationRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      {...rowProps}
      leading={<Icon size={22} color={colors.textPrimary} />}
      trailing={!isLargeText && trailing}
      hasChevron
      onPress={() => router.navigate(href)}
    >
      {isLargeText && trailing}
    </ListRow>
  );
}
