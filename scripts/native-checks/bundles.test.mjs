import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import {
  createOutputDirectory,
  readJson,
  resolvePath,
  runCommand,
  runReactNativeCli,
} from './project.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const RELEASE_SOURCE_PATTERN =
  /^(node_modules\/|src\/|modules\/|assets\/|App\.tsx$|index\.js$|app\.json$|package\.json$)/;
const PREVIEW_PACKAGES = ['react-native-web', 'sql.js', 'mediabunny', '@mediapipe/tasks-vision'];

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    const outputDirectory = createOutputDirectory();
    const bundlePath = path.join(outputDirectory, 'main.jsbundle');
    const sourceMapPath = `${bundlePath}.map`;
    let sourcePaths;

    before(() => {
      runReactNativeCli(
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      );
      // Metro's virtual modules have relative names.
      sourcePaths = readJson(sourceMapPath)
        .sources.filter(source => path.isAbsolute(source))
        .map(source => path.relative(resolvePath(), source).replaceAll(path.sep, '/'));
    });

    it('contains the app and its pose module', () => {
      assert.ok(sourcePaths.includes('App.tsx'));
      assert.ok(sourcePaths.includes('modules/video-pose/src/NativeVideoPose.ts'));
    });

    it('contains nothing from dev/, test/ or other tooling', () => {
      const toolingPaths = sourcePaths.filter(source => !RELEASE_SOURCE_PATTERN.test(source));
      assert.deepEqual(toolingPaths, []);
    });

    it('contains no package of the browser preview', () => {
      const bundledPackages = PREVIEW_PACKAGES.filter(name =>
        sourcePaths.some(source => source.startsWith(`node_modules/${name}/`)),
      );
      assert.deepEqual(bundledPackages, []);
    });

    const skip =
      process.platform === 'linux' && process.arch !== 'x64' && 'hermesc has no Linux Arm build';
    it('compiles to Hermes bytecode', { skip }, () => {
      const hermescPath = resolvePath(
        'node_modules/hermes-compiler/hermesc',
        HERMESC_PATHS[process.platform],
      );
      const bytecodePath = path.join(outputDirectory, 'main.hbc');
      runCommand(hermescPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
      assert.ok(statSync(bytecodePath).size > 0);
    });
  });
}
