export interface Secrets<Key extends string = string> {
  get(key: Key): Promise<string | null>;
  /** Resolves once the value is on disk. */
  set(key: Key, value: string): Promise<void>;
  remove(key: Key): Promise<void>;
}
