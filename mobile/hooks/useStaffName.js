import { useStaff } from "@/stores/colleagues";

/** A colleague's name from the cache, which the screen keeps fresh with useColleagues. */
export const useStaffName = (propertyId, memberId) =>
	useStaff((staff) => (memberId ? staff[propertyId]?.find(({ id }) => id === memberId)?.name : undefined));
