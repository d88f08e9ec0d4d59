import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { type Tone, useColors } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone | 'onFill';
  /** For libraries that hand over a colour of their own. */
  color?: string;
  size?: number;
}

/** Icons only illustrate: the control around one carries the label. */
export const Icon = memo(({ name, tone = 'primary', color, size = 24 }: Props) => {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
});
