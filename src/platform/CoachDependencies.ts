export type ModelSource = { url: string; sizeBytes: number; sha256: string };

export type CoachDependencies = {
  modelSource: ModelSource;
};
