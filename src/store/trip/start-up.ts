import { startPositionFeed } from "./position-feed";

export async function startTrips(): Promise<void> {
  await startPositionFeed();
}
