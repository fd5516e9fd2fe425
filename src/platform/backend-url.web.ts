/** The backend serves the web build itself. */
export function backendUrl(): string {
  return window.location.origin;
}
