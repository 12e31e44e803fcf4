/** Text by key. A null stands for a value that exists but could not be read. */
export type LoadedValues = Record<string, string | null>;

/** Lasting storage. It knows nothing of what the values mean. */
export interface Repository {
  load(): Promise<LoadedValues>;
  /** Writes every value, or rejects having written none. */
  commit(changes: Record<string, string>): Promise<void>;
}
