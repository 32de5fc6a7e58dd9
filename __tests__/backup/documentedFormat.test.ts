import fs from 'node:fs';
import { join } from 'node:path';
import { parseBackup } from '../../src/storage/backup/parseBackup';

test('the example in docs/data-format.md imports', () => {
  const markdown = fs.readFileSync(join(__dirname, '../../docs/data-format.md'), 'utf8');
  const [, example] = markdown.match(/```json\n(.*?)```/s);

  expect(parseBackup(example).notebook.practiceSessions).toEqual(
    JSON.parse(example).practiceSessions,
  );
});
