import { translators } from "@/locales";
import { usePreferences } from "@/stores/preferences";

/** `t(key, values)` in the user's language. The component redraws when that changes. */
export const useT = () => usePreferences((state) => translators[state.language]);
