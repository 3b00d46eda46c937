import { useAccount } from "@/stores/account";

/** An order's own property and the user's membership there. A link may open an order of another than the current one. */
export function useOrderProperty({ property_id }) {
	const property = useAccount(({ properties }) => properties?.find(({ id }) => id === property_id));
	const member = useAccount(({ me }) => me?.members.find(({ org_id }) => org_id === property?.org_id));
	return { timeZone: property?.time_zone ?? "UTC", member: member ?? {} };
}
