import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { RADIUS } from '@/theme/metrics';
import { AppText, type Tone } from '../text';
import { Amount } from '../text/Amount';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...rest }: BoxProps): ReactNode {
  return <View {...rest} style={[{ gap }, grow && styles.grow, style]} />;
}

export function Row({ gap = 12, grow, wrap, style, ...rest }: BoxProps & { wrap?: boolean }): ReactNode {
  return <View {...rest} style={[styles.row, { gap }, grow && styles.grow, wrap && styles.wrap, style]} />;
}

/** Two ends of a line. With large text or long names, the second moves under the first. */
export function Spread({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.spread, style]} />;
}

export function Card({ gap = 12, ...rest }: BoxProps): ReactNode {
  return <View {...rest} style={[styles.card, { gap }]} />;
}

interface SectionProps {
  title: string;
  note?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={10}>
      <Column gap={2}>
        <Spread>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          {action}
        </Spread>
        {note && (
          <AppText variant="caption" tone="muted">
            {note}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

/** A labelled value. */
export function Fact({
  label,
  value,
  tone,
  testID,
}: {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  return (
    <Spread>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <Amount tone={tone} testID={testID}>
        {value}
      </Amount>
    </Spread>
  );
}

const styles = StyleSheet.create((theme) => ({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  card: { backgroundColor: theme.card, borderRadius: RADIUS.card, padding: 16 },
}));
