import type { PoseTrack } from '../../analysis/types';
import type { ThemePreference, UnitSystem } from '../../settings/types';
import type { Notebook } from '../sql/notebookRepository';

export const FORMAT_NAME = 'inningbook-export';
export const SCHEMA_VERSION = 1;

/** An import reads the file as one string, and Hermes limits a string to 2^28 characters. */
export const MAX_BACKUP_MEGABYTES = 260;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export type BackupSettings = {
  theme: ThemePreference;
  activeProfileId: string;
  units: UnitSystem;
};

/** The validated content of an export file. */
export type Backup = {
  exportedAt: string;
  settings: BackupSettings;
  notebook: Notebook;
  tracksByAnalysisId: Map<string, PoseTrack>;
};

/** Why a file was refused, in the user's words. */
export type BackupErrorDetail = {
  /** For example "Game 12 (26 Sep 2026, Harbor Owls)". Absent when the whole file is at fault. */
  recordLabel?: string;
  fieldLabel?: string;
  message: string;
};

export class BackupError extends Error {
  readonly detail: BackupErrorDetail;

  constructor(detail: BackupErrorDetail) {
    super(`Backup refused: ${JSON.stringify(detail)}`);
    this.detail = detail;
  }
}
