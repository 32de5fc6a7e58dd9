import { MODEL_SOURCE } from '../config';
import type { CoachDependencies } from '../platform/CoachDependencies';

export const coachAdapters: CoachDependencies = { modelSource: MODEL_SOURCE };
