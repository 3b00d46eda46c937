import { NewScheduleScreen } from "@/components/screens/ScheduleFormScreens";
import { forRoles } from "@/components/shell/forRoles";
import { MANAGER_ROLES } from "@/constants/roles";

export default forRoles(MANAGER_ROLES, NewScheduleScreen);
