import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { useViewport } from '@/hooks/useViewport';
import { Glyph, type GlyphName } from '../glyph';
import { GlyphTile, type Hue } from '../glyph/GlyphTile';
import { Column } from '../layout';
import { Tappable, type TappableProps } from '../tappable';
import { AppText } from '../text';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  detail?: string;
  glyph?: GlyphName;
  hue?: Hue;
  /** Takes the place of the arrow. */
  children?: ReactNode;
}

export function MenuRow({ label, detail, glyph, hue, children, ...rest }: Props): ReactNode {
  const { cramped } = useViewport();
  return (
    <Tappable {...rest} style={styles.row}>
      {glyph && !cramped && <GlyphTile name={glyph} hue={hue} />}
      <Column gap={0} grow>
        <AppText tone={hue === 'spend' ? 'spendInk' : 'ink'}>{label}</AppText>
        {detail && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </Column>
      {children ?? <Glyph name="chevron-forward" tone="muted" size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
