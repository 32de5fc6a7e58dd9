import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { FormAnalysis } from '../../analysis/types';
import { AppText } from '../../components/AppText';
import { Thumbnail } from '../../components/form/Thumbnail';
import { PhotoFrame } from '../../components/PhotoFrame';
import { spacing } from '../../theme/measures';

const WIDTH_PER_SCREEN_HEIGHT = 0.32;

/** Takes the place of the player when there is nothing to play. */
export function ClipPhoto({
  analysis,
  caption,
}: {
  analysis: FormAnalysis;
  caption: string;
}): ReactElement {
  const width = useSafeAreaFrame().height * WIDTH_PER_SCREEN_HEIGHT;
  return (
    <PhotoFrame
      aspectRatio={1}
      tilt="left"
      style={[styles.frame, { width }]}
      caption={
        <AppText variant="script" role="heading" align="center">
          {caption}
        </AppText>
      }
    >
      <Thumbnail analysis={analysis} />
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', maxWidth: '100%', marginVertical: spacing.sm },
});
