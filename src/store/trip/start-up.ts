export async function startTrips(): Promise<void> {}
