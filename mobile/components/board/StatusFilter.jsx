import { View } from "react-native";
import { ROOM_STATUSES } from "@rules/rooms";
import { Tap, Text } from "@/components/ui";
import { useTrayStyles } from "@/components/ui/Tray";
import { STATUS_TONES } from "@/constants/rooms";
import { tinted } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout, useTheme } from "@/hooks/useTheme";

/** The count of each status. A tap shows only that status, and another shows them all again. */
export function StatusFilter({ counts, value, onChange }) {
	const t = useT();
	const tray = useTrayStyles();
	const styles = useStyles();
	const { colors } = useTheme();
	const { wide } = useLayout();
	return (
		<View role="group" aria-label={t("board.statusFilter")} style={tray.tray}>
			{ROOM_STATUSES.map((status) => {
				const name = t(`rooms.statuses.${status}`);
				const tone = STATUS_TONES[status];
				const chosen = status === value;
				return (
					<Tap
						key={status}
						role="checkbox"
						label={`${counts[status]} ${name}`}
						aria-checked={chosen}
						onPress={() => onChange(chosen ? null : status)}
						style={[tray.item, wide ? styles.wide : styles.narrow, chosen && tinted(colors[tone])]}
					>
						<Text variant={wide ? "title" : "heading"} tone={tone}>
							{counts[status]}
						</Text>
						<Text variant={wide ? "body" : "tiny"} bold tone={chosen ? "text" : "muted"} numberOfLines={1}>
							{name}
						</Text>
					</Tap>
				);
			})}
		</View>
	);
}

const useStyles = makeStyles(({ space }) => ({
	wide: { flexBasis: 0, gap: space.sm, paddingVertical: space.sm },
	narrow: { flexDirection: "column", flexShrink: 1, gap: 0, paddingHorizontal: 2, paddingVertical: space.xs },
}));
