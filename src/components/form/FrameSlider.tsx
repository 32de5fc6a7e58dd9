import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../analysis/geometry';
import { radii, sizes } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';

type Props = {
  label: string;
  frameIndex: number;
  frameCount: number;
  /** Read by screen readers. */
  valueText: string;
  onChange(frameIndex: number): void;
  /** Draws above the track, which is `trackWidth` wide. */
  renderGraph?(trackWidth: number): ReactElement;
};

const THUMB_SIZE = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Selects a frame by tap or drag. A screen reader adjusts it one frame at a time. */
export function FrameSlider(props: Props): ReactElement {
  const { label, frameIndex, frameCount, valueText, onChange, renderGraph } = props;
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const lastIndex = frameCount - 1;
  const offset = (trackWidth * frameIndex) / Math.max(1, lastIndex);

  const selectFrame = (index: number): void => onChange(clamp(index, 0, lastIndex));
  const handleTouch = ({ x }: { x: number }): void =>
    selectFrame(Math.round(((x - THUMB_SIZE / 2) / Math.max(1, trackWidth)) * lastIndex));
  const handleAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    selectFrame(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  // Activating at once keeps the enclosing scroll view and the back swipe from taking the drag.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS has no accessibility trait for role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={frameCount}
        aria-valuenow={frameIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        onLayout={event => setTrackWidth(Math.max(0, event.nativeEvent.layout.width - THUMB_SIZE))}
        style={[styles.slider, renderGraph && styles.thumbClearance]}
      >
        {renderGraph?.(trackWidth)}
        <View style={styles.track}>
          <View style={[styles.fill, { width: offset }]} />
          <View style={[styles.thumb, { left: offset - THUMB_SIZE / 2 }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  slider: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  thumbClearance: { paddingBottom: THUMB_SIZE / 2 },
  track: {
    height: 4,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  fill: { height: 4, borderRadius: radii.round, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
