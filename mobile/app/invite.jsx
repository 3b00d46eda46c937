export { JoinScreen as default } from "@/components/screens/JoinScreen";
