import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

export function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
}
