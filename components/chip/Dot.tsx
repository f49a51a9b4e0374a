import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  colour: string;
  size?: number;
  /** Marks a trial ending. */
  hollow?: boolean;
  testID?: string;
}

export function Dot({ colour, size = 12, hollow, testID }: Props): ReactNode {
  const paint = hollow ? { borderColor: colour, borderWidth: 2 } : { backgroundColor: colour };
  return <View testID={testID} style={{ width: size, height: size, borderRadius: size / 2, ...paint }} />;
}
