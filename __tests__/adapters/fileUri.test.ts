import { toFilePath, toFileUri } from '../../src/adapters/fileUri';

const PATH = '/tmp/My swing #1 100% é.mov';
const URI = 'file:///tmp/My%20swing%20%231%20100%25%20%C3%A9.mov';

it('percent-encodes each path segment', () => {
  expect(toFileUri(PATH)).toBe(URI);
});

it('decodes a file URI', () => {
  expect(toFilePath(URI)).toBe(PATH);
});

it('rejects another URI scheme', () => {
  expect(() => toFilePath('content://media/1')).toThrow('Expected a file URI');
});
