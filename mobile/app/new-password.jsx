export { NewPasswordScreen as default } from "@/components/screens/NewPasswordScreen";
