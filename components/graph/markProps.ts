/** Makes an SVG shape tappable and gives it a voice. */
export const markProps = (spoken: string, onPress: () => void): object => ({
  accessible: true,
  accessibilityLabel: spoken,
  onPress,
});
