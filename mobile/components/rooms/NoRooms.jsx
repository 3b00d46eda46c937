import { router } from "expo-router";
import { Button, EmptyState } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useT } from "@/hooks/useT";
import { useRole } from "@/stores/account";

export function NoRooms() {
	const t = useT();
	const canAdd = MANAGER_ROLES.includes(useRole());
	return (
		<EmptyState icon="bed-outline" title={t("rooms.none")} message={t(canAdd ? "rooms.noneHint" : "rooms.askManager")}>
			{canAdd && <Button icon="add" title={t("rooms.add")} onPress={() => router.push("/rooms/new")} />}
		</EmptyState>
	);
}
