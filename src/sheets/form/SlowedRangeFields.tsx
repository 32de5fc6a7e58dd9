import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSeconds } from '../../analysis/clipRules';
import { findNearestFrameIndex } from '../../analysis/clipTimeline';
import { clamp } from '../../analysis/geometry';
import type { TimeRange } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { FrameSlider } from '../../components/form/FrameSlider';
import { spacing } from '../../theme/measures';

type Props = {
  timestampsMs: number[];
  /** `null` is the whole clip. */
  range: TimeRange | null;
  /** `changedMs` is the bound that moved. */
  onChange(range: TimeRange, changedMs: number): void;
};

/** Fewer frames cannot hold a swing or a pitch. */
const MIN_FRAME_SPAN = 15;

export function SlowedRangeFields({ timestampsMs, range, onChange }: Props): ReactElement {
  const lastIndex = timestampsMs.length - 1;
  const startIndex = range ? findNearestFrameIndex(timestampsMs, range.startMs) : 0;
  const endIndex = range ? findNearestFrameIndex(timestampsMs, range.endMs) : lastIndex;
  const getTime = (index: number): number => timestampsMs[clamp(index, 0, lastIndex)] ?? 0;
  const bounds = { startMs: getTime(startIndex), endMs: getTime(endIndex) };

  function moveStart(index: number): void {
    const startMs = getTime(Math.min(index, endIndex - MIN_FRAME_SPAN));
    onChange({ ...bounds, startMs }, startMs);
  }

  function moveEnd(index: number): void {
    const endMs = getTime(Math.max(index, startIndex + MIN_FRAME_SPAN));
    onChange({ ...bounds, endMs }, endMs);
  }

  const renderBound = (
    label: string,
    frameIndex: number,
    onMove: (index: number) => void,
  ): ReactElement => {
    const valueText = formatSeconds(getTime(frameIndex));
    return (
      <View style={styles.row}>
        <AppText variant="captionStrong" style={styles.text}>
          {label}
        </AppText>
        <View style={styles.slider}>
          <FrameSlider
            label={`${label} of the slowed part`}
            frameIndex={frameIndex}
            frameCount={timestampsMs.length}
            valueText={valueText}
            onChange={onMove}
          />
        </View>
        <AppText variant="captionStrong" align="right" style={styles.text}>
          {valueText}
        </AppText>
      </View>
    );
  };

  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        Mark the part that plays slowly, or just the swing or pitch inside it. Only that is
        analysed.
      </AppText>
      {renderBound('Start', startIndex, moveStart)}
      {renderBound('End', endIndex, moveEnd)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { minWidth: 48, fontVariant: ['tabular-nums'] },
  slider: { flex: 1 },
});
