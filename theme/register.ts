import { StyleSheet } from 'react-native-unistyles';
import { darkColours, lightColours } from './colours';

const themes = { light: lightColours, dark: darkColours };

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: typeof lightColours;
    dark: typeof darkColours;
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
