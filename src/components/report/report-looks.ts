import type { StatusLook } from "@/components/account/status-tag";
import type { IconId } from "@/components/ui";
import type { OwnReport } from "@/store/online/reports-store";
import type { ReportType } from "@/types/api";

export const REPORT_ICONS: Record<ReportType, IconId> = {
  roadClosed: "md:boom-gate-alert-outline",
  turnRestriction: "md:arrow-left-top",
  name: "md:sign-direction",
  speedLimit: "speedometer-outline",
  newRoad: "md:road-variant",
};

export const REPORT_STATUS_LOOKS: Record<OwnReport["status"], StatusLook> = {
  queued: { icon: "time-outline", tone: "accentText" },
  sent: { icon: "paper-plane-outline", tone: "secondary" },
  accepted: { icon: "checkmark-circle", tone: "success" },
  rejected: { icon: "close-circle", tone: "danger" },
};
