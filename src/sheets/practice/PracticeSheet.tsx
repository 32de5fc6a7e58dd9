import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLongDate } from '../../calendar/dateFormat';
import { findFutureDateError } from '../../calendar/dateRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/icons/Icon';
import { ListRow } from '../../components/ListRow';
import { RowText } from '../../components/RowText';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { useCloseSheet, useOpenSheet } from '../../components/sheet/sheetContexts';
import { showToast } from '../../components/toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDraft } from '../../components/useDraft';
import { createItem, repeatItems } from '../../practice/practiceDraft';
import { describeItems, formatMinutes } from '../../practice/practiceFormat';
import {
  findItemErrors,
  findPracticeErrors,
  MAX_ITEM_COUNT,
  sumItemMinutes,
} from '../../practice/practiceRules';
import type { PracticeItem, PracticeSession } from '../../practice/types';
import { useAppStore } from '../../store/useAppStore';
import { hasErrors } from '../../text/fieldErrors';
import { formatCount } from '../../text/textFormat';
import { spacing } from '../../theme/measures';
import { DateField } from '../DateField';
import { usePlayerSubtitle } from '../../store/usePlayerSubtitle';
import { ItemEditor } from './ItemEditor';
import { ItemSummary } from './ItemSummary';

const INITIAL_ITEMS = [createItem([])];

/** Edits `session`, or logs a new one when it is omitted. One item at a time is open for editing. */
export function PracticeSheet({ session }: { session?: PracticeSession }): ReactElement {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const subtitle = usePlayerSubtitle();
  const today = useAppStore(state => state.today);
  const lastSession = useAppStore(state => state.practiceSessions[0]);
  const savePracticeSession = useAppStore(state => state.savePracticeSession);
  const deletePracticeSession = useAppStore(state => state.deletePracticeSession);
  const { draft, updateDraft, hasEdits } = useDraft(() => ({
    date: session?.date ?? today,
    items: session?.items ?? INITIAL_ITEMS,
  }));
  const { date, items } = draft;
  const [editedIndex, setEditedIndex] = useState(items.length === 1 ? 0 : null);
  const [submitCount, setSubmitCount] = useState(0);
  const { run, isRunning, errorMessage } = useAsyncAction();
  const errors = {
    ...findPracticeErrors(draft),
    ...findFutureDateError(date, today, session?.date),
  };
  const areErrorsShown = submitCount > 0 && hasErrors(errors);

  function setItems(newItems: PracticeItem[], newEditedIndex: number | null): void {
    updateDraft({ items: newItems });
    setEditedIndex(newEditedIndex);
  }

  function replaceItem(index: number, item: PracticeItem): void {
    setItems(
      items.map((other, otherIndex) => (otherIndex === index ? item : other)),
      index,
    );
  }

  function removeItem(index: number): void {
    setItems(
      items.filter((_, otherIndex) => otherIndex !== index),
      null,
    );
  }

  async function saveSession(): Promise<void> {
    if (hasErrors(errors)) {
      const invalidIndex = items.findIndex(item => hasErrors(findItemErrors(item)));
      if (invalidIndex !== -1) setEditedIndex(invalidIndex);
      return setSubmitCount(submitCount + 1);
    }
    const trimmedItems = items.map(item => ({ ...item, note: item.note.trim() }));
    await savePracticeSession({ date, items: trimmedItems }, session);
    showToast('success', 'Practice saved');
    closeSheet();
  }

  function confirmDeletion(storedSession: PracticeSession): void {
    openSheet(
      <ConfirmSheet
        title="Delete this session?"
        message={`This removes ${formatCount(storedSession.totalMinutes, 'minute')} on ${formatLongDate(storedSession.date)}. It can’t be undone.`}
        confirmLabel="Delete"
        onConfirm={async () => {
          await deletePracticeSession(storedSession);
          showToast('success', 'Session deleted');
          closeSheet();
        }}
      />,
    );
  }

  return (
    <Sheet
      title={session ? 'Edit practice' : 'Log practice'}
      subtitle={subtitle}
      scrollResetKey={submitCount}
      size="full"
      isLocked={isRunning}
      hasUnsavedEdits={hasEdits}
      errorMessage={areErrorsShown ? 'Check the marked field, then save again.' : errorMessage}
      footer={
        <View style={styles.footer}>
          <View
            accessible
            role="group"
            aria-label={`Total: ${formatCount(sumItemMinutes(items), 'minute')}`}
          >
            <AppText variant="stat">{formatMinutes(sumItemMinutes(items))}</AppText>
            <AppText variant="label" color="textSecondary">
              {formatCount(items.length, 'drill')}
            </AppText>
          </View>
          <Button
            label="Save practice"
            isBusy={isRunning}
            onPress={() => run(saveSession)}
            style={styles.saveButton}
          />
        </View>
      }
    >
      {lastSession && items === INITIAL_ITEMS && (
        <ListRow
          isFirst
          isLast
          accessibilityLabel="Repeat last session"
          onPress={() => setItems(repeatItems(lastSession), null)}
        >
          <Icon name="repeat" color="primary" />
          <RowText
            title="Repeat last session"
            color="primary"
            caption={describeItems(lastSession.items)}
          />
        </ListRow>
      )}
      <DateField
        label="Date"
        value={date}
        error={errors.date}
        onChange={newDate => updateDraft({ date: newDate })}
      />
      {items.map((item, index) =>
        index === editedIndex ? (
          <ItemEditor
            key={index}
            label={items.length > 1 ? `Drill ${index + 1}` : 'Drill'}
            item={item}
            errors={submitCount > 0 ? findItemErrors(item) : {}}
            onChange={changedItem => replaceItem(index, changedItem)}
            onRemove={items.length > 1 ? () => removeItem(index) : null}
          />
        ) : (
          <ItemSummary key={index} item={item} onPress={() => setEditedIndex(index)} />
        ),
      )}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label="Add a drill"
          onPress={() => setItems([...items, createItem(items)], items.length)}
        />
      )}
      {session && (
        <Button
          variant="dangerText"
          icon="trash"
          label="Delete session"
          onPress={() => confirmDeletion(session)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  saveButton: { flex: 1 },
});
