import { BackHandler } from 'react-native';

/** Takes over Android's Back button. Returns a way to stop. */
export function onDismissKey(dismiss: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => listener.remove();
}

/** Makes Back leave the app, instead of closing a screen that cannot be seen. Returns a way to stop. */
export const leaveOnDismissKey = (): (() => void) => onDismissKey(() => BackHandler.exitApp());
