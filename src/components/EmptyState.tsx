import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../theme/measures';
import { AppText } from './AppText';
import { NotebookArt } from './art/NotebookArt';
import { PhotoFrame } from './PhotoFrame';

type Props = PropsWithChildren<{
  caption: string;
  message: string;
  Art?: (props: { size: number }) => ReactElement;
}>;

const COMPACT_SCREEN_HEIGHT = 700;

/** An illustration, one sentence, and the next actions as children. */
export function EmptyState({ caption, message, Art = NotebookArt, children }: Props): ReactElement {
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const artSize = isCompact ? 88 : 176;
  return (
    <View style={[styles.container, { gap: isCompact ? spacing.lg : spacing.xl }]}>
      <PhotoFrame
        aspectRatio={isCompact ? 2 : 1.2}
        tilt="left"
        style={[styles.frame, { width: isCompact ? 220 : 290 }]}
        caption={
          <AppText variant={isCompact ? 'script' : 'scriptLarge'} align="center">
            {caption}
          </AppText>
        }
      >
        <Art size={artSize} />
      </PhotoFrame>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.sm },
  frame: { alignSelf: 'center', maxWidth: '100%' },
  actions: { gap: spacing.sm },
});
