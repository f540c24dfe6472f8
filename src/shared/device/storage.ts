/** One secret value in the keychain. */
export interface TokenStorage {
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  deleteValue(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Returns the `[key, value]` pairs whose key starts with `prefix`. */
  listEntries(prefix: string): Promise<[string, string][]>;
}
