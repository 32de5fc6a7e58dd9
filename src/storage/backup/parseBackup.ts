import type { PoseTrack } from '../../analysis/types';
import { isCalendarDate } from '../../calendar/calendarDate';
import { formatShortDate } from '../../calendar/dateFormat';
import type { Profile, ProfileRecord } from '../../profiles/types';
import { DEFAULT_SETTINGS, THEME_PREFERENCES, UNIT_SYSTEMS } from '../../settings/types';
import { formatInteger } from '../../text/textFormat';
import type { RecordIdentity } from '../recordIdentity';
import type { Notebook } from '../sql/notebookRepository';
import { readAnalysis } from './analysisReader';
import {
  FORMAT_NAME,
  BackupError,
  SCHEMA_VERSION,
  type Backup,
  type BackupSettings,
} from './backupFormat';
import { FieldReader, isJsonObject } from './FieldReader';
import {
  readCoachMessage,
  readGame,
  readPastSeason,
  readPracticeSession,
  readProfile,
} from './recordReaders';
import { readPoseTrack } from './trackReader';

const MAX_ID_LENGTH = 200;
const MAX_DETAIL_LENGTH = 40;

const RECORD_NOUNS: Record<keyof Notebook, string> = {
  profiles: 'Player',
  games: 'Game',
  pastSeasons: 'Past season',
  practiceSessions: 'Practice session',
  formAnalyses: 'Clip',
  coachMessages: 'Coach message',
};

/** "Game 12 (26 Sep 2026, Harbor Owls)". `record` is not validated yet. */
function describeRecord(noun: string, record: Record<string, unknown>, index: number): string {
  const details = [record.date, record.year, record.name, record.opponent]
    .filter(value => typeof value === 'number' || (typeof value === 'string' && value !== ''))
    .map(value => String(value).slice(0, MAX_DETAIL_LENGTH))
    .map(text => (isCalendarDate(text) ? formatShortDate(text) : text));
  const label = `${noun} ${formatInteger(index + 1)}`;
  return details.length > 0 ? `${label} (${details.join(', ')})` : label;
}

/** A record without `createdAt` gets one just after its predecessor's, so that file order holds. */
function readCollection<T>(
  file: FieldReader,
  key: keyof Notebook,
  readRecord: (fields: FieldReader, identity: RecordIdentity) => T,
): T[] {
  const ids = new Set<string>();
  let createdAt = new Date(0).toISOString();
  return file
    .readObjects(key, (record, index) => describeRecord(RECORD_NOUNS[key], record, index))
    .map(fields => {
      const id = fields.readText('id');
      if (id === '' || id.length > MAX_ID_LENGTH) {
        fields.refuseField('id', `It must have 1 to ${MAX_ID_LENGTH} characters.`);
      }
      if (ids.has(id)) fields.refuseField('id', 'An earlier record has the same ID.');
      ids.add(id);
      const isCreatedAtShown = key === 'formAnalyses' || key === 'coachMessages';
      createdAt =
        isCreatedAtShown || fields.hasValue('createdAt')
          ? fields.readInstant('createdAt')
          : new Date(Date.parse(createdAt) + 1).toISOString();
      return readRecord(fields, { id, createdAt });
    });
}

function readNotebook(file: FieldReader): Pick<Backup, 'notebook' | 'tracksByAnalysisId'> {
  const profiles = readCollection(file, 'profiles', (fields, identity) => ({
    ...identity,
    ...readProfile(fields),
  }));
  const profilesById = new Map(profiles.map(profile => [profile.id, profile]));
  const tracksByAnalysisId = new Map<string, PoseTrack>();

  function readProfileRecords<T>(
    key: keyof Notebook,
    readInput: (fields: FieldReader, profile: Profile, id: string) => T,
  ): (ProfileRecord & T)[] {
    return readCollection(file, key, (fields, identity) => {
      const profile =
        profilesById.get(fields.readText('profileId')) ??
        fields.refuseField('profileId', 'It belongs to a player who isn’t in this file.');
      return { ...identity, profileId: profile.id, ...readInput(fields, profile, identity.id) };
    });
  }

  const notebook = {
    profiles,
    games: readProfileRecords('games', readGame),
    pastSeasons: file.hasValue('pastSeasons')
      ? readProfileRecords('pastSeasons', readPastSeason)
      : [],
    practiceSessions: readProfileRecords('practiceSessions', readPracticeSession),
    formAnalyses: readProfileRecords('formAnalyses', (fields, profile, id) => {
      const track = readPoseTrack(fields);
      if (track) tracksByAnalysisId.set(id, track);
      return readAnalysis(fields, profile, track);
    }),
    coachMessages: readProfileRecords('coachMessages', readCoachMessage),
  };
  return { notebook, tracksByAnalysisId };
}

function readSettings(fields: FieldReader, profiles: Profile[]): BackupSettings {
  const [firstProfile] = profiles;
  if (!firstProfile) {
    throw new BackupError({
      message: 'This backup has no players, so there’s nothing to restore.',
    });
  }
  const activeProfileId = fields.hasValue('activeProfileId')
    ? fields.readText('activeProfileId')
    : firstProfile.id;
  if (!profiles.some(profile => profile.id === activeProfileId)) {
    fields.refuseField('activeProfileId', 'It names a player who isn’t in this file.');
  }
  return {
    theme: fields.readChoice('theme', THEME_PREFERENCES),
    activeProfileId,
    units: fields.readChoice('units', UNIT_SYSTEMS, DEFAULT_SETTINGS.units),
  };
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte order mark, which JSON.parse rejects.
    return JSON.parse(text.trimStart());
  } catch {
    throw new BackupError({
      message:
        'This file is incomplete, damaged or not a backup. Choose a .json file exported from Inningbook, in UTF-8.',
    });
  }
}

/** Validates the whole text of an export file. Throws a `BackupError` for its first invalid field. */
export function parseBackup(text: string): Backup {
  const root = parseJson(text);
  if (!isJsonObject(root) || root.format !== FORMAT_NAME) {
    throw new BackupError({
      message: 'This file isn’t an Inningbook backup. Choose a file made with Export data.',
    });
  }
  const file = new FieldReader(root, () => 'The backup');
  if (file.readNumber('schemaVersion') > SCHEMA_VERSION) {
    throw new BackupError({
      message: 'A newer Inningbook made this backup. Update the app, then import it again.',
    });
  }
  file.readChoice('schemaVersion', [SCHEMA_VERSION]);
  const exportedAt = file.readInstant('exportedAt');
  const { notebook, tracksByAnalysisId } = readNotebook(file);
  const settings = readSettings(file.readObject('settings'), notebook.profiles);
  return { exportedAt, settings, notebook, tracksByAnalysisId };
}
