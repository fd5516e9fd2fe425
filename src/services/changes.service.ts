import { mapChangeSchema } from "@/types/map-change-schema";
import { getList } from "./backend";

export const changesService = {
  /** Includes the day given. */
  listSince: (since: string | undefined) =>
    getList(mapChangeSchema, "/maps/BR/changes", { params: { since } }),
};
