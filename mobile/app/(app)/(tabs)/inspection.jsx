import { InspectionScreen } from "@/components/screens/InspectionScreen";
import { forRoles } from "@/components/shell/forRoles";
import { INSPECTION_ROLES } from "@/constants/roles";

export default forRoles(INSPECTION_ROLES, InspectionScreen);
