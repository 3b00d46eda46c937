export { NewOrganisationScreen as default } from "@/components/screens/NewOrganisationScreen";
