export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Extends the description in a sheet, which has more room than a field. */
  detail?: string;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
