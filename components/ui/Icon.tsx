import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useColors } from '@/contexts/ThemeContext';
import type { ColorRole } from '@/lib/design/colors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative glyph. The control that contains it carries the accessible name. */
export function Icon({ name, size = 24, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
