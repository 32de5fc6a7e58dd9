import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Playback } from './playback';

/** A screen stays mounted under the next one, where its video would play on. */
export function usePauseOnBlur(playback: Playback): void {
  useFocusEffect(useCallback(() => () => playback.setState({ isPlaying: false }), [playback]));
}
