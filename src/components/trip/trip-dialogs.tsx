export function TripDialogs(): null {
  return null;
}
