import { toLocalDate, type CalendarDate } from '../../src/calendar/calendarDate';
import type { AppDependencies } from '../../src/dependencies';
import { savePreferences } from '../../src/storage/preferenceStorage';
import { createSqlRepositories } from '../../src/storage/sql/createSqlRepositories';
import type { BrowserFileSystem } from '../browserFileSystem';
import { createSampleAnalyses } from '../form/sampleAnalyses';
import { buildLargeNotebook } from './largeNotebook';
import { buildSampleCareer, SAMPLE_PROFILE_ID, type SampleData } from './sampleCareer';

async function buildCareerWithClips(
  today: CalendarDate,
  fileSystem: BrowserFileSystem,
): Promise<SampleData> {
  const { formAnalyses, tracks } = await createSampleAnalyses(SAMPLE_PROFILE_ID, today, fileSystem);
  return { notebook: { ...buildSampleCareer(today), formAnalyses }, tracks };
}

/**
 * Replaces the preview's records with the sample career, or with a large notebook of `scale`.
 * The running app sees them after a reload.
 */
export async function loadSampleData(
  { clock, keyValueStore, openDatabase }: AppDependencies,
  fileSystem: BrowserFileSystem,
  scale?: number,
): Promise<void> {
  const today = toLocalDate(clock.now());
  const { notebook, tracks } = await (scale
    ? buildLargeNotebook(scale, today, fileSystem)
    : buildCareerWithClips(today, fileSystem));
  await createSqlRepositories(openDatabase).notebook.replaceAll(notebook, tracks, {});
  await savePreferences(keyValueStore, {
    activeProfileId: SAMPLE_PROFILE_ID,
    onboardingDone: true,
  });
}
