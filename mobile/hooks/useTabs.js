import { TABS_OF_ROLE } from "@/constants/tabs";
import { useRole } from "@/stores/account";
import { useT } from "./useT";
import { useLayout, useTheme } from "./useTheme";

const PHONE_TABS = 4;

/** Generous guesses at the top bar, in points: all but its tabs, a tab without its label, and a letter per point of type. */
const BESIDE_TABS = 290;
const TAB_FRAME = 50;
const LETTER_WIDTH = 0.56;

/** The role's tabs: those `shown` in the tray, and the `overflow` that does not fit, which is listed above the settings. */
export function useTabs() {
	const t = useT();
	const { type } = useTheme();
	const { width, wide } = useLayout();
	const tabs = TABS_OF_ROLE[useRole()] ?? [];

	const widthOf = (name) => TAB_FRAME + t(`tabs.${name}`).length * LETTER_WIDTH * type.body;
	const fitsUpTo = (_name, index) =>
		tabs.slice(0, index + 1).reduce((used, name) => used + widthOf(name), BESIDE_TABS + widthOf("settings")) <= width;
	const room = wide ? Math.max(1, tabs.filter(fitsUpTo).length) : PHONE_TABS;
	return { shown: [...tabs.slice(0, room), "settings"], overflow: tabs.slice(room) };
}
