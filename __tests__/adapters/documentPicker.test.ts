import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from '../../src/adapters/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

async function copyPickedDocument(copyResult) {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://documents/1', name: 'a.json', size: 2 }]);
  jest.mocked(keepLocalCopy).mockResolvedValue([copyResult]);
  return (await documentPicker.pickDocument()).copyToCache();
}

it('resolves with null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickDocument()).toBeNull();
});

it('rejects with any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(documentPicker.pickDocument()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('resolves a copy with its decoded path', async () => {
  const path = await copyPickedDocument({
    status: 'success',
    localUri: 'file:///My%20cache/document',
  });
  expect(path).toBe('/My cache/document');
});

it('rejects when the copy has the status error', async () => {
  await expect(copyPickedDocument({ status: 'error', copyError: 'ENOSPC' })).rejects.toThrow(
    'ENOSPC',
  );
});
