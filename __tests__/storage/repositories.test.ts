import fc from 'fast-check';
import { compareLatestDateFirst } from '../../src/profiles/recordOrder';
import { buildGame, buildProfile, PROFILE_ID } from '../../test/builders';
import { gameFieldsArbitrary, PROPERTY_OPTIONS } from '../../test/gameArbitraries';
import { createDevice, createEmptyDevice, launchStore, loadNotebook } from '../../test/testDevice';

test('saved games load back equal, latest first', async () => {
  const property = fc.asyncProperty(fc.array(gameFieldsArbitrary), async fieldsList => {
    const { repositories } = await createDevice();
    const games = fieldsList.map(buildGame);
    for (const game of games) await repositories.games.save(game);

    const records = await repositories.notebook.loadProfileRecords(PROFILE_ID);
    expect(records.games).toEqual(games.sort(compareLatestDateFirst));
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
});

test('SQL in a text field is stored as text', async () => {
  const game = buildGame({ opponent: "'); DROP TABLE games; --" });
  const { repositories } = await createDevice({ games: [game] });

  expect((await loadNotebook({ repositories })).games).toEqual([game]);
});

test('updating a profile keeps its games', async () => {
  const { repositories } = await createDevice({ games: [buildGame()] });
  await repositories.profiles.save(buildProfile({ name: 'Ri' }));

  expect((await loadNotebook({ repositories })).games).toHaveLength(1);
});

test('a game of an unknown profile is refused', async () => {
  const { repositories } = await createDevice();

  await expect(repositories.games.save(buildGame({ profileId: 'unknown' }))).rejects.toThrow(
    /FOREIGN KEY/,
  );
});

test('a failed write does not block or undo the write queued after it', async () => {
  const { repositories } = await createDevice();
  const validGame = buildGame();
  await Promise.allSettled([
    repositories.games.save(buildGame({ profileId: 'unknown' })),
    repositories.games.save(validGame),
  ]);

  expect((await loadNotebook({ repositories })).games).toEqual([validGame]);
});

test('a migration that fails part-way leaves no table behind', async () => {
  const { database, repositories } = await createEmptyDevice();
  database.beforeWrite = sql => {
    if (sql.includes('CREATE TABLE settings')) throw new Error('database or disk is full');
  };
  await expect(repositories.settings.load()).rejects.toThrow('disk is full');

  expect(await database.query('SELECT name FROM sqlite_master')).toEqual([]);
});

test('games saved within one millisecond keep their order', async () => {
  const store = await launchStore(await createDevice());
  const { id, profileId, createdAt, ...input } = buildGame();
  for (const note of ['first', 'second', 'third']) {
    await store.getState().saveGame({ ...input, note });
  }

  expect(store.getState().games.map(game => game.note)).toEqual(['third', 'second', 'first']);
});
