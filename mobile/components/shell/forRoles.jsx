import { Redirect } from "expo-router";
import { useProperty, useRole } from "@/stores/account";
import { DeadEnd } from "./DeadEnd";

/**
 * A route for a screen that works within one property. The screen gets that `property`, starts afresh when it changes,
 * and is shown only to `roles`, however the user reached it.
 */
export function forRoles(roles, Screen) {
	return function Route() {
		const property = useProperty();
		const role = useRole();
		if (!property) return <Redirect href="/properties" />;
		if (!roles.includes(role)) return <DeadEnd icon="lock-closed-outline" code="not_allowed" />;
		return <Screen key={property.id} property={property} />;
	};
}
