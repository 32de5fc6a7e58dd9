import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { describePeakOffset } from '../../analysis/analysisText';
import {
  getPeakFrameIndex,
  getPeakOffset,
  trimToOverlap,
  type ClipTimeline,
} from '../../analysis/clipTimeline';
import { AppText } from '../../components/AppText';
import { ClipStage } from '../../components/form/ClipStage';
import { OverlayToggle } from '../../components/form/OverlayToggle';
import type { Playback } from '../../components/form/playback';
import { PlaybackControls } from '../../components/form/PlaybackControls';
import { useContentWidth } from '../../components/useContentWidth';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { createLinkedPlaybacks } from './linkedPlayback';

type ComparedClip = { label: string; timeline: ClipTimeline; videoUri: string | null };
type Props = { clip: ComparedClip; otherClip: ComparedClip };

const STAGE_HEIGHT_FRACTION = 0.3;

function PeakOffsetLabel({
  playback,
  timeline,
}: {
  playback: Playback;
  timeline: ClipTimeline;
}): ReactElement {
  const frameIndex = useStore(playback, state => state.frameIndex);
  return (
    <AppText variant="captionStrong" color="textSecondary" align="center">
      {describePeakOffset(getPeakOffset(timeline, frameIndex))}
    </AppText>
  );
}

/** Names a clip, beside a sample of its speed curve. */
function Legend({ label, isOther }: { label: string; isOther?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <Svg width={18} height={2} aria-hidden>
        <Path
          d="M0 1H18"
          strokeWidth={2}
          stroke={isOther ? colors.info : colors.chartFill}
          strokeDasharray={isOther ? '4 3' : undefined}
        />
      </Svg>
      <AppText variant="captionStrong" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ComparisonPlayer({ clip, otherClip }: Props): ReactElement {
  const [timeline] = useState(() => trimToOverlap(clip.timeline, otherClip.timeline));
  const [[playback, otherPlayback]] = useState(() =>
    createLinkedPlaybacks(timeline, otherClip.timeline),
  );
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const size = {
    width: (useContentWidth() - spacing.sm) / 2,
    height: Math.round(useSafeAreaFrame().height * STAGE_HEIGHT_FRACTION),
  };
  // Android draws each video on a surface that its stage cannot clip, so two zoomed ones would overlap.
  const stageProps = { size, isOverlayVisible, isZoomDisabled: Platform.OS === 'android' };
  const hasVideo = clip.videoUri !== null || otherClip.videoUri !== null;
  const jumpToPeak = (): void => playback.getState().seekToFrame(getPeakFrameIndex(timeline));

  return (
    <View style={styles.player}>
      <View style={styles.stages}>
        <View style={styles.column}>
          <Legend label={clip.label} />
          <ClipStage
            {...stageProps}
            timeline={timeline}
            videoUri={clip.videoUri}
            playback={playback}
          />
        </View>
        <View style={styles.column}>
          <Legend label={otherClip.label} isOther />
          <ClipStage
            {...stageProps}
            timeline={otherClip.timeline}
            videoUri={otherClip.videoUri}
            playback={otherPlayback}
          />
        </View>
      </View>
      <PeakOffsetLabel playback={playback} timeline={timeline} />
      <PlaybackControls
        playback={playback}
        timeline={timeline}
        otherTimeline={otherClip.timeline}
        leftControl={
          <IconButton
            variant="outlined"
            icon="flag"
            label="Go to peak speed"
            onPress={jumpToPeak}
          />
        }
        rightControl={
          hasVideo && <OverlayToggle isOn={isOverlayVisible} onChange={setIsOverlayVisible} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  stages: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
