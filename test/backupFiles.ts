import fs from 'node:fs';
import { join } from 'node:path';
import { parseBackup } from '../src/storage/backup/parseBackup';
import { loadPreferences } from '../src/storage/preferenceStorage';
import { buildAnalysis, buildProfile, PROFILE_ID } from './builders';
import { loadNotebook } from './testDevice';

export function buildTrack(frameCount = 3) {
  const frameTimestampsMs = Array.from({ length: frameCount }, (_, index) => index * 40);
  const landmarks = Array.from({ length: 33 }, (_, index) => ({
    x: index / 40,
    y: 0.5,
    score: 0.9,
  }));
  return { poses: frameTimestampsMs.map(t => ({ t, landmarks })), frameTimestampsMs };
}

/** A finished analysis that matches `buildTrack()`. */
export function buildTrackedAnalysis(overrides = {}) {
  const { metrics } = buildAnalysis();
  return buildAnalysis({ frameCount: 3, metrics: { ...metrics, peakFrame: 1 }, ...overrides });
}

/** An analysis as an export file holds it, with its poses inline. */
export function buildExportedAnalysis(overrides = {}) {
  return buildTrackedAnalysis({ ...buildTrack(), ...overrides });
}

export function buildBackupJson(overrides = {}) {
  return {
    format: 'inningbook-export',
    schemaVersion: 1,
    exportedAt: '2026-09-20T09:00:00.000Z',
    settings: { theme: 'system', activeProfileId: PROFILE_ID },
    profiles: [buildProfile()],
    games: [],
    practiceSessions: [],
    formAnalyses: [],
    coachMessages: [],
    ...overrides,
  };
}

export const buildBackupText = (overrides = {}) => JSON.stringify(buildBackupJson(overrides));
export const parseBackupWith = (overrides = {}) => parseBackup(buildBackupText(overrides));

/** Makes the device's next pick return a file with `text`. */
export function offerDocument(
  device,
  text: string,
  sizeBytes: number | null = Buffer.byteLength(text),
) {
  const copyToCache = jest.fn(async () => {
    const path = join(device.fileSystem.cacheDirectory, 'picked-document');
    fs.writeFileSync(path, text);
    return path;
  });
  const document = { name: 'backup.json', sizeBytes, copyToCache };
  device.documentPicker.pickDocument.mockResolvedValueOnce(document);
  return document;
}

export async function importText(device, store, text: string) {
  offerDocument(device, text);
  const { backup } = await store.getState().pickBackup();
  await store.getState().importBackup(backup);
}

export async function exportText(device, store) {
  await store.getState().exportData();
  return device.shareSheet.sharedFiles.at(-1).bytes.toString();
}

/** Lists the names of all files at any depth under `directory`. */
export function listFileNamesUnder(directory: string) {
  const entries = fs.readdirSync(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => entry.name)
    .sort();
}

/** Everything that the device stores, read without the app's store. */
export async function readStoredState(device) {
  return {
    ...(await loadNotebook(device)),
    poseTracks: await device.database.query('SELECT * FROM poseTracks ORDER BY analysisId'),
    settings: await device.repositories.settings.load(),
    preferences: await loadPreferences(device.keyValueStore),
    fileNames: listFileNamesUnder(device.fileSystem.documentDirectory),
  };
}
