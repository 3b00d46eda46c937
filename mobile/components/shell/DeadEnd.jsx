import { Button, EmptyState, Screen } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { goHome } from "@/utils/navigation";

/** An address that leads nowhere for this user. */
export function DeadEnd({ icon = "compass-outline", code = "not_found" }) {
	const t = useT();
	return (
		<Screen>
			<EmptyState icon={icon} title={t(`errors.${code}`)}>
				<Button title={t("common.goHome")} onPress={goHome} />
			</EmptyState>
		</Screen>
	);
}
