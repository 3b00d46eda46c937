import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "@/hooks/useTheme";

/** An Ionicon. It is decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = "muted" }) {
	const { colors } = useTheme();
	return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
