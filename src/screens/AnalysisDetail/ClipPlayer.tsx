import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { FinishedAnalysis } from '../../analysis/analysisStatus';
import {
  findNearestFrameIndex,
  getPeakFrameIndex,
  type ClipTimeline,
} from '../../analysis/clipTimeline';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ClipStage } from '../../components/form/ClipStage';
import { MediaBadge } from '../../components/form/MediaBadge';
import { OverlayToggle } from '../../components/form/OverlayToggle';
import { createPlayback, type Playback } from '../../components/form/playback';
import { PlaybackControls } from '../../components/form/PlaybackControls';
import { useContentWidth } from '../../components/useContentWidth';
import { usePauseOnBlur } from '../../components/form/usePauseOnBlur';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { SequenceSheet } from '../../sheets/form/SequenceSheet';
import { joinDetails } from '../../text/textFormat';
import { spacing } from '../../theme/measures';
import { MetricCards } from './MetricCards';

type Props = { analysis: FinishedAnalysis; timeline: ClipTimeline; videoUri: string | null };

const STAGE_HEIGHT_FRACTION = 0.42;

const NORMAL_SPEED = { rate: 1, label: '1×', name: 'normal', nextRate: 0.5 };
const SPEEDS = [
  NORMAL_SPEED,
  { rate: 0.5, label: '½×', name: 'half', nextRate: 0.25 },
  { rate: 0.25, label: '¼×', name: 'quarter', nextRate: 1 },
];

function FrameBadge({
  playback,
  timeline,
}: {
  playback: Playback;
  timeline: ClipTimeline;
}): ReactElement {
  const frameIndex = useStore(playback, state => state.frameIndex);
  const peakFrameIndex = useMemo(() => getPeakFrameIndex(timeline), [timeline]);
  const position = `Frame ${frameIndex + 1} of ${timeline.timestampsMs.length}`;
  return (
    <MediaBadge label={joinDetails([position, frameIndex === peakFrameIndex && 'peak speed'])} />
  );
}

function RateChip({ playback }: { playback: Playback }): ReactElement {
  const rate = useStore(playback, state => state.rate);
  const { label, name, nextRate } = SPEEDS.find(speed => speed.rate === rate) ?? NORMAL_SPEED;
  return (
    <Chip
      label={label}
      accessibilityLabel={`Playback speed: ${name}`}
      onPress={() => playback.setState({ rate: nextRate })}
    />
  );
}

/** The player with the parts that control it. A frame change does not re-render this component. */
export function ClipPlayer({ analysis, timeline, videoUri }: Props): ReactElement {
  const openSheet = useOpenSheet();
  const [playback] = useState(() => createPlayback(timeline));
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const size = {
    width: useContentWidth(),
    height: Math.round(useSafeAreaFrame().height * STAGE_HEIGHT_FRACTION),
  };
  const hasVideo = videoUri !== null;
  usePauseOnBlur(playback);

  function jumpToTime(timeMs: number): void {
    playback.getState().seekToFrame(findNearestFrameIndex(timeline.timestampsMs, timeMs));
  }

  function openSequenceSheet(): void {
    playback.setState({ isPlaying: false });
    openSheet(<SequenceSheet analysis={analysis} timeline={timeline} hasVideo={hasVideo} />);
  }

  return (
    <View style={styles.player}>
      <ClipStage
        timeline={timeline}
        videoUri={videoUri}
        playback={playback}
        size={size}
        isOverlayVisible={isOverlayVisible}
      >
        <FrameBadge playback={playback} timeline={timeline} />
      </ClipStage>
      <PlaybackControls
        playback={playback}
        timeline={timeline}
        leftControl={<RateChip playback={playback} />}
        rightControl={
          hasVideo && <OverlayToggle isOn={isOverlayVisible} onChange={setIsOverlayVisible} />
        }
      />
      <MetricCards analysis={analysis} metricTimesMs={timeline.metricTimesMs} onJump={jumpToTime} />
      <Button label="Sequence photo" icon="filmStrip" onPress={openSequenceSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.md },
});
