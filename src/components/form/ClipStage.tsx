import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Video, { type VideoRef } from 'react-native-video';
import { useStore } from 'zustand';
import { getFrameTime, getPosesAroundPeak, type ClipTimeline } from '../../analysis/clipTimeline';
import {
  fitFrameToPlayer,
  fitWholeFrame,
  projectPoint,
  type Size,
} from '../../analysis/playerLayout';
import { getPoseAtTime } from '../../analysis/poseInterpolation';
import { sliceByTime } from '../../analysis/timeSeries';
import { radii } from '../../theme/measures';
import { FieldBackdrop } from './FieldBackdrop';
import { mediaColors } from './mediaColors';
import type { Playback } from './playback';
import { Skeleton, toPolylinePath } from './Skeleton';
import { usePlaybackClock } from './usePlaybackClock';
import { useVideoSeeking } from './useVideoSeeking';

type Props = PropsWithChildren<{
  timeline: ClipTimeline;
  /** Without a playable video, the skeleton is always drawn, on a plain field. */
  videoUri: string | null;
  playback: Playback;
  size: Size;
  isOverlayVisible: boolean;
  /** Shows the whole frame instead of the player. */
  isZoomDisabled?: boolean;
}>;

/** In ms of real time. */
const TRAIL_DURATION_MS = 400;

/** Covers a wind-up and a follow-through, but not a walk to or from the phone. */
const ZOOM_WINDOW = { beforeMs: 1200, afterMs: 600 };

/** The video, zoomed to the player, under the skeleton and the wrist's trail. */
export function ClipStage(props: Props): ReactElement {
  const { timeline, videoUri, playback, size, isOverlayVisible, isZoomDisabled, children } = props;
  const { width, height } = size;
  const videoRef = useRef<VideoRef>(null);
  const isPlaying = useStore(playback, state => state.isPlaying);
  const rate = useStore(playback, state => state.rate);
  const [hasVideoError, setHasVideoError] = useState(false);
  const { displayedIndex, onLoad, onSeek } = useVideoSeeking(
    playback,
    timeline.timestampsMs,
    videoRef,
  );
  usePlaybackClock(playback, timeline.timestampsMs, videoRef);

  const source = useMemo(() => (videoUri === null ? null : { uri: videoUri }), [videoUri]);
  const frameBounds = useMemo(() => {
    const stageSize = { width, height };
    if (isZoomDisabled) return fitWholeFrame(timeline.videoSize, stageSize);
    const poses = getPosesAroundPeak(timeline, ZOOM_WINDOW);
    return fitFrameToPlayer(poses, timeline.videoSize, stageSize);
  }, [timeline, width, height, isZoomDisabled]);
  const hasVideo = source !== null && !hasVideoError;
  const timeMs = getFrameTime(timeline, displayedIndex);
  const landmarks = isOverlayVisible || !hasVideo ? getPoseAtTime(timeline.poses, timeMs) : null;
  const trailStartMs = timeMs - TRAIL_DURATION_MS * timeline.slowMotionFactor;
  const trail = sliceByTime(timeline.wristSamples, trailStartMs, timeMs);
  const { x: left, y: top, ...videoSize } = frameBounds;

  return (
    <View style={[styles.stage, size]}>
      {hasVideo && (
        <View aria-hidden style={[styles.videoBox, { left, top }, videoSize]}>
          <Video
            ref={videoRef}
            source={source}
            paused={!isPlaying}
            rate={rate}
            resizeMode="contain"
            muted
            disableFocus
            mixWithOthers="mix"
            onLoad={onLoad}
            onSeek={onSeek}
            onError={() => setHasVideoError(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <Svg width={width} height={height} style={styles.overlay} aria-hidden>
        {!hasVideo && <FieldBackdrop width={width} height={height} />}
        {landmarks && trail.length > 1 && (
          <Path
            testID="wrist-trail"
            d={toPolylinePath(trail.map(sample => projectPoint(sample, frameBounds)))}
            fill="none"
            stroke={mediaColors.trail}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {landmarks && (
          <Skeleton landmarks={landmarks} frameBounds={frameBounds} hasHead={!hasVideo} />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: mediaColors.backdrop },
  videoBox: { position: 'absolute' },
  overlay: { position: 'absolute' },
});
