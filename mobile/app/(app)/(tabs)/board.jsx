import { ROLES } from "@rules/accounts";
import { BoardScreen } from "@/components/screens/BoardScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, BoardScreen);
