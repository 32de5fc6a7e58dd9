import type { FormAnalysis } from '../../analysis/types';

const MEDIA_FIELDS = ['videoUri', 'thumbnailUri', 'sequenceUri'] as const;

/**
 * Returns `importedAnalyses` with only those media names that are in `fileNames`. A stored analysis
 * with the same id keeps its files, which a backup made on another phone does not name. Each file
 * goes to one analysis only, since deleting an analysis deletes its files.
 */
export function linkMediaFiles(
  importedAnalyses: FormAnalysis[],
  storedAnalyses: FormAnalysis[],
  fileNames: string[],
): FormAnalysis[] {
  const unusedNames = new Set(fileNames);
  const takeName = (name: string | null | undefined): string | null =>
    name && unusedNames.delete(name) ? name : null;
  const storedById = new Map(storedAnalyses.map(analysis => [analysis.id, analysis]));

  // Stored links are resolved first, so that no other analysis can take a file from its owner.
  const links = importedAnalyses.map(imported => {
    const linked = { ...imported };
    for (const field of MEDIA_FIELDS)
      linked[field] = takeName(storedById.get(imported.id)?.[field]);
    return { imported, linked };
  });
  return links.map(({ imported, linked }) => {
    for (const field of MEDIA_FIELDS) linked[field] ??= takeName(imported[field]);
    return linked;
  });
}
