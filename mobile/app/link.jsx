export { LinkScreen as default } from "@/components/screens/LinkScreen";
