import { ScrollView } from "react-native";
import { Tap, Text } from "@/components/ui";
import { useTrayStyles } from "@/components/ui/Tray";
import { useT } from "@/hooks/useT";
import { makeStyles, useLayout } from "@/hooks/useTheme";

/** One floor, or all of them (null). A tower's floors scroll sideways. */
export function FloorFilter({ floors, value, onChange }) {
	const t = useT();
	const tray = useTrayStyles();
	const styles = useStyles();
	const { wide } = useLayout();
	return (
		<ScrollView
			horizontal
			role="radiogroup"
			aria-label={t("rooms.floor")}
			showsHorizontalScrollIndicator={wide}
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
			{[null, ...floors].map((floor) => {
				const chosen = floor === value;
				const label = floor === null ? t("board.allFloors") : t("rooms.floorNumber", { floor });
				return (
					<Tap
						key={label}
						role="radio"
						label={label}
						aria-checked={chosen}
						onPress={() => onChange(floor)}
						style={[tray.item, styles.chip, chosen && tray.chosen]}
					>
						<Text variant="small" bold tone={chosen ? "accent" : "muted"} numberOfLines={1}>
							{label}
						</Text>
					</Tap>
				);
			})}
		</ScrollView>
	);
}

const useStyles = makeStyles(({ colors, space }) => ({
	strip: { flexGrow: 0, flexShrink: 0 },
	chips: { gap: space.sm },
	chip: { flexGrow: 0, paddingHorizontal: space.md, backgroundColor: colors.card, borderColor: colors.border },
}));
