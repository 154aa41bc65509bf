/** One small value that is kept across launches. */
export interface StoredValue<Value> {
  readonly initialValue: Value;
  /** Rejects when storage fails. */
  readonly saveValue: (value: Value) => Promise<void>;
}
