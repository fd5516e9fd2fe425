import type * as phone from "./background-chunks";

// A tab in the background goes on downloading by itself.

export const fetchChunksWhileAway: typeof phone.fetchChunksWhileAway = () => {};
export const takeFetchedChunk: typeof phone.takeFetchedChunk = async () => undefined;
export function dropFetchedChunks(): void {}
