export function DailyChangesRow(): null {
  return null;
}
