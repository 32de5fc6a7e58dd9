import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { describePeakOffset } from '../../analysis/analysisText';
import {
  getFrameTime,
  getPeakOffset,
  getPosesAroundPeak,
  selectSequenceFrames,
  SEQUENCE_WINDOW,
  type ClipTimeline,
} from '../../analysis/clipTimeline';
import { clamp } from '../../analysis/geometry';
import { fitFrameToPlayer, getVisibleCrop } from '../../analysis/playerLayout';
import { getPoseAtTime } from '../../analysis/poseInterpolation';
import type { FormAnalysis } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FrameSlider } from '../../components/form/FrameSlider';
import { IconButton } from '../../components/IconButton';
import { RowText } from '../../components/RowText';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { Toggle } from '../../components/Toggle';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import { describeStorageError, isStorageFullError } from '../../storage/storageErrors';
import { useAppStore } from '../../store/useAppStore';
import { sizes, spacing } from '../../theme/measures';
import { PhotoAccessSheet } from './PhotoAccessSheet';
import { CELL_SIZE } from './SequenceCell';
import { SequenceFramePicker } from './SequenceFramePicker';
import { SequenceStrip } from './SequenceStrip';
import { exportPng, useImageDecoding } from './stripExport';
import { useFrameImages } from './useFrameImages';

/** Without a video, the strip shows the skeleton alone. */
type Props = { analysis: FormAnalysis; timeline: ClipTimeline; hasVideo: boolean };

const MAX_FRAME_PIXELS = CELL_SIZE.height * 3;
const EXTRACTION_ERROR =
  'The pictures couldn’t be taken from the video. Check your phone’s storage, then try again.';

function describeError(error: unknown): string {
  return isStorageFullError(error)
    ? describeStorageError(error)
    : 'That didn’t work, so try again.';
}

export function SequenceSheet({ analysis, timeline, hasVideo }: Props): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const saveSequencePhoto = useAppStore(state => state.saveSequencePhoto);
  const shareSequencePhoto = useAppStore(state => state.shareSequencePhoto);
  const { run, isRunning, errorMessage } = useAsyncAction(describeError);
  const svgRef = useRef<Svg>(null);
  const { draft, updateDraft, hasEdits } = useDraft(() => ({
    frameIndexes: selectSequenceFrames(timeline),
  }));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSkeletonVisible, setIsSkeletonVisible] = useState(true);

  const frameBounds = useMemo(
    () =>
      fitFrameToPlayer(
        getPosesAroundPeak(timeline, SEQUENCE_WINDOW),
        timeline.videoSize,
        CELL_SIZE,
      ),
    [timeline],
  );
  const timesMs = draft.frameIndexes.map(index => getFrameTime(timeline, index));
  const extraction = useFrameImages(hasVideo ? analysis.videoUri : null, timesMs, {
    crop: getVisibleCrop(frameBounds, CELL_SIZE),
    maxDimension: MAX_FRAME_PIXELS,
  });
  const { areImagesDecoded, markDecoded } = useImageDecoding(
    extraction.images.flatMap(image => image?.uri ?? []),
  );
  const isReady = extraction.isComplete && areImagesDecoded;
  const frames = timesMs.map((timeMs, index) => {
    const image = extraction.images[index];
    // The skeleton follows the image, which lags behind `timeMs` during a drag.
    const landmarks = isSkeletonVisible
      ? getPoseAtTime(timeline.poses, image?.timeMs ?? timeMs)
      : null;
    return { uri: image?.uri, landmarks };
  });

  const frameCount = timeline.timestampsMs.length;
  const frameIndex = draft.frameIndexes[selectedIndex] ?? 0;
  const offsetText = describePeakOffset(getPeakOffset(timeline, frameIndex));

  function moveSelectedFrame(nextFrameIndex: number): void {
    const boundedIndex = clamp(nextFrameIndex, 0, frameCount - 1);
    const frameIndexes = draft.frameIndexes.map((current, index) =>
      index === selectedIndex ? boundedIndex : current,
    );
    updateDraft({ frameIndexes });
  }

  async function savePhoto(): Promise<void> {
    const result = await saveSequencePhoto(analysis, await exportPng(svgRef.current));
    if (result === 'denied') return openSheet(<PhotoAccessSheet purpose="save" />);
    showToast('success', 'Saved to your photos');
    closeSheet();
  }

  const sharePhoto = async (): Promise<void> =>
    shareSequencePhoto(analysis, await exportPng(svgRef.current));
  const stripProps = { frames, frameBounds, hasVideo, selectedIndex };

  return (
    <Sheet
      title="Sequence photo"
      size="full"
      isLocked={isRunning}
      hasUnsavedEdits={hasEdits}
      errorMessage={extraction.hasFailed ? EXTRACTION_ERROR : errorMessage}
      footer={
        extraction.hasFailed ? (
          <Button label="Try again" icon="repeat" onPress={extraction.retry} />
        ) : (
          <View style={styles.row}>
            <Button
              label="Save to photos"
              icon="download"
              disabled={!isReady}
              isBusy={isRunning}
              onPress={() => run(savePhoto)}
              style={styles.fill}
            />
            <IconButton
              variant="outlined"
              icon="share"
              label="Share"
              size={sizes.button}
              disabled={!isReady}
              onPress={() => run(sharePhoto)}
            />
          </View>
        )
      }
    >
      <SequenceStrip {...stripProps} svgRef={svgRef} onImageLoad={markDecoded} />
      <SequenceFramePicker {...stripProps} onSelect={setSelectedIndex} />
      <View>
        <AppText variant="captionStrong" color="textSecondary" align="center">
          Picture {selectedIndex + 1} · {offsetText}
        </AppText>
        <View style={styles.row}>
          <IconButton
            variant="outlined"
            icon="stepBack"
            label="One frame earlier"
            onPress={() => moveSelectedFrame(frameIndex - 1)}
          />
          <View style={styles.fill}>
            <FrameSlider
              label={`Frame of picture ${selectedIndex + 1}`}
              frameIndex={frameIndex}
              frameCount={frameCount}
              valueText={offsetText}
              onChange={moveSelectedFrame}
            />
          </View>
          <IconButton
            variant="outlined"
            icon="stepForward"
            label="One frame later"
            onPress={() => moveSelectedFrame(frameIndex + 1)}
          />
        </View>
      </View>
      {hasVideo && (
        <View style={styles.row}>
          <RowText title="Skeleton" caption="Draw it over each picture." />
          <Toggle label="Skeleton" value={isSkeletonVisible} onChange={setIsSkeletonVisible} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
