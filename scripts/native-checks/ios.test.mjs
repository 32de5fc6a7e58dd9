import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, it } from 'node:test';

import plist from 'plist';
import { Language, Parser } from 'web-tree-sitter';
import xcode from 'xcode';

import { listFiles, parseXml, readJson, readText, resolvePath } from './project.mjs';

const require = createRequire(import.meta.url);

const PROJECT_PATH = 'ios/Inningbook.xcodeproj/project.pbxproj';
const PLIST_PATHSPECS = ['ios/*.plist', 'ios/*.xcprivacy', 'ios/*.entitlements'];

const readInfoPlist = () => plist.parse(readText('ios/Inningbook/Info.plist'));
const parseProject = () => xcode.project(resolvePath(PROJECT_PATH)).parseSync();
const listFontNames = () =>
  listFiles('assets/fonts/*.ttf').map(filePath => path.basename(filePath));

describe('iOS project', () => {
  it('has only well-formed XML', () => {
    for (const filePath of listFiles(...PLIST_PATHSPECS, 'ios/*.storyboard', 'ios/*.xcscheme')) {
      assert.doesNotThrow(() => parseXml(filePath), filePath);
    }
  });

  it('has only non-empty property lists', () => {
    for (const filePath of listFiles(...PLIST_PATHSPECS)) {
      assert.notDeepEqual(Object.keys(plist.parse(readText(filePath))), [], filePath);
    }
  });

  it('defines every object that project.pbxproj references', () => {
    const definedIds = Object.values(parseProject().hash.project.objects).flatMap(Object.keys);
    const referencedIds = readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);
    assert.deepEqual(
      referencedIds.filter(id => !definedIds.includes(id)),
      [],
    );
  });

  it('copies every font and the privacy manifest into the app', () => {
    const resources = parseProject()
      .pbxResourcesBuildPhaseObj()
      .files.map(file => file.comment);
    const missingNames = [...listFontNames(), 'PrivacyInfo.xcprivacy'].filter(
      name => !resources.includes(`${name} in Resources`),
    );
    assert.deepEqual(missingNames, []);
  });

  it('registers every font in Info.plist', () => {
    assert.deepEqual(readInfoPlist().UIAppFonts, listFontNames());
  });

  it('bundles JavaScript and sets the version in every build', () => {
    const phases = Object.values(parseProject().hash.project.objects.PBXShellScriptBuildPhase);
    assert.deepEqual(
      phases.filter(phase => phase.alwaysOutOfDate).map(phase => phase.name),
      ['"Bundle React Native code and images"', '"Set version from package.json"'],
    );
  });

  it('declares the scene delegate class that Info.plist names', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.split('.').at(-1);
    assert.ok(readText('ios/Inningbook/AppDelegate.swift').includes(`class ${className}:`));
  });

  it('has every image that the asset catalog names', () => {
    const imagePaths = listFiles('ios/*/Contents.json').flatMap(filePath =>
      (readJson(filePath).images ?? []).map(image => resolvePath(filePath, '..', image.filename)),
    );
    assert.deepEqual(
      imagePaths.filter(imagePath => !existsSync(imagePath)),
      [],
    );
  });

  it('has no Swift syntax error', async () => {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(
      await Language.load(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm')),
    );
    for (const filePath of listFiles('ios/*.swift')) {
      assert.equal(parser.parse(readText(filePath)).rootNode.hasError, false, filePath);
    }
  });
});
