import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Rectangle } from '../../analysis/playerLayout';
import { AppText } from '../../components/AppText';
import { mediaColors } from '../../components/form/mediaColors';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../theme/measures';
import { createThemedStyles } from '../../theme/useTheme';
import { CELL_SIZE, SequenceCell, type SequenceFrame } from './SequenceCell';

type Props = {
  frames: SequenceFrame[];
  frameBounds: Rectangle;
  hasVideo: boolean;
  selectedIndex: number;
  onSelect(index: number): void;
};

/** All the frames in one row, to choose the one to adjust. */
export function SequenceFramePicker(props: Props): ReactElement {
  const { frames, frameBounds, hasVideo, selectedIndex, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Picture to adjust" style={styles.row}>
      {frames.map((frame, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-label={`Picture ${index + 1}`}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.option, index === selectedIndex && styles.selected]}
        >
          <View aria-hidden style={styles.picture}>
            {frame.uri && (
              <Image
                source={{ uri: frame.uri }}
                resizeMode="contain"
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
              />
            )}
            {!hasVideo && (
              <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${CELL_SIZE.width} ${CELL_SIZE.height}`}
              >
                <SequenceCell {...frame} frameBounds={frameBounds} hasVideo={false} />
              </Svg>
            )}
          </View>
          <AppText
            variant="label"
            align="center"
            color={index === selectedIndex ? 'onPrimary' : 'textSecondary'}
          >
            {index + 1}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row' },
  option: { flex: 1, gap: 2, padding: 3, borderRadius: radii.paper + 3 },
  selected: { backgroundColor: colors.primary },
  picture: {
    width: '100%',
    aspectRatio: CELL_SIZE.width / CELL_SIZE.height,
    overflow: 'hidden',
    borderRadius: radii.paper,
    backgroundColor: mediaColors.backdrop,
  },
}));
