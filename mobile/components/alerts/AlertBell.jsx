import { router } from "expo-router";
import { View } from "react-native";
import { MOST_UNREAD } from "@rules/alerts";
// By file, because Screen, one of the shared parts, draws the bell.
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import { TYPE } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles } from "@/hooks/useTheme";
import { useUnread } from "@/stores/alerts";

/** Opens the alert list, and shows how many alerts are unread. */
export function AlertBell() {
	const t = useT();
	const styles = useStyles();
	const count = useUnread((state) => state.count);
	const unread = count < MOST_UNREAD ? String(count) : `${MOST_UNREAD - 1}+`;
	return (
		<Tap
			label={count > 0 ? t("alerts.bell", { unread }) : t("alerts.title")}
			onPress={() => router.push("/alerts")}
			style={styles.bell}
		>
			<Icon name={count > 0 ? "notifications" : "notifications-outline"} size={24} tone="text" />
			{count > 0 && (
				<View style={styles.count}>
					<Text variant="tiny" tone="onAccent" allowFontScaling={false} style={styles.figure}>
						{unread}
					</Text>
				</View>
			)}
		</Tap>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	bell: { alignItems: "center", justifyContent: "center" },
	count: {
		position: "absolute",
		top: 2,
		right: 0,
		minWidth: 18,
		alignItems: "center",
		paddingHorizontal: space.xs,
		backgroundColor: colors.accent,
		borderRadius: radius.pill,
	},
	figure: { fontSize: TYPE.tiny, lineHeight: 18 },
}));
