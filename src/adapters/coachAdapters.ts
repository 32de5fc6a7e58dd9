import { DOWNLOAD_POLICY, MODEL_SOURCE } from '../config';
import type { CoachDependencies } from '../platform/CoachDependencies';
import { createCoachModel } from './coachModel';
import { rangeDownloader } from './rangeDownloader';

export const coachAdapters: CoachDependencies = {
  coachModel: createCoachModel(),
  downloadPolicy: DOWNLOAD_POLICY,
  modelSource: MODEL_SOURCE,
  rangeDownloader,
};
