import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { translate } from "@/locales";
import { toast } from "./overlays";

const resets = new Set();

/** The signed-in user's key prefix, and what was saved under it when they signed in. */
let opened = null;

/**
 * A zustand store whose state belongs to one user on one server. It is saved on every change, survives a restart and
 * a 401, and is emptied when that user leaves. `keep` picks the part of the state that is worth saving.
 */
export function createUserStore(name, initial, keep = (state) => state) {
	const saved = () => ({ ...initial, ...JSON.parse(opened?.saved.get(opened.prefix + name) ?? null) });
	const store = create(saved);
	let resetting = false;

	resets.add(() => {
		resetting = true;
		store.setState(saved(), true);
		resetting = false;
	});
	store.subscribe((state) => {
		if (!opened || resetting) return;
		AsyncStorage.setItem(opened.prefix + name, JSON.stringify(keep(state))).catch(() =>
			toast(translate("errors.storage_failed"), "danger"),
		);
	});
	return store;
}

const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** Reads all of an owner's stores at once, so that screens open from them without waiting. */
export async function openUserStores(owner) {
	const prefix = `${owner}/`;
	const keys = await keysUnder(prefix);
	opened = { prefix, saved: new Map(await AsyncStorage.multiGet(keys)) };
	resets.forEach((reset) => reset());
}

export function closeUserStores() {
	opened = null;
	resets.forEach((reset) => reset());
}

export const eraseUserStores = async (owner) => AsyncStorage.multiRemove(await keysUnder(`${owner}/`));
