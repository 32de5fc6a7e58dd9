import { useCallback, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { FormAnalysis } from '../../analysis/types';
import { useAppStore } from '../../store/useAppStore';
import { mediaColors } from './mediaColors';
import { PlayerArt } from './PlayerArt';
import { Skeleton } from './Skeleton';
import { useAsyncValue } from '../useAsyncValue';

/** Fills its parent with the clip's picture, or with a drawing when that is missing. */
export function Thumbnail({ analysis }: { analysis: FormAnalysis }): ReactElement {
  const { thumbnailUri, kind, status } = analysis;
  const loadThumbnail = useAppStore(state => state.loadThumbnail);
  const state = useAsyncValue(
    useCallback(() => loadThumbnail(thumbnailUri), [loadThumbnail, thumbnailUri]),
  );
  const thumbnail = state.status === 'loaded' ? state.value : null;
  const overlay = status === 'done' ? thumbnail?.overlay : null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {!thumbnail && state.status !== 'loading' && <PlayerArt kind={kind} />}
      {thumbnail && (
        <Image testID="thumbnail" source={{ uri: thumbnail.uri }} style={StyleSheet.absoluteFill} />
      )}
      {overlay && (
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${overlay.imageSize.width} ${overlay.imageSize.height}`}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Skeleton landmarks={overlay.landmarks} frameBounds={overlay.frameBounds} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: mediaColors.sky },
});
