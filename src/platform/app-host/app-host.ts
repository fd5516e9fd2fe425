/** Why the app cannot start yet. Only a browser has such reasons. */
export type Obstacle = "otherTab" | "noStorage";

/** Resolves once this copy of the app has the stored data to itself. */
export async function takeOverStorage(_onObstacle: (obstacle: Obstacle) => void): Promise<void> {}

/** Makes the app start with no connection. A phone's app does so already. */
export function keepAppOffline(): void {}
