import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import type { ColourRole } from '@/theme/colours';
import { Glyph, type GlyphName } from '../glyph';
import { Tappable, type TappableProps } from '../tappable';

interface Props extends TappableProps {
  glyph: GlyphName;
  name: string;
  tone?: ColourRole;
  frame?: 'outlined' | 'filled';
}

export function GlyphButton({ glyph, name, tone, frame, ...rest }: Props): ReactNode {
  return (
    <Tappable aria-label={name} {...rest} style={[styles.button, frame && styles[frame]]}>
      <Glyph name={glyph} tone={frame === 'filled' ? 'onFill' : tone} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  outlined: { borderWidth: 1, borderColor: theme.line },
  filled: { backgroundColor: theme.brand },
}));
