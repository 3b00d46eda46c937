import { MemberScreen } from "@/components/screens/MemberScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ADMIN_ROLES } from "@/constants/roles";

export default forRoles(ADMIN_ROLES, MemberScreen);
