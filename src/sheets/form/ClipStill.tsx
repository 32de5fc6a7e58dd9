import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatSeconds } from '../../analysis/clipRules';
import { fitWholeFrame } from '../../analysis/playerLayout';
import { AppText } from '../../components/AppText';
import { MediaBadge } from '../../components/form/MediaBadge';
import { mediaColors } from '../../components/form/mediaColors';
import { useContentWidth } from '../../components/useContentWidth';
import type { CropRectangle, VideoInfo } from '../../platform/VideoDecoder';
import { radii } from '../../theme/measures';
import { CropEditor } from './CropEditor';
import { useFrameImages } from './useFrameImages';

type Props = {
  videoName: string;
  videoInfo: VideoInfo;
  timeMs: number;
  crop: CropRectangle | null;
  onCropChange(crop: CropRectangle): void;
};

const STILL_OPTIONS = { crop: null, maxDimension: 960 };
const MAX_HEIGHT_FRACTION = 0.36;

/** The whole frame at `timeMs`, under the crop box if there is a `crop`. */
export function ClipStill({
  videoName,
  videoInfo,
  timeMs,
  crop,
  onCropChange,
}: Props): ReactElement {
  const width = useContentWidth();
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const size = { width, height: Math.min(maxHeight, (width * videoInfo.height) / videoInfo.width) };
  const frameBounds = fitWholeFrame(videoInfo, size);
  const {
    images: [image],
    hasFailed,
  } = useFrameImages(videoName, [timeMs], STILL_OPTIONS);
  return (
    <View style={[styles.still, size]}>
      {image && (
        <Image
          aria-hidden
          source={{ uri: image.uri }}
          resizeMode="contain"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!image && !hasFailed && (
        <ActivityIndicator aria-label="Opening the clip" color={mediaColors.onScrim} />
      )}
      {!image && hasFailed && (
        <AppText variant="caption" style={styles.message}>
          No preview of this clip
        </AppText>
      )}
      {crop ? (
        <CropEditor crop={crop} frameBounds={frameBounds} onChange={onCropChange} />
      ) : (
        <MediaBadge label={formatSeconds(videoInfo.durationMs)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  still: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: mediaColors.backdrop,
  },
  message: { color: mediaColors.onScrim },
});
