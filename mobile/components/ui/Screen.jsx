import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AlertBell } from "@/components/alerts/AlertBell";
import { TYPE, WIDTHS } from "@/constants/tokens";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout } from "@/hooks/useTheme";
import { goBack } from "@/utils/navigation";
import { IconButton } from "./Button";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

/**
 * A screen's header, its content in a centred column, and a `footer` that stays above the keyboard.
 *
 * `back` shows the back button, and is where it leads if the screen was opened by a link. `width` is a key of WIDTHS.
 * Turn `scroll` off when the content scrolls itself, as a PagedList does.
 */
export function Screen({ title, subtitle, back, actions, footer, width = "form", scroll = true, children }) {
	const t = useT();
	const styles = useStyles();
	const { wide } = useLayout();
	// On a wider screen the tabs are at the top, with the bell beside them.
	const abovePhoneTabs = use(BottomTabBarHeightContext) !== undefined && !wide;
	const column = [styles.column, { maxWidth: WIDTHS[width] }];
	return (
		<View style={[styles.screen, { paddingBottom: useBottomInset(abovePhoneTabs) }]}>
			{title ? (
				<Row style={[column, styles.header]}>
					{back && (
						<IconButton icon="arrow-back" label={t("common.back")} onPress={() => goBack(back)} style={styles.back} />
					)}
					<Stack grow gap={null}>
						<Text role="heading" aria-level={1} variant="title" numberOfLines={2} style={!wide && styles.phoneTitle}>
							{title}
						</Text>
						{subtitle ? (
							<Text variant="small" tone="muted" numberOfLines={1}>
								{subtitle}
							</Text>
						) : null}
					</Stack>
					{actions}
					{abovePhoneTabs && <AlertBell />}
				</Row>
			) : null}
			{scroll ? (
				<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.scrolled]}>
					{children}
				</ScrollView>
			) : (
				<Stack grow style={column}>
					{children}
				</Stack>
			)}
			{footer ? (
				<View style={styles.footer}>
					<Stack gap="sm" style={column}>
						{footer}
					</Stack>
				</View>
			) : null}
		</View>
	);
}

/** Room for the home bar, unless the tab tray or the keyboard already lies between it and the screen. */
function useBottomInset(abovePhoneTabs) {
	const { bottom } = useSafeAreaInsets();
	return useKeyboardOpen() || abovePhoneTabs ? 0 : bottom;
}

const useStyles = makeStyles(({ colors, space, type }) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	column: { width: "100%", alignSelf: "center", paddingHorizontal: space.lg },
	header: { minHeight: 64, paddingVertical: space.sm },
	// Capped, so that a long word still fits beside a button at the largest text size.
	phoneTitle: { fontSize: Math.min(type.heading + 2, TYPE.title), lineHeight: 30 },
	back: { marginLeft: -space.md },
	scrolled: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
	footer: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
}));
