import { accountService } from "@/services/account";
import { usePreferences } from "./preferences";
import { createUserStore } from "./userStore";

/** The user, their properties (null until first loaded) and the one they are working in. */
export const useAccount = createUserStore("account", {
	me: null,
	properties: null,
	propertyId: null,
	unsentLanguage: null,
});

const selectProperty = ({ properties, propertyId }) => properties?.find(({ id }) => id === propertyId);

/** A user has one membership, and so one role, in each organisation. */
const selectMember = (state) => state.me?.members.find((member) => member.org_id === selectProperty(state)?.org_id);

export const useProperty = () => useAccount(selectProperty);
export const useMember = () => useAccount(selectMember);
export const useRole = () => useMember()?.role;

export const chooseProperty = (propertyId) => useAccount.setState({ propertyId });

/** Loads the user and their properties. A language chosen offline is sent; otherwise the account's own applies. */
export async function refreshAccount() {
	const sent = useAccount.getState().unsentLanguage;
	const [me, properties] = await Promise.all([
		sent ? accountService.updateMe({ language: sent }) : accountService.me(),
		accountService.properties(),
	]);
	const chosenMeanwhile = useAccount.getState().unsentLanguage !== sent;
	useAccount.setState({ me, properties, ...(!chosenMeanwhile && { unsentLanguage: null }) });

	const member = selectMember(useAccount.getState()) ?? me.members[0];
	if (member?.language && !chosenMeanwhile) usePreferences.setState({ language: member.language });
}

export function chooseLanguage(language) {
	usePreferences.setState({ language });
	useAccount.setState({ unsentLanguage: language });
	// If this fails, the choice stays unsent and goes with the next refresh.
	refreshAccount().catch(() => {});
}

export async function createProperty(fields, key) {
	const property = await accountService.createProperty(fields, key);
	useAccount.setState(({ properties }) => ({
		properties: [...(properties ?? []).filter(({ id }) => id !== property.id), property],
		propertyId: property.id,
	}));
}
