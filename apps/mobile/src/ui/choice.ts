export interface ChoiceOption<Value> {
  readonly value: Value;
  readonly label: string;
}

/** The props of a control that selects one of several values. */
export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}
