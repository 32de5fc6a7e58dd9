import { open } from '@op-engineering/op-sqlite';

import { openSqlDatabase } from '../../src/adapters/sqlDatabase';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

function openWithCommit(commit) {
  jest.mocked(open).mockReturnValue({ transaction: work => work({ commit }) });
  return openSqlDatabase();
}

it('rejects a transaction whose COMMIT fails', async () => {
  const database = await openWithCommit(() => Promise.reject(new Error('disk is full')));
  await expect(database.transaction(async () => {})).rejects.toThrow('disk is full');
});

it('does not commit when the work rejects', async () => {
  const commit = jest.fn();
  const database = await openWithCommit(commit);
  await expect(database.transaction(() => Promise.reject(new Error('conflict')))).rejects.toThrow();
  expect(commit).not.toHaveBeenCalled();
});

it('rejects with the original error when the ROLLBACK fails too', async () => {
  const failRollback = () => Promise.reject(new Error('no transaction is active'));
  jest.mocked(open).mockReturnValue({ transaction: work => work({}).catch(failRollback) });
  const database = await openSqlDatabase();
  const failWrite = () => Promise.reject(new Error('disk is full'));
  await expect(database.transaction(failWrite)).rejects.toThrow('disk is full');
});
