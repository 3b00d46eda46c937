import { ROLES } from "@rules/accounts";
import { OrdersScreen } from "@/components/screens/OrdersScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, OrdersScreen);
