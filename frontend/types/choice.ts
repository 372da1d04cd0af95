export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
