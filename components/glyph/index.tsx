import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import type { ColourRole } from '@/theme/colours';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: GlyphName;
  size?: number;
  tone?: ColourRole;
}

/** Decoration only: the control around it carries the name. */
export function Glyph({ name, size = 22, tone = 'brandInk' }: Props): ReactNode {
  const { theme } = useUnistyles();
  return <Ionicons name={name} size={size} color={theme[tone]} aria-hidden />;
}
