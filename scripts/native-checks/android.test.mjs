import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';

import { listFiles, parseXml, readText } from './project.mjs';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

const getManifestElements = tagName => [...parseXml(MANIFEST_PATH).getElementsByTagName(tagName)];

/** Returns the references, such as `@color/primary`, that a resource file defines. */
function listDefinedResources(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`@${type}/${path.parse(filePath).name}`];
  return [...parseXml(filePath).documentElement.children].map(
    element => `@${element.tagName}/${element.getAttribute('name')}`,
  );
}

describe('Android project', () => {
  it('has only well-formed XML', () => {
    for (const filePath of listFiles('android/*.xml')) {
      assert.doesNotThrow(() => parseXml(filePath), filePath);
    }
  });

  it('defines every resource that its XML references', () => {
    const definedResources = listFiles(RESOURCE_DIRECTORY).flatMap(listDefinedResources);
    const undefinedResources = listFiles('android/*.xml')
      .flatMap(filePath => readText(filePath).match(/@[a-z]+\/\w+/g) ?? [])
      // AppCompat supplies the abc_ resources.
      .filter(reference => !reference.includes('/abc_') && !definedResources.includes(reference));
    assert.deepEqual(undefinedResources, []);
  });

  it('declares only network access, and storage access up to API level 28', () => {
    const permissions = getManifestElements('uses-permission').map(element => [
      element.getAttribute('android:name'),
      element.getAttribute('android:maxSdkVersion'),
    ]);
    assert.deepEqual(permissions, [
      ['android.permission.INTERNET', null],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '28'],
      ['android.permission.READ_EXTERNAL_STORAGE', '28'],
    ]);
  });

  it('disables cloud backup', () => {
    const [application] = getManifestElements('application');
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
  });

  it("removes the backend of MediaPipe's usage logging", () => {
    const service = getManifestElements('service').find(element =>
      element.getAttribute('android:name').endsWith('.TransportBackendDiscovery'),
    );
    assert.equal(service?.getAttribute('tools:node'), 'remove');
  });
});
