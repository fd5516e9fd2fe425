export async function startPlaces(): Promise<void> {}
