import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { create } from "zustand";
import { translate } from "@/locales";
import { toast } from "./overlays";

const resets = new Set();

/** Saves that are waiting for their delay. */
const delayed = new Set();
const saveDelayed = () => delayed.forEach((save) => save());
AppState.addEventListener("change", saveDelayed);

/** The signed-in user's key prefix, and what was saved under it when they signed in. */
let opened = null;

/**
 * A zustand store whose state belongs to one user on one server. It is saved on every change, survives a restart and
 * a 401, and is emptied when that user leaves. `keep` picks the part of the state that is worth saving.
 *
 * A large cache gives `saveDelayMs`, to be saved once for a burst of changes, or sooner if the app or the user leaves.
 */
export function createUserStore(name, initial, keep = (state) => state, saveDelayMs = 0) {
	const saved = () => ({ ...initial, ...JSON.parse(opened?.saved.get(opened.prefix + name) ?? null) });
	const store = create(saved);
	let resetting = false;
	let timer;

	resets.add(() => {
		resetting = true;
		store.setState(saved(), true);
		resetting = false;
	});

	function save() {
		clearTimeout(timer);
		delayed.delete(save);
		AsyncStorage.setItem(opened.prefix + name, JSON.stringify(keep(store.getState()))).catch(() =>
			toast(translate("errors.storage_failed"), "danger"),
		);
	}
	store.subscribe(() => {
		if (!opened || resetting || delayed.has(save)) return;
		if (!saveDelayMs) return save();
		delayed.add(save);
		timer = setTimeout(save, saveDelayMs);
	});
	return store;
}

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Reads all of an owner's stores at once, so that screens open from them without waiting. */
export async function openUserStores(owner) {
	saveDelayed();
	const prefix = `${owner}/`;
	const keys = await keysUnder(prefix);
	opened = { prefix, saved: new Map(await AsyncStorage.multiGet(keys)) };
	resets.forEach((reset) => reset());
}

export function closeUserStores() {
	saveDelayed();
	opened = null;
	resets.forEach((reset) => reset());
}

export const eraseUserStores = async (owner) => AsyncStorage.multiRemove(await keysUnder(`${owner}/`));
