import { router } from "expo-router";
import { ScrollView, View } from "react-native";
import { AlertBell } from "@/components/alerts/AlertBell";
import { Icon, Row, Tap, Text } from "@/components/ui";
import { useTrayStyles } from "@/components/ui/Tray";
import { TAB_ICONS } from "@/constants/tabs";
import { TYPE } from "@/constants/tokens";
import { useKeyboardOpen } from "@/hooks/useKeyboardOpen";
import { useT } from "@/hooks/useT";
import { useTabs } from "@/hooks/useTabs";
import { makeStyles, useLayout } from "@/hooks/useTheme";
import { useProperty } from "@/stores/account";
import { Logo } from "./Logo";

/** The role's tabs: a tray under the thumb on a phone, and beside the property's name on a wider screen. */
export function TabBar({ state, navigation, insets }) {
	const t = useT();
	const styles = useStyles();
	const tray = useTrayStyles();
	const { wide } = useLayout();
	const property = useProperty();
	const { shown, overflow } = useTabs();
	const keyboardOpen = useKeyboardOpen();
	if (!property || (keyboardOpen && !wide)) return null;

	const route = state.routes[state.index].name;
	const current = overflow.includes(route) ? "settings" : route;
	const describe = (name) =>
		name === "settings" && overflow.length > 0
			? { label: t("tabs.more"), icon: "menu" }
			: { label: t(`tabs.${name}`), icon: TAB_ICONS[name] };
	const tabList = (
		<View role="tablist" style={tray.tray}>
			{shown.map((name) => (
				<Tab
					key={name}
					{...describe(name)}
					wide={wide}
					chosen={name === current}
					onPress={() => navigation.navigate(name)}
				/>
			))}
		</View>
	);

	if (!wide) return <View style={[styles.bottom, { marginBottom: insets.bottom }]}>{tabList}</View>;
	return (
		<Row style={styles.top}>
			<Tap
				label={`${t("properties.switch")}: ${property.name}`}
				onPress={() => router.push("/properties")}
				style={styles.property}
			>
				<Logo size={36} />
				<Text variant="large" numberOfLines={1}>
					{property.name}
				</Text>
				<Icon name="chevron-down" size={16} />
			</Tap>
			<ScrollView horizontal style={styles.scroller}>
				{tabList}
			</ScrollView>
			<AlertBell />
		</Row>
	);
}

function Tab({ label, icon, wide, chosen, onPress }) {
	const styles = useStyles();
	const tray = useTrayStyles();
	const tone = chosen ? "accent" : "muted";
	return (
		<Tap
			role="tab"
			label={label}
			aria-selected={chosen}
			onPress={onPress}
			style={[tray.item, wide ? styles.wideTab : styles.phoneTab, chosen && tray.chosen]}
		>
			<Icon name={chosen ? icon : `${icon}-outline`} size={wide ? 18 : 22} tone={tone} />
			<Text bold tone={tone} numberOfLines={1} allowFontScaling={wide} style={!wide && styles.phoneLabel}>
				{label}
			</Text>
		</Tap>
	);
}

const useStyles = makeStyles(({ colors, space }) => ({
	bottom: { paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
	top: {
		paddingHorizontal: space.xl,
		paddingVertical: space.sm,
		backgroundColor: colors.card,
		borderBottomWidth: 1,
		borderColor: colors.border,
	},
	property: { maxWidth: "35%", flexDirection: "row", alignItems: "center", gap: space.sm },
	scroller: { flexGrow: 0, marginLeft: "auto" },
	wideTab: { paddingHorizontal: space.md },
	phoneTab: { minHeight: 52, flexShrink: 1, flexDirection: "column", gap: 0, paddingHorizontal: 2 },
	// As in the system's own tab bars, these do not grow with the text size: five French labels must fit 360 px.
	phoneLabel: { fontSize: TYPE.tiny, lineHeight: 16 },
}));
