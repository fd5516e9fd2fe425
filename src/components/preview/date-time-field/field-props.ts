export interface DateTimeFieldProps {
  label: string;
  timeMs: number;
  /** NaN while what is typed is not a whole date and time. */
  onChange(timeMs: number): void;
}
