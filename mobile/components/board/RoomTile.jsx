import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { STATUS_FILLS, STATUS_TONES } from "@/constants/rooms";
import { tinted } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { useStaffName } from "@/hooks/useStaffName";
import { spoken } from "@/utils/spoken";

/** A room on the Board. It fills the cell that it is given. */
export const RoomTile = memo(function RoomTile({ room }) {
	const t = useT();
	const styles = useStyles();
	const tone = STATUS_TONES[room.status];
	const colour = useTheme().colors[STATUS_FILLS[room.status]];
	const housekeeper = useStaffName(room.property_id, room.assigned_to);
	const status = t(`rooms.statuses.${room.status}`);
	const pending = room.pending && t("offline.pending");
	const detail = pending || (housekeeper ?? room.type);

	return (
		<Tap
			label={spoken(t("rooms.one", room), detail, status, room.failure_note && t("rooms.failed"))}
			onPress={() => router.push(`/rooms/${room.id}`)}
			style={[styles.tile, tinted(colour), pending && { borderStyle: "dashed", borderColor: colour }]}
		>
			<Text variant={room.number.length > 4 ? "small" : "heading"} bold numberOfLines={1} style={styles.number}>
				{room.number}
			</Text>
			<View style={styles.corner}>
				{room.failure_note ? (
					<Icon name="alert-circle" size={16} tone="danger" />
				) : (
					<View style={[styles.dot, { backgroundColor: colour }]} />
				)}
			</View>
			<View>
				<Text variant="tiny" tone={pending ? "warning" : "muted"} numberOfLines={1} style={!pending && styles.light}>
					{detail}
				</Text>
				<Text variant="tiny" tone={tone} numberOfLines={1}>
					{status}
				</Text>
			</View>
		</Tap>
	);
});

const useStyles = makeStyles(({ radius, space }) => ({
	tile: { flex: 1, justifyContent: "space-between", padding: space.sm, borderWidth: 1, borderRadius: radius.md },
	number: { marginRight: space.md },
	light: { fontWeight: "400" },
	corner: {
		position: "absolute",
		top: space.xs,
		right: space.xs,
		width: 16,
		height: 16,
		alignItems: "center",
		justifyContent: "center",
	},
	dot: { width: 8, height: 8, borderRadius: radius.pill },
}));
