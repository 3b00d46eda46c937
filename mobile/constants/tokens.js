import { Platform } from "react-native";

/** The design tokens. No other file holds a colour. Light shades are dark enough for text at 4.5:1 on their tint. */

/** Colours laid over a photo or the camera, which are the same in both modes. */
const media = { ground: "#000000", onMedia: "#FFFFFF", scrim: "#02061799", guide: "#FBBF24" };

export const PALETTES = {
	dark: {
		...media,
		page: "#0C0F17",
		card: "#151923",
		raised: "#1E2433",
		border: "#283042",
		outline: "#64748B",
		text: "#F8FAFC",
		muted: "#94A3B8",
		accent: "#F59E0B",
		highlight: "#F59E0B",
		accentStart: "#F59E0B",
		accentEnd: "#D97706",
		onAccent: "#0C0F17",
		info: "#38BDF8",
		warning: "#FBBF24",
		review: "#A78BFA",
		success: "#10B981",
		danger: "#FB7185",
	},
	light: {
		...media,
		page: "#F8FAFC",
		card: "#FFFFFF",
		raised: "#F1F5F9",
		border: "#E2E8F0",
		outline: "#8391A7",
		text: "#0F172A",
		muted: "#475569",
		accent: "#A14A07",
		highlight: "#F59E0B",
		accentStart: "#B45309",
		accentEnd: "#92400E",
		onAccent: "#FFFFFF",
		info: "#075985",
		warning: "#92400E",
		review: "#6D28D9",
		success: "#046C4E",
		danger: "#BE123C",
	},
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADIUS = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24, pill: 999 };
export const TYPE = { tiny: 11, small: 13, body: 15, large: 17, heading: 20, title: 24, figure: 30 };
export const TEXT_SCALES = { normal: 1, large: 1.15, largest: 1.35 };
export const MONOSPACE = Platform.select({ ios: "Menlo", default: "monospace" });

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** From `wide` the tabs move to the top; from `split` a screen may use two columns. */
export const BREAKPOINTS = { wide: 600, split: 860 };
export const WIDTHS = { narrow: 460, form: 680, page: 1120 };

/** A colour as a fill and a border, the way statuses and chosen items are drawn. */
export const tinted = (colour) => ({ backgroundColor: `${colour}1A`, borderColor: `${colour}73` });
