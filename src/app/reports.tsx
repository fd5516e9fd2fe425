export { ReportsScreen as default } from "@/components/report/reports-screen";
