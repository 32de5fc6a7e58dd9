import { showToast } from '../../components/toast';
import type { Highlight } from '../../stats/highlights';

/** Warnings are repeated here, since their notices can be scrolled out of view at the time of saving. */
export function showGameSavedToast(highlights: Highlight[], warnings: string[]): void {
  const highlightText = highlights.map(({ description }) => description);
  const detail =
    [...highlightText, ...warnings.map(warning => `Note: ${warning}`)].join('\n') || undefined;
  if (highlights.length === 0) {
    showToast(warnings.length > 0 ? 'info' : 'success', 'Game saved', detail);
    return;
  }
  const hasMilestone = highlights.some(({ kind }) => kind === 'milestone');
  showToast(
    'celebration',
    `Saved, with a ${hasMilestone ? 'milestone' : 'personal best'}!`,
    detail,
  );
}
