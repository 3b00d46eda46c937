import { RoomMappingScreen } from "@/components/screens/RoomMappingScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ADMIN_ROLES } from "@/constants/roles";

export default forRoles(ADMIN_ROLES, RoomMappingScreen);
