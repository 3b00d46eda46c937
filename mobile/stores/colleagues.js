import { accountService } from "@/services/account";
import { createUserStore } from "./userStore";

/** The staff of each property, by its id. */
export const useStaff = createUserStore("colleagues", {});

export const refreshColleagues = async (propertyId) =>
	useStaff.setState({ [propertyId]: await accountService.colleagues(propertyId) });
