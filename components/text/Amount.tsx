import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '.';

/** Text for figures: every digit has the same width, so that amounts line up. */
export function Amount({ style, ...rest }: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="strong" {...rest} style={[styles.figures, style]} />;
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
