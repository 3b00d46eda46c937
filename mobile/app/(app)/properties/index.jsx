export { PropertiesScreen as default } from "@/components/screens/PropertiesScreen";
