import { ROLES } from "@rules/accounts";
import { SettingsScreen } from "@/components/screens/SettingsScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, SettingsScreen);
