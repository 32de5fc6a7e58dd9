import fc from 'fast-check';
import { BackupError } from '../../src/storage/backup/backupFormat';
import { parseBackup } from '../../src/storage/backup/parseBackup';
import { exportText, importText, readStoredState } from '../../test/backupFiles';
import { deviceOptionsArbitrary } from '../../test/notebookArbitraries';
import { createDevice, createEmptyDevice, launchStore } from '../../test/testDevice';
import { createTwoPlayerDevice } from '../../test/twoPlayerDevice';

const SEED = 1919;
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  1,
  0.5,
  1e308,
  '',
  'sam',
  'a\0b',
  '../x',
  [],
  {},
  [null],
];

/** Lists the key path of every value, descending into the first two entries of each list. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Object.keys(value).slice(0, Array.isArray(value) ? 2 : undefined);
  return keys.flatMap(key => [[...path, key], ...listPaths(value[key], [...path, key])]);
}

function replaceValue(text: string, path: string[], value) {
  const json = JSON.parse(text);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], json);
  parent[path.at(-1)] = value;
  return JSON.stringify(json);
}

function generateCorruptedText(text: string) {
  const index = fc.noBias(fc.nat(text.length - 1));
  const replacedValue = fc
    .tuple(fc.constantFrom(...listPaths(JSON.parse(text))), fc.constantFrom(...REPLACEMENT_VALUES))
    .map(([path, value]) => replaceValue(text, path, value));
  const replacedCharacter = fc
    .tuple(index, fc.string({ maxLength: 1 }))
    .map(([start, character]) => text.slice(0, start) + character + text.slice(start + 1));
  const truncated = index.map(length => text.slice(0, length));
  return fc.oneof({ arbitrary: replacedValue, weight: 6 }, replacedCharacter, truncated);
}

const listIds = records => records.map(({ id }) => id).sort();

test('export then import on another phone restores equal data', async () => {
  await fc.assert(
    fc.asyncProperty(deviceOptionsArbitrary, async options => {
      const source = await createDevice(options);
      const expectedState = await readStoredState(source);
      const text = await exportText(source, await launchStore(source));
      const target = await createEmptyDevice();
      await importText(target, await launchStore(target), text);

      expect(await readStoredState(target)).toEqual(expectedState);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a corrupted file either imports whole or changes nothing', async () => {
  const source = await createTwoPlayerDevice();
  const validText = await exportText(source, await launchStore(source));
  const device = await createDevice();
  const store = await launchStore(device);
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(generateCorruptedText(validText), async text => {
      const oldState = await readStoredState(device);
      const error = await importText(device, store, text).catch(rejection => rejection);
      const newState = await readStoredState(device);
      outcomes.add(error ? 'refused' : 'imported');

      if (error) {
        expect(error).toBeInstanceOf(BackupError);
        expect(newState).toEqual(oldState);
        return;
      }
      const reexportedNotebook = parseBackup(await exportText(device, store)).notebook;
      for (const [key, records] of Object.entries(parseBackup(text).notebook)) {
        expect(listIds(newState[key])).toEqual(listIds(records));
        expect(reexportedNotebook[key]).toEqual(expect.arrayContaining(newState[key]));
        expect(records).toHaveLength(JSON.parse(text)[key]?.length ?? 0);
      }
    }),
    { seed: SEED, numRuns: 600 },
  );
  expect(outcomes).toEqual(new Set(['refused', 'imported']));
});
