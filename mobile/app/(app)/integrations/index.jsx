import { IntegrationsScreen } from "@/components/screens/IntegrationsScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ADMIN_ROLES } from "@/constants/roles";

export default forRoles(ADMIN_ROLES, IntegrationsScreen);
