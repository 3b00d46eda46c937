import { ROLES } from "@rules/accounts";
import { EditOrderScreen } from "@/components/screens/OrderFormScreens";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, EditOrderScreen);
