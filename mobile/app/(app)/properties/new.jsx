export { NewPropertyScreen as default } from "@/components/screens/PropertyFormScreens";
