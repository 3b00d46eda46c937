export { LinkRequestScreen as default } from "@/components/screens/LinkRequestScreen";
