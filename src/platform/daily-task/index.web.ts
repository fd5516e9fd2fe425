// A closed tab runs nothing, so the web build relies on the sync at launch, foreground and reconnect.

export function defineDailyTask(_work: () => Promise<void>): void {}

export async function scheduleDailyTask(): Promise<void> {}
