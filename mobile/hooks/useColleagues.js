import { useCallback } from "react";
import { refreshColleagues, useStaff } from "@/stores/colleagues";
import { useRefresh } from "./useRefresh";

const NOBODY = [];

/** A property's staff, as `{ id, name, role }`, to choose an assignee from. */
export function useColleagues(propertyId) {
	useRefresh(useCallback(() => refreshColleagues(propertyId), [propertyId]));
	return useStaff((staff) => staff[propertyId] ?? NOBODY);
}
