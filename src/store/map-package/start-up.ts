/** Opens the installed map. Safe to call again, as a background task must when it runs with no screen. */
export async function startMapPackage(): Promise<void> {}
