import { AssetsScreen } from "@/components/screens/AssetsScreen";
import { forRoles } from "@/components/shell/forRoles";
import { ASSET_ROLES } from "@/constants/roles";

export default forRoles(ASSET_ROLES, AssetsScreen);
