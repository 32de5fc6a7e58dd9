import { MODEL_SOURCE } from '../../src/config';
import type { AppDependencies } from '../../src/dependencies';
import type { CoachDependencies } from '../../src/platform/CoachDependencies';
import type { BrowserFileSystem } from '../browserFileSystem';

export function createCoachStandIns(
  fileSystem: BrowserFileSystem,
): CoachDependencies & Pick<AppDependencies, 'fileHasher' | 'fileSystem'> {
  return {
    fileSystem,
    modelSource: MODEL_SOURCE,
    fileHasher: { computeSha256: async () => MODEL_SOURCE.sha256 },
  };
}
