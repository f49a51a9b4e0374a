export const GUTTER = 16;
export const TOUCH = 44;
export const CONTROL_HEIGHT = 56;
export const CONTENT_WIDTH = 680;
export const RADIUS = { control: 16, card: 24, panel: 32, pill: 999 } as const;

/** Centres a screen's content on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
