import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { hideToast } from '../toast';
import { TouchGuard } from '../TouchGuard';
import { OpenSheetContext, SheetEntryContext } from './sheetContexts';

type Entry = { id: number; element: ReactElement; isClosing: boolean };

type LayerProps = {
  entry: Entry;
  isActive: boolean;
  setEntries: Dispatch<SetStateAction<Entry[]>>;
};

const findTopEntry = (entries: Entry[]): Entry | undefined =>
  entries.filter(entry => !entry.isClosing).at(-1);

function SheetLayer({ entry, isActive, setEntries }: LayerProps): ReactElement {
  const { id, element, isClosing } = entry;
  const close = useCallback(() => {
    Keyboard.dismiss();
    setEntries(entries =>
      entries.map(other => (other.id === id ? { ...other, isClosing: true } : other)),
    );
  }, [id, setEntries]);
  const remove = useCallback(
    () => setEntries(entries => entries.filter(other => other.id !== id)),
    [id, setEntries],
  );
  const context = useMemo(
    () => ({ isActive, isClosing, close, remove }),
    [isActive, isClosing, close, remove],
  );
  return (
    <View aria-hidden={!isActive} collapsable={false} style={StyleSheet.absoluteFill}>
      <SheetEntryContext value={context}>{element}</SheetEntryContext>
      <TouchGuard />
    </View>
  );
}

/**
 * Renders the stack of open sheets above its children, and hides what they cover from screen readers.
 * Sheets render here and not through the library's portal, which delays props by one render and so
 * moves the caret of a controlled input.
 */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [entries, setEntries] = useState<Entry[]>([]);
  const nextId = useRef(0);
  const topEntry = findTopEntry(entries);

  const openSheet = useCallback((element: ReactElement) => {
    const entry = { id: nextId.current++, element, isClosing: false };
    Keyboard.dismiss();
    hideToast();
    // A double tap must not stack two copies of one sheet.
    setEntries(current =>
      findTopEntry(current)?.element.type === element.type ? current : [...current, entry],
    );
  }, []);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(entry => (
        <SheetLayer
          key={entry.id}
          entry={entry}
          isActive={entry === topEntry}
          setEntries={setEntries}
        />
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
