import fs from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { LICENSE_GROUPS, MIT_LIBRARIES } from '../../src/screens/About/licenses';

const ROOT_DIRECTORY = join(__dirname, '../..');
const BUNDLED_NATIVE_LIBRARIES = ['Hermes', 'llama.cpp'];

const packageNames = Object.keys(dependencies).filter(
  name => !dependencies[name].startsWith('file:'),
);

test('the libraries listed are the runtime dependencies', () => {
  expect(MIT_LIBRARIES.map(({ name }) => name).sort()).toEqual(
    [...packageNames, ...BUNDLED_NATIVE_LIBRARIES].sort(),
  );
});

test.each(packageNames)('%s is under the MIT licence', name => {
  const manifestPath = join(ROOT_DIRECTORY, 'node_modules', name, 'package.json');

  expect(JSON.parse(fs.readFileSync(manifestPath, 'utf8')).license).toBe('MIT');
});

test('the fonts listed are the bundled font families', () => {
  const fileNames = fs.readdirSync(join(ROOT_DIRECTORY, 'assets/fonts'));
  const { works } = LICENSE_GROUPS.find(({ title }) => title === 'Fonts');

  expect(new Set(works.map(({ name }) => name))).toEqual(
    new Set(fileNames.map(name => name.split('-')[0])),
  );
});
