import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
