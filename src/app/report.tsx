export { ReportScreen as default } from "@/components/report/report-screen";
