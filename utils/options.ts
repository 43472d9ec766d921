export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  const options: Option<Value>[] = [];
  for (const value in labels) {
    options.push({ value, label: labels[value] });
  }
  return options;
}
