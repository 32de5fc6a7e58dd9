import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { centerCrop, CROP_CORNERS, moveCrop, moveCropCorner } from '../../analysis/cropEditing';
import { getDistance, type Point } from '../../analysis/geometry';
import { projectCrop, projectPoint, type Rectangle } from '../../analysis/playerLayout';
import { mediaColors } from '../../components/form/mediaColors';
import type { CropRectangle } from '../../platform/VideoDecoder';
import { sizes } from '../../theme/measures';

type Props = {
  crop: CropRectangle;
  /** Where the video frame lies in the parent, which the editor fills. */
  frameBounds: Rectangle;
  onChange(crop: CropRectangle): void;
};

type DragStart = { crop: CropRectangle; point: Point; corner: Point | undefined };

const ADJUSTMENT_STEP_FRACTION = 0.05;
const BOTTOM_RIGHT = { x: 1, y: 1 };

const SCREEN_READER_ACTIONS: Record<string, (crop: CropRectangle) => CropRectangle> = {
  'Move left': crop => moveCrop(crop, { x: -ADJUSTMENT_STEP_FRACTION, y: 0 }),
  'Move right': crop => moveCrop(crop, { x: ADJUSTMENT_STEP_FRACTION, y: 0 }),
  'Move up': crop => moveCrop(crop, { x: 0, y: -ADJUSTMENT_STEP_FRACTION }),
  'Move down': crop => moveCrop(crop, { x: 0, y: ADJUSTMENT_STEP_FRACTION }),
  'Make smaller': crop =>
    moveCropCorner(crop, BOTTOM_RIGHT, {
      x: -ADJUSTMENT_STEP_FRACTION,
      y: -ADJUSTMENT_STEP_FRACTION,
    }),
  'Make larger': crop =>
    moveCropCorner(crop, BOTTOM_RIGHT, {
      x: ADJUSTMENT_STEP_FRACTION,
      y: ADJUSTMENT_STEP_FRACTION,
    }),
};

const toPercent = (fraction: number): string => `${Math.round(fraction * 100)}%`;
const toRectanglePath = ({ x, y, width, height }: Rectangle): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

/** A box over the still. Dragging a corner resizes it, and a touch outside it brings it there. */
export function CropEditor({ crop, frameBounds, onChange }: Props): ReactElement {
  const dragStart = useRef<DragStart | null>(null);
  const box = projectCrop(crop, frameBounds);
  const normalizePoint = ({ x, y }: Point): Point => ({
    x: (x - frameBounds.x) / frameBounds.width,
    y: (y - frameBounds.y) / frameBounds.height,
  });

  function beginDrag(touch: Point): void {
    const point = normalizePoint(touch);
    const corner = CROP_CORNERS.find(
      candidate => getDistance(projectPoint(candidate, box), touch) <= sizes.touchTarget / 2,
    );
    const isInside =
      touch.x >= box.x &&
      touch.x <= box.x + box.width &&
      touch.y >= box.y &&
      touch.y <= box.y + box.height;
    dragStart.current = {
      crop: corner || isInside ? crop : centerCrop(crop, point),
      point,
      corner,
    };
    onChange(dragStart.current.crop);
  }

  function continueDrag(touch: Point): void {
    const start = dragStart.current;
    if (!start) return;
    const { x, y } = normalizePoint(touch);
    const offset = { x: x - start.point.x, y: y - start.point.y };
    onChange(
      start.corner
        ? moveCropCorner(start.crop, start.corner, offset)
        : moveCrop(start.crop, offset),
    );
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    onChange(SCREEN_READER_ACTIONS[nativeEvent.actionName]?.(crop) ?? crop);
  }

  // Activating at once keeps the sheet's scroll view from taking a vertical drag.
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(beginDrag).onUpdate(continueDrag);
  const position = `${toPercent(crop.x)} to ${toPercent(crop.x + crop.width)} across, ${toPercent(crop.y)} to ${toPercent(crop.y + crop.height)} down`;

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={`Box around the player: ${position}`}
        accessibilityActions={Object.keys(SCREEN_READER_ACTIONS).map(name => ({
          name,
          label: name,
        }))}
        onAccessibilityAction={handleAction}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" style={styles.drawing}>
          <Path
            d={toRectanglePath(frameBounds) + toRectanglePath(box)}
            fill={mediaColors.dimming}
            fillRule="evenodd"
          />
          <Path d={toRectanglePath(box)} fill="none" stroke={mediaColors.bone} strokeWidth={2} />
          {CROP_CORNERS.map(corner => projectPoint(corner, box)).map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={8}
              fill={mediaColors.joint}
              stroke={mediaColors.outline}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
