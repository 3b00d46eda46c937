import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { LANGUAGES } from "@rules/accounts";

const deviceLanguage = () =>
	getLocales()
		.map((locale) => locale.languageCode)
		.find((code) => LANGUAGES.includes(code)) ?? "en";

/** Choices that belong to the device, and so also apply to the sign-in screen. */
export const usePreferences = create(
	persist(() => ({ language: deviceLanguage(), mode: "dark", textSize: "normal", server: "" }), {
		name: "preferences",
		storage: createJSONStorage(() => AsyncStorage),
		skipHydration: true,
	}),
);
