import { SchedulesScreen } from "@/components/screens/SchedulesScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ASSET_ROLES } from "@/constants/roles";

export default forRoles(ASSET_ROLES, SchedulesScreen);
