import { useLayout } from "@/hooks/useTheme";
import { Button, IconButton } from "./Button";

/** A header's button for a new record. A phone's header also holds the bell, so there it is only the icon. */
export function AddButton({ title, onPress }) {
	const { wide } = useLayout();
	return wide ? (
		<Button variant="secondary" icon="add" title={title} onPress={onPress} />
	) : (
		<IconButton icon="add-circle-outline" tone="accent" label={title} onPress={onPress} />
	);
}
