/** Fills that carry white text; the same in both themes. */
const fills = { brand: '#7F3DFF', spend: '#D92537', earn: '#00805A', onFill: '#FFFFFF' };

export const lightColours = {
  ...fills,
  ground: '#FFFFFF',
  card: '#F7F7FB',
  track: '#EEEEF7',
  line: '#DEDEEA',
  control: '#8A8A99',
  ink: '#161719',
  muted: '#626273',
  brandInk: '#6E2BF0',
  brandTint: '#EEE5FF',
  spendInk: '#C21A2B',
  spendTint: '#FDE3E5',
  earnInk: '#00704A',
  earnTint: '#D7F8EA',
  warnInk: '#7A5000',
  warnTint: '#FCEED4',
  glow: '#FFF3DC',
  scrim: 'rgba(13, 14, 15, 0.5)',
};

export const darkColours: typeof lightColours = {
  ...fills,
  ground: '#111216',
  card: '#1B1C22',
  track: '#22232B',
  line: '#35363F',
  control: '#77778A',
  ink: '#F4F4F7',
  muted: '#A6A6B6',
  brandInk: '#BB9CFF',
  brandTint: '#2B1F4A',
  spendInk: '#FF8F98',
  spendTint: '#3F1A20',
  earnInk: '#5CD7A5',
  earnTint: '#11332A',
  warnInk: '#FCCC6F',
  warnTint: '#382B10',
  glow: '#2A1E45',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColourRole = keyof typeof lightColours;

/** A category colour as a pale ground. */
export const tintOf = (colour: string): string => `${colour}29`;
