import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';

import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const resolvePath = (...segments) => path.resolve(ROOT_DIRECTORY, ...segments);

export const readText = (...segments) => readFileSync(resolvePath(...segments), 'utf8');

export const readJson = (...segments) => JSON.parse(readText(...segments));

/** Throws unless the file is well-formed XML. */
export function parseXml(filePath) {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml');
}

/** Returns standard output, and throws on a non-zero exit status. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runReactNativeCli(...commandArguments) {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments]);
}

/** Lists the files, tracked or new but not ignored, that match any of the Git `pathspecs`. */
export function listFiles(...pathspecs) {
  const output = runCommand('git', ['ls-files', '-co', '--exclude-standard', '--', ...pathspecs]);
  if (output === '') throw new Error(`No file matches ${pathspecs.join(', ')}.`);
  return output.trim().split('\n');
}

/** The directory is removed after the enclosing suite. */
export function createOutputDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'inningbook-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
