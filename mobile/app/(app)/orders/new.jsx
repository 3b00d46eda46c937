import { ROLES } from "@rules/accounts";
import { NewOrderScreen } from "@/components/screens/OrderFormScreens";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, NewOrderScreen);
