import { ROLES } from "@rules/accounts";
import { TasksScreen } from "@/components/screens/TasksScreen";
import { forRoles } from "@/components/shell/forRoles";

export default forRoles(ROLES, TasksScreen);
