import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { RADIUS } from '@/theme/metrics';
import { addIncome, addSubscription } from '@/utils/navigation';
import { Glyph } from '../glyph';
import { useGrowth } from '../graph/useGrowth';
import { Row } from '../layout';
import { fills } from '../page/Masthead';
import { Overlay } from '../sheet/Overlay';
import { Tappable } from '../tappable';
import { AppText } from '../text';

export const ADD_BUTTON_SIZE = 56;

const CHOICES = [
  { label: 'Add income', glyph: 'arrow-down', fill: 'earn', open: addIncome },
  { label: 'Add subscription', glyph: 'repeat', fill: 'spend', open: addSubscription },
] as const;

function RoundButton({
  name,
  glyph,
  bottom,
  onPress,
}: {
  name: string;
  glyph: 'add' | 'close';
  bottom: number;
  onPress: () => void;
}): ReactNode {
  return (
    <Tappable aria-label={name} onPress={onPress} style={[styles.round, { bottom }]}>
      <Glyph name={glyph} tone="onFill" size={32} />
    </Tappable>
  );
}

function Fan({ onClose }: { onClose: () => void }): ReactNode {
  const shown = useGrowth(1);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * 40 }, { scale: 0.8 + shown.get() * 0.2 }],
  }));
  return (
    <Animated.View style={rise}>
      <Row wrap style={styles.choices}>
        {CHOICES.map(({ label, glyph, fill, open }) => (
          <Tappable
            key={label}
            onPress={() => {
              onClose();
              open();
            }}
            style={[styles.choice, fills[fill]]}
          >
            <Glyph name={glyph} tone="onFill" />
            <AppText variant="label" tone="onFill">
              {label}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Animated.View>
  );
}

/** The raised button in the middle of the dock, `bottom` points above the screen's edge. */
export function AddMenu({ bottom }: { bottom: number }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <RoundButton name="Add" glyph="add" bottom={bottom} onPress={() => setOpen(true)} />
      {open && (
        <Overlay name="Add" onClose={close}>
          <View style={[styles.fan, { bottom: bottom + ADD_BUTTON_SIZE + 16 }]}>
            <Fan onClose={close} />
          </View>
          <RoundButton name="Close" glyph="close" bottom={bottom} onPress={close} />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  round: {
    position: 'absolute',
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.brand,
  },
  fan: { position: 'absolute', left: 8, right: 8 },
  choices: { justifyContent: 'center' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: 56,
    paddingHorizontal: 18,
    borderRadius: 28,
  },
}));
