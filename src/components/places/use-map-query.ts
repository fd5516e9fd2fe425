import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import type { EngineClient } from "@/platform/engine/engine-client";
import { useMapPackageStore } from "@/store/map-package/map-package-store";

/** Asks the stored map, and again when it is installed or replaced. Nothing is kept, so daily changes show at once. */
export function useMapQuery<Answer>(
  key: readonly unknown[],
  ask: (engine: EngineClient | undefined, signal: AbortSignal) => Promise<Answer>,
  options?: Pick<UseQueryOptions<Answer>, "enabled" | "placeholderData">,
): UseQueryResult<Answer> {
  const engine = useMapPackageStore((store) => store.engine);
  return useQuery({
    queryKey: ["map", engine?.info.version, ...key],
    queryFn: ({ signal }) => ask(engine, signal),
    gcTime: 0,
    refetchOnReconnect: false,
    ...options,
  });
}
