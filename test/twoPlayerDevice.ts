import { buildTrack, buildTrackedAnalysis } from './backupFiles';
import { buildGame, buildMessage, buildPastSeason, buildProfile, buildSession } from './builders';
import { writeMediaFile } from './formBuilders';
import { createDevice } from './testDevice';

export const RILEY = buildProfile({ id: 'riley', name: 'Riley' });
const SAM = buildProfile({ id: 'sam', name: 'Sam', createdAt: '2026-02-01T00:00:00.000Z' });

const buildForEach = build => [RILEY, SAM].map(({ id }) => build(id));

const RECORDS = {
  games: buildForEach(profileId => buildGame({ profileId })),
  pastSeasons: buildForEach(profileId => buildPastSeason({ profileId })),
  practiceSessions: buildForEach(profileId => buildSession({ profileId })),
  coachMessages: buildForEach(profileId => buildMessage({ profileId })),
  formAnalyses: buildForEach(profileId =>
    buildTrackedAnalysis({
      id: `${profileId}-clip`,
      profileId,
      videoUri: `${profileId}.mp4`,
      thumbnailUri: `${profileId}.jpg`,
      sequenceUri: `${profileId}.png`,
    }),
  ),
};

/** Riley (active) and Sam, each with one record of every kind and three media files. */
export async function createTwoPlayerDevice(options = {}) {
  const tracks = new Map(RECORDS.formAnalyses.map(({ id }) => [id, buildTrack()]));
  const device = await createDevice({ profiles: [RILEY, SAM], tracks, ...RECORDS, ...options });
  for (const { videoUri, thumbnailUri, sequenceUri } of RECORDS.formAnalyses) {
    for (const name of [videoUri, thumbnailUri, sequenceUri]) writeMediaFile(device, name);
  }
  return device;
}
