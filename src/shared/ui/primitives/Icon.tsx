import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { getTextColor, type TextTone } from './AppText';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`, for an icon on a filled surface. */
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactNode {
  const theme = useTheme();
  return <Feather aria-hidden name={name} size={size} color={color ?? getTextColor(theme, tone)} />;
}
