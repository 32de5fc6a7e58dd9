import { MODEL_SOURCE } from '../src/config';

export function createCoachFakes(fileSystem) {
  return { fileSystem, modelSource: MODEL_SOURCE };
}
