import type { FormAnalysis, PoseTrack } from '../../src/analysis/types';
import { addDays, type CalendarDate } from '../../src/calendar/calendarDate';
import { getMediaPath, getOverlayFileName } from '../../src/storage/mediaDirectory';
import type { BrowserFileSystem } from '../browserFileSystem';
import { createSampleAnalyses } from '../form/sampleAnalyses';
import { createRandom } from './random';
import { buildSampleCareer, SAMPLE_PROFILE_ID, type SampleData } from './sampleCareer';
import { generateGame, generateSession, type RecordKey } from './sampleRecords';

const BASE_COUNTS = { games: 300, sessions: 1000, analyses: 30 };
/** The usual notebook spans this many days, and the span grows with the square root of the scale. */
const BASE_DAY_COUNT = 3650;

async function copyMedia(
  fileSystem: BrowserFileSystem,
  source: FormAnalysis,
  id: string,
): Promise<Pick<FormAnalysis, 'videoUri' | 'thumbnailUri'>> {
  const videoUri = `${id}.mp4`;
  const thumbnailUri = `${id}.jpg`;
  const copyFile = (sourceName: string, name: string): Promise<void> =>
    fileSystem.writeBlob(
      getMediaPath(fileSystem, name),
      fileSystem.readBlob(getMediaPath(fileSystem, sourceName)),
    );
  await copyFile(String(source.videoUri), videoUri);
  await copyFile(String(source.thumbnailUri), thumbnailUri);
  await copyFile(getOverlayFileName(String(source.thumbnailUri)), getOverlayFileName(thumbnailUri));
  return { videoUri, thumbnailUri };
}

/** One player with `scale` times the records of a usual notebook, spread evenly up to `today`. */
export async function buildLargeNotebook(
  scale: number,
  today: CalendarDate,
  fileSystem: BrowserFileSystem,
): Promise<SampleData> {
  const random = createRandom(scale);
  const dayCount = BASE_DAY_COUNT * Math.sqrt(scale);
  const buildKeys = (kind: keyof typeof BASE_COUNTS): RecordKey[] =>
    Array.from({ length: BASE_COUNTS[kind] * scale }, (_, index) => ({
      id: `${kind}-${index}`,
      profileId: SAMPLE_PROFILE_ID,
      date: addDays(today, -Math.floor((index * dayCount) / (BASE_COUNTS[kind] * scale))),
    }));

  const samples = await createSampleAnalyses(SAMPLE_PROFILE_ID, today, fileSystem);
  const formAnalyses: FormAnalysis[] = [];
  const tracks = new Map<string, PoseTrack>();
  for (const { id, date } of buildKeys('analyses')) {
    const source = random.pickOne(samples.formAnalyses);
    const media = await copyMedia(fileSystem, source, id);
    formAnalyses.push({ ...source, ...media, id, createdAt: `${date}T12:00:00.000Z` });
    tracks.set(id, samples.tracks.get(source.id) as PoseTrack);
  }

  return {
    tracks,
    notebook: {
      profiles: buildSampleCareer(today).profiles.slice(0, 1),
      games: buildKeys('games').map((key, index) => generateGame(random, key, index % 3 === 0)),
      pastSeasons: [],
      practiceSessions: buildKeys('sessions').map(key => generateSession(random, key)),
      formAnalyses,
      coachMessages: [],
    },
  };
}
