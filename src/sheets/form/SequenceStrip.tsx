import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { Rectangle } from '../../analysis/playerLayout';
import { mediaColors } from '../../components/form/mediaColors';
import { useContentWidth } from '../../components/useContentWidth';
import { spacing } from '../../theme/measures';
import { CELL_SIZE, SequenceCell, type SequenceFrame } from './SequenceCell';

type Props = {
  svgRef: Ref<Svg>;
  frames: SequenceFrame[];
  frameBounds: Rectangle;
  hasVideo: boolean;
  /** The index into `frames` that is scrolled into view. */
  selectedIndex: number;
  onImageLoad(uri: string): void;
};

const BORDER_WIDTH = 2;
const CELL_STRIDE = CELL_SIZE.width + BORDER_WIDTH;
const HEIGHT = CELL_SIZE.height + 2 * BORDER_WIDTH;

/**
 * The view that is exported. It is laid out at its full size and scrolls, because iOS draws an export
 * at the size of the view whatever size is requested.
 */
export function SequenceStrip(props: Props): ReactElement {
  const { svgRef, frames, frameBounds, hasVideo, selectedIndex, onImageLoad } = props;
  const scrollRef = useRef<ScrollView>(null);
  const contentWidth = useContentWidth();
  const width = frames.length * CELL_STRIDE + BORDER_WIDTH;

  useEffect(() => {
    const x = (selectedIndex + 0.5) * CELL_STRIDE - contentWidth / 2;
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }, [selectedIndex, contentWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View accessible role="img" aria-label={`Sequence photo of ${frames.length} frames`}>
        <Svg ref={svgRef} width={width} height={HEIGHT}>
          <Defs>
            <ClipPath id="sequenceCell">
              <Rect {...CELL_SIZE} />
            </ClipPath>
          </Defs>
          <Rect width={width} height={HEIGHT} fill={mediaColors.paper} />
          {frames.map((frame, index) => (
            <G
              key={index}
              transform={`translate(${BORDER_WIDTH + index * CELL_STRIDE} ${BORDER_WIDTH})`}
            >
              <G clipPath="url(#sequenceCell)">
                <SequenceCell
                  {...frame}
                  frameBounds={frameBounds}
                  hasVideo={hasVideo}
                  onLoad={onImageLoad}
                />
              </G>
            </G>
          ))}
        </Svg>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
});
