import { toLocalDate } from '../../src/calendar/calendarDate';
import type { AppDependencies } from '../../src/dependencies';
import { savePreferences } from '../../src/storage/preferenceStorage';
import { createSqlRepositories } from '../../src/storage/sql/createSqlRepositories';
import type { BrowserFileSystem } from '../browserFileSystem';
import { createSampleAnalyses } from '../form/sampleAnalyses';
import { buildSampleCareer, SAMPLE_PROFILE_ID } from './sampleCareer';

/** Replaces the preview's records. The running app sees them after a reload. */
export async function loadSampleCareer(
  { clock, keyValueStore, openDatabase }: AppDependencies,
  fileSystem: BrowserFileSystem,
): Promise<void> {
  const today = toLocalDate(clock.now());
  const { formAnalyses, tracks } = await createSampleAnalyses(SAMPLE_PROFILE_ID, today, fileSystem);
  const notebook = { ...buildSampleCareer(today), formAnalyses };
  await createSqlRepositories(openDatabase).notebook.replaceAll(notebook, tracks, {});
  await savePreferences(keyValueStore, {
    activeProfileId: SAMPLE_PROFILE_ID,
    onboardingDone: true,
  });
}
