import { View } from "react-native";
import { tinted } from "@/constants/tokens";
import { makeStyles } from "@/hooks/useTheme";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

/** One choice among a few `{ value, label, icon }` options, such as a list's filter. It wraps when they do not fit. */
export function Tray({ label, options, value, onChange }) {
	const styles = useTrayStyles();
	return (
		<View role="radiogroup" aria-label={label} style={[styles.tray, styles.wrap]}>
			{options.map((option) => {
				const chosen = option.value === value;
				const tone = chosen ? "accent" : "muted";
				return (
					<Tap
						key={option.value}
						role="radio"
						label={option.label}
						aria-checked={chosen}
						onPress={() => onChange(option.value)}
						style={[styles.item, chosen && styles.chosen]}
					>
						{option.icon && <Icon name={option.icon} size={18} tone={tone} />}
						<Text variant="small" bold tone={tone}>
							{option.label}
						</Text>
					</Tap>
				);
			})}
		</View>
	);
}

/** The tray's look, which the tab bar shares. */
export const useTrayStyles = makeStyles(({ colors, radius, space }) => ({
	tray: {
		flexDirection: "row",
		padding: space.xs,
		backgroundColor: colors.raised,
		borderColor: colors.border,
		borderWidth: 1,
		borderRadius: radius.lg,
	},
	wrap: { flexWrap: "wrap" },
	item: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: space.sm,
		borderWidth: 1,
		borderColor: "transparent",
		borderRadius: radius.md,
	},
	chosen: tinted(colors.highlight),
}));
