import type { FormAnalysis, PoseTrack } from '../../src/analysis/types';
import type { CalendarDate } from '../../src/calendar/calendarDate';
import type { BrowserFileSystem } from '../browserFileSystem';

export const createSampleAnalyses: (
  profileId: string,
  today: CalendarDate,
  fileSystem: BrowserFileSystem,
) => Promise<{ formAnalyses: FormAnalysis[]; tracks: Map<string, PoseTrack> }> = async () => ({
  formAnalyses: [],
  tracks: new Map(),
});
