/** Drives the whole app, from its real routes, as a user would. */
import { jest } from "@jest/globals";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { authenticate } from "@/services/session";
import { chooseProperty, refreshAccount } from "@/stores/account";
import { useSession } from "@/stores/session";
import { closeUserStores } from "@/stores/userStore";
import { ADDRESS, PROPERTY } from "./server";

export { screen };

/** Lets promises settle and moves the app's clock on. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(initialUrl = "/") {
	renderRouter("./app", { initialUrl });
	await pass();
}

export async function signIn(email = "sam@example.com") {
	await authenticate(ADDRESS, "/auth/login", { email, password: "right password" });
	await refreshAccount();
	chooseProperty(PROPERTY.id);
}

/** Ends the process, as far as a test can: only what the device has stored is left. */
export async function restart(initialUrl) {
	screen.unmount();
	closeUserStores();
	useSession.setState(useSession.getInitialState());
	await launch(initialUrl);
}

/** Presses the last such control, which is a dialog's own if one is open. */
export async function tap(name, role = "button") {
	fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
	await pass();
}

export async function type(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await pass();
}

export const valueOf = (label) => screen.getByLabelText(label).props.value;
