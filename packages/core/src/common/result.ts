/** The outcome of an operation whose failure is expected, such as parsing user input. */
export type Result<Value, Failure = string> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly error: Failure };
