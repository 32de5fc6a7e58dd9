import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../theme/measures';

/** The width between the gutters of a screen or sheet. */
export function useContentWidth(): number {
  return useSafeAreaFrame().width - 2 * spacing.gutter;
}
