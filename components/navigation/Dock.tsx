import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BookContext } from '@/context/book';
import { CONTENT_WIDTH } from '@/theme/metrics';
import { Glyph } from '../glyph';
import { Tappable } from '../tappable';
import { AppText } from '../text';
import { ADD_BUTTON_SIZE, AddMenu } from './AddMenu';

const SIDES = [
  [
    { route: 'index', label: 'Dashboard', glyph: 'home' },
    { route: 'subscriptions', label: 'Subscriptions', glyph: 'repeat' },
  ],
  [
    { route: 'calendar', label: 'Calendar', glyph: 'calendar' },
    { route: 'analytics', label: 'Analytics', glyph: 'pie-chart' },
  ],
] as const;

const HEIGHT = 62;
const RISE = 18;

export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  if (!use(BookContext)) return null;
  const current = state.routes[state.index]?.name;
  return (
    // It includes the raised button, since Android ignores touches outside a view's parent.
    <View style={styles.dock}>
      <View style={[styles.ground, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {SIDES.map((side, at) => (
            <View key={at} style={styles.side}>
              {side.map(({ route, label, glyph }) => (
                <Tappable
                  key={route}
                  role="tab"
                  aria-label={label}
                  aria-selected={route === current}
                  onPress={() => navigation.navigate(route)}
                  style={styles.tab}
                >
                  <Glyph
                    name={route === current ? glyph : `${glyph}-outline`}
                    tone={route === current ? 'brandInk' : 'muted'}
                    size={24}
                  />
                  <AppText
                    tone={route === current ? 'brandInk' : 'muted'}
                    allowFontScaling={false}
                    style={styles.label}
                  >
                    {label}
                  </AppText>
                </Tappable>
              ))}
            </View>
          ))}
        </View>
      </View>
      <AddMenu bottom={insets.bottom + HEIGHT + RISE - ADD_BUTTON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dock: { marginTop: -RISE, paddingTop: RISE, pointerEvents: 'box-none' },
  ground: { backgroundColor: theme.card },
  tabs: {
    flexDirection: 'row',
    gap: ADD_BUTTON_SIZE,
    height: HEIGHT,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // As in the system's own tab bars, these labels keep their size.
  label: { fontSize: 10, lineHeight: 14 },
}));
