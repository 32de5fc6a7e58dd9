import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../calendar/calendarDate';
import { formatRelativeDate } from '../../calendar/dateFormat';
import type { CoachMessage } from '../../coach/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/icons/Icon';
import { useOpenSheet } from '../../components/sheet/sheetContexts';
import { Touchable } from '../../components/Touchable';
import { ContextSummarySheet } from '../../sheets/coach/ContextSummarySheet';
import { useAppStore } from '../../store/useAppStore';
import { sizes, spacing } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';
import { AnswerText } from './AnswerText';

function AnswerCard({ date, children }: PropsWithChildren<{ date?: string }>): ReactElement {
  return (
    <View style={styles.row}>
      <Card hasTape>
        <View style={styles.header}>
          <AppText variant="script" color="primary" role="heading" style={styles.fill}>
            Coach’s notes
          </AppText>
          <AppText variant="label" color="textSecondary">
            {date}
          </AppText>
        </View>
        {children}
      </Card>
    </View>
  );
}

export function StoredAnswer({ message }: { message: CoachMessage }): ReactElement {
  const openSheet = useOpenSheet();
  const today = useAppStore(state => state.today);
  const { text, contextSummary, createdAt } = message;
  return (
    <AnswerCard date={formatRelativeDate(toLocalDate(new Date(createdAt)), today)}>
      <AnswerText text={text} />
      {contextSummary !== null && (
        <View style={styles.footer}>
          <Divider />
          <Touchable
            style={styles.link}
            onPress={() => openSheet(<ContextSummarySheet summary={contextSummary} />)}
          >
            <AppText variant="captionStrong" color="primary">
              What the coach saw
            </AppText>
            <Icon name="chevronRight" size={18} color="primary" />
          </Touchable>
        </View>
      )}
    </AnswerCard>
  );
}

/** The only component that renders again on each token. */
export function PendingAnswer(): ReactElement {
  const { colors } = useTheme();
  const text = useAppStore(state => state.pendingAnswerText);
  const status = useAppStore(({ pendingAnswer, engineStatus }) => {
    if (pendingAnswer?.isStopping) return 'Stopping…';
    return engineStatus === 'loaded' ? 'Reading your notebook…' : 'Warming up…';
  });
  return (
    <AnswerCard>
      {text === '' ? (
        <View role="status" style={styles.status}>
          <ActivityIndicator color={colors.primary} aria-hidden />
          <AppText color="textSecondary" style={styles.fill}>
            {status}
          </AppText>
        </View>
      ) : (
        <AnswerText text={text} />
      )}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingRight: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  footer: { marginTop: spacing.xs, marginBottom: -spacing.md },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
