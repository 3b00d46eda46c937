import { ScanScreen } from "@/components/screens/ScanScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ASSET_ROLES } from "@/constants/roles";

export default forRoles(ASSET_ROLES, ScanScreen);
