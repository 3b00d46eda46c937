export { NewPropertyScreen as default } from "@/components/screens/NewPropertyScreen";
