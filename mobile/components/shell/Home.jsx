import { Redirect } from "expo-router";
import { TABS_OF_ROLE } from "@/constants/tabs";
import { useRole } from "@/stores/account";

/** Opens the role's first tab, or the property picker until a property is chosen. */
export function Home() {
	const role = useRole();
	return <Redirect href={role ? `/${TABS_OF_ROLE[role][0]}` : "/properties"} />;
}
