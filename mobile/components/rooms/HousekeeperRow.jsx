import { useState } from "react";
import { Button, Card, Dialog, Icon, ListRow, Text } from "@/components/ui";
import { MANAGER_ROLES } from "@/constants/roles";
import { useColleagues } from "@/hooks/useColleagues";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { useRole } from "@/stores/account";
import { toast } from "@/stores/overlays";
import { updateRoom } from "@/stores/rooms";

/** Who cleans a room. A manager taps it to assign someone. */
export function HousekeeperRow({ room }) {
	const t = useT();
	const canAssign = MANAGER_ROLES.includes(useRole());
	const housekeepers = useColleagues(room.property_id).filter(({ role }) => role === "housekeeper");
	const [choosing, setChoosing] = useState(false);
	const choices = [{ id: null, name: t("rooms.unassigned") }, ...housekeepers];
	const close = () => setChoosing(false);

	function assign(memberId) {
		close();
		updateRoom(room, { assigned_to: memberId }).catch((error) => toast(errorText(t, error), "danger"));
	}

	return (
		<>
			<ListRow
				icon="person-outline"
				title={choices.find(({ id }) => id === room.assigned_to)?.name ?? t("rooms.assigned")}
				subtitle={t(canAssign ? "rooms.assign" : "roles.housekeeper")}
				{...(canAssign && { onPress: () => setChoosing(true) })}
			/>
			{choosing && (
				<Dialog
					title={t("rooms.assign")}
					onClose={close}
					actions={<Button grow variant="secondary" title={t("common.cancel")} onPress={close} />}
				>
					<Card flush role="radiogroup" aria-label={t("roles.housekeeper")}>
						{choices.map(({ id, name }) => (
							<ListRow
								key={String(id)}
								role="radio"
								aria-checked={id === room.assigned_to}
								title={name}
								trailing={id === room.assigned_to && <Icon name="checkmark" tone="accent" />}
								onPress={() => assign(id)}
							/>
						))}
					</Card>
					{housekeepers.length === 0 && <Text tone="muted">{t("rooms.noHousekeepers")}</Text>}
				</Dialog>
			)}
		</>
	);
}
