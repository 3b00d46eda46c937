import { StyleSheet, useWindowDimensions } from "react-native";
import { BREAKPOINTS, PALETTES, RADIUS, SPACE, TEXT_SCALES, TYPE } from "@/constants/tokens";
import { usePreferences } from "@/stores/preferences";

const themes = {};

function themeFor({ mode, textSize }) {
	return (themes[`${mode} ${textSize}`] ??= {
		mode,
		colors: PALETTES[mode],
		space: SPACE,
		radius: RADIUS,
		type: Object.fromEntries(
			Object.entries(TYPE).map(([name, size]) => [name, Math.round(size * TEXT_SCALES[textSize])]),
		),
	});
}

export const useTheme = () => usePreferences(themeFor);

/** Turns `theme => styles` into a hook. Each theme's sheet is built once, however many components use it. */
export function makeStyles(build) {
	const sheets = new Map();
	return function useStyles() {
		const theme = useTheme();
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
		return sheets.get(theme);
	};
}

export function useLayout() {
	const { width } = useWindowDimensions();
	return { width, wide: width >= BREAKPOINTS.wide, split: width >= BREAKPOINTS.split };
}
