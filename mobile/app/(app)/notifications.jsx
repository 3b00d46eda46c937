import { ROLES } from "@rules/accounts";
import { NotificationsScreen } from "@/components/screens/NotificationsScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, NotificationsScreen);
