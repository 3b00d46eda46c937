import { NotificationRulesScreen } from "@/components/screens/NotificationRulesScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ADMIN_ROLES } from "@/constants/roles";

export default forRoles(ADMIN_ROLES, NotificationRulesScreen);
