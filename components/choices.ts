export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** The props of every control that picks one of several. */
export interface ChoiceProps<Value> {
  /** What is being chosen. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
