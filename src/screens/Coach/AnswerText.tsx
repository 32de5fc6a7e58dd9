import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { parseAnswer } from '../../coach/answerMarkup';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme/measures';
import { fonts } from '../../theme/typography';

export function AnswerText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.blocks}>
      {parseAnswer(text).map(({ marker, spans }, blockIndex) => (
        <View key={blockIndex} style={styles.block}>
          {marker !== null && (
            <AppText color="primary" style={[styles.bold, styles.marker]}>
              {marker}
            </AppText>
          )}
          <AppText selectable style={styles.blockText}>
            {spans.map((span, spanIndex) => (
              <Text key={spanIndex} style={span.isBold && styles.bold}>
                {span.text}
              </Text>
            ))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  block: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg },
  blockText: { flex: 1 },
  bold: { fontFamily: fonts.bold },
});
