import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';

import { createOutputDirectory, readJson, readText, runReactNativeCli } from './project.mjs';

const KOTLIN_MODULE_PATH =
  'modules/video-pose/android/src/main/java/com/inningbook/videopose/VideoPoseModule.kt';
const OBJC_MODULE_PATH = 'modules/video-pose/ios/VideoPoseModule.mm';
const JAVA_SPEC_PATH =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeVideoPoseSpec.java';
const IOS_CODEGEN_DIRECTORY = 'build/generated/ios/ReactCodegen';

const removeWhitespace = text => text.replaceAll(/\s/g, '');

/** Converts `double jobId, Promise promise` to `jobId: Double, promise: Promise`. */
function convertToKotlinParameters(javaParameters) {
  return javaParameters.replaceAll(/(\w+) (\w+)/g, '$2: $1').replaceAll(': double', ': Double');
}

function findMissingSignatures(signatures, source) {
  assert.ok(signatures.length > 0, 'The generated spec declares no method.');
  const compactSource = removeWhitespace(source).replaceAll(',)', ')');
  return signatures.filter(signature => !compactSource.includes(removeWhitespace(signature)));
}

describe('autolinking', () => {
  let dependencies;
  before(() => {
    ({ dependencies } = JSON.parse(runReactNativeCli('config')));
  });

  it('links video-pose on Android', () => {
    const { packageInstance, libraryName } = dependencies['video-pose'].platforms.android;
    assert.equal(packageInstance, 'new VideoPosePackage()');
    assert.equal(libraryName, 'VideoPoseSpec');
  });

  it('links video-pose on iOS', () => {
    assert.match(dependencies['video-pose'].platforms.ios.podspecPath, /VideoPose\.podspec$/);
  });

  it('links no development dependency', () => {
    const { devDependencies } = readJson('package.json');
    assert.deepEqual(
      Object.keys(dependencies).filter(name => name in devDependencies),
      [],
    );
  });
});

describe('codegen', () => {
  const outputDirectory = createOutputDirectory();
  before(() => {
    runReactNativeCli('codegen', '--path=.', '--platform=all', `--outputPath=${outputDirectory}`);
  });

  it('generates only methods that the Kotlin module overrides', () => {
    const spec = readText(outputDirectory, JAVA_SPEC_PATH);
    const signatures = [...spec.matchAll(/public abstract void (\w+)\((.*)\);/g)].map(
      ([, name, parameters]) => `override fun ${name}(${convertToKotlinParameters(parameters)})`,
    );
    assert.deepEqual(findMissingSignatures(signatures, readText(KOTLIN_MODULE_PATH)), []);
  });

  it('generates only methods that the Objective-C++ module implements', () => {
    const header = readText(
      outputDirectory,
      IOS_CODEGEN_DIRECTORY,
      'VideoPoseSpec/VideoPoseSpec.h',
    );
    const [protocol] = header.match(/@protocol NativeVideoPoseSpec.*?@end/s);
    const signatures = protocol.match(/- \(void\)[^;]+/g);
    assert.deepEqual(findMissingSignatures(signatures, readText(OBJC_MODULE_PATH)), []);
  });

  it('registers the Objective-C++ class as the provider of VideoPose', () => {
    const providers = readText(outputDirectory, IOS_CODEGEN_DIRECTORY, 'RCTModuleProviders.mm');
    assert.match(providers, /@"VideoPose": @"VideoPoseModule"/);
  });
});
