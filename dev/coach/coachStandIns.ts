import type { AppDependencies } from '../../src/dependencies';
import type { CoachDependencies } from '../../src/platform/CoachDependencies';
import type { BrowserFileSystem } from '../browserFileSystem';
import { useCoachFaults } from './coachFaults';
import { waitForDelay, waitWhileFaultIsSet } from './delay';
import { createFakeCoachModel } from './fakeCoachModel';
import { createSimulatedDownload } from './simulatedDownload';

const LOAD_DELAY_MS = 600;
const FIRST_TOKEN_DELAY_MS = 1200;
const TOKEN_DELAY_MS = 50;
const FAILING_TOKEN_INDEX = 10;

export function createCoachStandIns(
  fileSystem: BrowserFileSystem,
): CoachDependencies & Pick<AppDependencies, 'fileHasher' | 'fileSystem'> {
  return {
    ...createSimulatedDownload(fileSystem),
    coachModel: createFakeCoachModel({
      async beforeLoad() {
        await waitForDelay(LOAD_DELAY_MS);
        if (useCoachFaults.getState().isMemoryLow) throw new Error('Failed to load model');
      },
      async beforeToken(index, signal) {
        await waitForDelay(index === 0 ? FIRST_TOKEN_DELAY_MS : TOKEN_DELAY_MS);
        await waitWhileFaultIsSet('isAnswerStalled', signal);
        if (index === FAILING_TOKEN_INDEX && useCoachFaults.getState().isAnswerFailing) {
          throw new Error('Failed to decode');
        }
      },
    }),
  };
}
