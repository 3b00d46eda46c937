export { UnsentScreen as default } from "@/components/screens/UnsentScreen";
