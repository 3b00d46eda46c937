import { ROLES } from "@rules/accounts";
import { OrderScreen } from "@/components/screens/OrderScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, OrderScreen);
