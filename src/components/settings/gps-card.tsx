export function GpsCard(): null {
  return null;
}
