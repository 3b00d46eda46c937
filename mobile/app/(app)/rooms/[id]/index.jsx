import { ROLES } from "@rules/accounts";
import { RoomScreen } from "@/components/screens/RoomScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, RoomScreen);
