export interface SecureStorage {
  /** Resolves to null when `key` is absent, and rejects when the value is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
