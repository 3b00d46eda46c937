import { useMemo } from "react";
import { SearchPicker } from "@/components/ui";
import { useRooms } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";

/** A form's choice of room, or of none. */
export function RoomPicker({ propertyId, ...props }) {
	const t = useT();
	const { items } = useRooms(propertyId);
	const options = useMemo(() => items.map(({ id, number }) => ({ value: id, label: number })), [items]);
	return (
		<SearchPicker
			optional
			label={t("orders.fields.room")}
			placeholder={t("orders.noRoom")}
			options={options}
			{...props}
		/>
	);
}
