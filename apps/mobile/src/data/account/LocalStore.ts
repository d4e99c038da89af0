import type { KeyValueStorage } from '@creator-planner/sync/storage/keyValueStorage';

/** Declares a value that stays on this device, such as a form's inputs or a cached response. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
  /** A transient value is kept in memory only. Others are stored as JSON and survive a restart. */
  isTransient?: boolean;
}

const KEY_PREFIX = 'local/';

/** The observable values of one account that are not synced. */
export class LocalStore {
  readonly #storage: KeyValueStorage;
  readonly #onStorageError: (error: unknown) => void;
  readonly #values = new Map<string, unknown>();
  readonly #listeners = new Set<() => void>();

  constructor(storage: KeyValueStorage, onStorageError: (error: unknown) => void) {
    this.#storage = storage;
    this.#onStorageError = onStorageError;
  }

  getValue<Value>({ key, defaultValue }: LocalValue<Value>): Value {
    if (!this.#values.has(key)) this.#values.set(key, this.#readStoredValue(key) ?? defaultValue);
    return this.#values.get(key) as Value;
  }

  setValue<Value>(definition: LocalValue<Value>, value: NoInfer<Value>): void {
    if (value === this.getValue(definition)) return;
    this.#values.set(definition.key, value);

    if (!definition.isTransient) this.#writeStoredValue(definition.key, value);
    for (const listener of this.#listeners) listener();
  }

  updateValue<Value extends object>(definition: LocalValue<Value>, changes: Partial<Value>): void {
    this.setValue(definition, { ...this.getValue(definition), ...changes });
  }

  subscribe(listener: () => void): () => void {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  /** Returns null for a missing or unreadable value. */
  #readStoredValue(key: string): unknown {
    try {
      return JSON.parse(this.#storage.getString(KEY_PREFIX + key) ?? 'null');
    } catch {
      return null;
    }
  }

  #writeStoredValue(key: string, value: unknown): void {
    try {
      this.#storage.set(KEY_PREFIX + key, JSON.stringify(value));
    } catch (error) {
      this.#onStorageError(error);
    }
  }
}
