import { ConnectSystemScreen } from "@/components/screens/ConnectSystemScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ADMIN_ROLES } from "@/constants/roles";

export default forRoles(ADMIN_ROLES, ConnectSystemScreen);
