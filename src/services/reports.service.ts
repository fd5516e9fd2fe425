import { reportRecordSchema, type ReportRequest, reportResponseSchema } from "@/types/api";
import { backend, getList } from "./backend";

export const reportsService = {
  async send({ id, type, lat, lon, note, createdAt }: ReportRequest) {
    return reportResponseSchema.parse(
      (await backend.post("/reports", { id, type, lat, lon, note, createdAt })).data,
    );
  },

  listOwn: () => getList(reportRecordSchema, "/reports"),
};
