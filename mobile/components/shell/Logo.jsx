import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

/** The reception bell of the app's icon. */
export function Logo({ size }) {
	const { colors } = useTheme();
	return (
		<Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
			<Rect width={48} height={48} rx={14} fill={colors.accent} />
			<Path
				fill={colors.onAccent}
				d="M21 12h6v2.5h-2v2.6A13 13 0 0 1 37 30H11a13 13 0 0 1 12-12.9v-2.6h-2zM10.5 32h27a1.5 1.5 0 0 1 0 3h-27a1.5 1.5 0 0 1 0-3z"
			/>
		</Svg>
	);
}
