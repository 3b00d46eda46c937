import { RoomsSetupScreen } from "@/components/screens/RoomsSetupScreen";
import { forRoles } from "@/components/shell/forRoles";
import { MANAGER_ROLES } from "@/constants/roles";

export default forRoles(MANAGER_ROLES, RoomsSetupScreen);
