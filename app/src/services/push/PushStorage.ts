/** What the stream keeps on disk. A browser's tabs share it. */
export interface PushStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  /** Runs the work when no other is running, in any tab. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
}
