export async function startOnlineFeatures(): Promise<void> {}
