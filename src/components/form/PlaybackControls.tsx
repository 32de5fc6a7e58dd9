import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describePeakOffset } from '../../analysis/analysisText';
import { getPeakOffset, type ClipTimeline } from '../../analysis/clipTimeline';
import { spacing } from '../../theme/measures';
import { IconButton } from '../IconButton';
import { FrameSlider } from './FrameSlider';
import type { Playback } from './playback';
import { SpeedCurve } from './SpeedCurve';

type ScrubberProps = { playback: Playback; timeline: ClipTimeline; otherTimeline?: ClipTimeline };
type Props = ScrubberProps & { leftControl?: ReactNode; rightControl?: ReactNode };

const PLAY_BUTTON_SIZE = 56;

function Scrubber({ playback, timeline, otherTimeline }: ScrubberProps): ReactElement {
  const frameIndex = useStore(playback, state => state.frameIndex);
  const frameCount = timeline.timestampsMs.length;
  const offsetText = describePeakOffset(getPeakOffset(timeline, frameIndex));
  return (
    <FrameSlider
      label="Frame"
      frameIndex={frameIndex}
      frameCount={frameCount}
      valueText={`${frameIndex + 1} of ${frameCount}, ${offsetText}`}
      onChange={playback.getState().seekToFrame}
      renderGraph={width => (
        <SpeedCurve timeline={timeline} otherTimeline={otherTimeline} width={width} />
      )}
    />
  );
}

/** The scrubber, and the transport buttons between two optional controls. */
export function PlaybackControls({
  leftControl,
  rightControl,
  ...scrubberProps
}: Props): ReactElement {
  const { playback } = scrubberProps;
  const isPlaying = useStore(playback, state => state.isPlaying);
  const { stepFrame, togglePlaying } = playback.getState();
  return (
    <View style={styles.controls}>
      <Scrubber {...scrubberProps} />
      <View style={styles.row}>
        <View style={[styles.side, styles.left]}>{leftControl}</View>
        <View style={styles.transport}>
          <IconButton
            variant="outlined"
            icon="stepBack"
            label="Previous frame"
            onPress={() => stepFrame(-1)}
          />
          <IconButton
            variant="primary"
            size={PLAY_BUTTON_SIZE}
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play'}
            onPress={togglePlaying}
          />
          <IconButton
            variant="outlined"
            icon="stepForward"
            label="Next frame"
            onPress={() => stepFrame(1)}
          />
        </View>
        <View style={[styles.side, styles.right]}>{rightControl}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  transport: {
    width: '50%',
    minWidth: 152,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
