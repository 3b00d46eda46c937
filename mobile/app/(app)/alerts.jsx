export { AlertsScreen as default } from "@/components/screens/AlertsScreen";
