export type Analytics = {
  track(name: string): Promise<void>;
};
