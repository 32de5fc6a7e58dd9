import type { ReactElement } from 'react';
import { View } from 'react-native';

/** This week's minutes and the current streak. */
export function PracticeNotes(): ReactElement {
  return <View />;
}
