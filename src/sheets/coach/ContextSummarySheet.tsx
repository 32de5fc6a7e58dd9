import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseSummary } from '../../coach/summaryText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Sheet } from '../../components/sheet/Sheet';
import { spacing } from '../../theme/measures';

/** Shows the label of a "label: values" line above its values. */
function SummaryLine({ line }: { line: string }): ReactElement {
  const [, label, values = line] = /^(.+?): (.+)$/.exec(line) ?? [];
  return (
    <View>
      {label && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      <AppText>{values}</AppText>
    </View>
  );
}

export function ContextSummarySheet({ summary }: { summary: string }): ReactElement {
  return (
    <Sheet title="What the coach saw">
      <AppText variant="caption" color="textSecondary">
        The app worked this out from your notebook and gave it to the coach with your question.
      </AppText>
      <Card style={styles.card}>
        {parseSummary(summary).map(({ title, lines }, sectionIndex) => (
          <Fragment key={sectionIndex}>
            {sectionIndex > 0 && <Divider />}
            <View style={styles.section}>
              {title !== '' && (
                <AppText variant="bodyStrong" color="primary" role="heading">
                  {title}
                </AppText>
              )}
              {lines.map((line, lineIndex) => (
                <SummaryLine key={lineIndex} line={line} />
              ))}
            </View>
          </Fragment>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  section: { gap: spacing.sm },
});
