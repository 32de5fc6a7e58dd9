import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';

type Props = { title: string; caption?: string; color?: ColorName };

/** The title and caption that fill the middle of a row. */
export function RowText({ title, caption, color }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong" color={color} numberOfLines={2}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
