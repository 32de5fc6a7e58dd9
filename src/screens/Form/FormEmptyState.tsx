import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CLIP_SECONDS } from '../../analysis/clipRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/icons/Icon';
import { spacing } from '../../theme/measures';
import { FilmingArt } from './FilmingArt';

const FILMING_TIPS = [
  'Stand side-on, whole body in view',
  'Keep the phone still, at about hip height',
  `One swing or pitch, up to ${MAX_CLIP_SECONDS} seconds`,
  'Use 60 fps or slow motion if you can',
];

export function FormEmptyState({ onAddClip }: { onAddClip(): void }): ReactElement {
  return (
    <EmptyState
      Art={FilmingArt}
      caption="Film from the side"
      message="See a swing or pitch frame by frame. The video never leaves your phone."
    >
      <Button label="Add your first clip" icon="plus" onPress={onAddClip} />
      <View style={styles.tips}>
        {FILMING_TIPS.map(tip => (
          <View key={tip} style={styles.tip}>
            <Icon name="check" size={18} color="primary" />
            <AppText variant="caption" style={styles.text}>
              {tip}
            </AppText>
          </View>
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tips: { alignSelf: 'center', maxWidth: '100%', gap: 6, paddingTop: spacing.sm },
  tip: { flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
