import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/** Null in a browser, whose settings a page cannot open. */
export const openNotificationSettings = Platform.OS === 'web' ? null : (): void => void openSettings();
