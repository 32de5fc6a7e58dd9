import { createContext, useContext, type ReactElement } from 'react';

type SheetEntry = {
  /** False while another sheet covers this one, and while it closes. */
  isActive: boolean;
  isClosing: boolean;
  /** Starts the closing animation. */
  close(): void;
  /** Unmounts the sheet. */
  remove(): void;
};

type OpenSheet = (sheet: ReactElement) => void;

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const SheetEntryContext = createContext<SheetEntry | null>(null);

/**
 * Returns the function that shows a sheet above any open ones: `openSheet(<GameSheet />)`.
 * The element's props are fixed when it opens, so a sheet reads live data from the store.
 */
export function useOpenSheet(): OpenSheet {
  const openSheet = useContext(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet was called outside SheetProvider.');
  return openSheet;
}

export function useSheetEntry(): SheetEntry {
  const entry = useContext(SheetEntryContext);
  if (!entry) throw new Error('useSheetEntry was called outside a sheet opened by openSheet.');
  return entry;
}

/** Returns the function that closes the calling sheet without asking about unsaved edits. */
export function useCloseSheet(): () => void {
  return useSheetEntry().close;
}
