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

export const rename = async (name) => useAccount.setState({ me: await accountService.updateMe({ name }) });

/** Takes any of `phone`, `sms_consent` and `push_enabled`. */
export const changeNotifications = async (fields) => useAccount.setState({ me: await accountService.updateMe(fields) });

export async function setPassword(fields) {
	await accountService.setPassword(fields);
	useAccount.setState(({ me }) => ({ me: { ...me, password_required: false } }));
}

/** Sends the user to the property picker, which loads the organisation that they have just gained. */
const showPicker = () => chooseProperty(null);

export const acceptInvite = (token) => accountService.acceptInvite(token).then(showPicker);

export const createOrganisation = (name, key) =>
	accountService.createOrganisation({ name, language: usePreferences.getState().language }, key).then(showPicker);

function putProperty(property) {
	const properties = useAccount.getState().properties ?? [];
	const known = properties.some(({ id }) => id === property.id);
	useAccount.setState({
		properties: known
			? properties.map((each) => (each.id === property.id ? property : each))
			: [...properties, property],
	});
}

export const updateProperty = async (id, fields) => putProperty(await accountService.updateProperty(id, fields));

/** A retry may find the property already made by a try whose reply was lost, without what was edited since. */
export async function createProperty(fields, { key, retry }) {
	const created = await accountService.createProperty(fields, key);
	putProperty(retry ? await accountService.updateProperty(created.id, fields) : created);
	chooseProperty(created.id);
}
