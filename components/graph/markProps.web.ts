// react-native-svg's `onPress` leaks responder props into the DOM, and it drops `onClick` unless `onPress` is null.
export const markProps = (spoken: string, onPress: () => void): object => ({
  role: 'img',
  'aria-label': spoken,
  onPress: null,
  onClick: onPress,
  cursor: 'pointer',
});
