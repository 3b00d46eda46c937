import { useMemo, useState } from "react";
import { useMember } from "@/stores/account";
import { countByStatus, inScope, waitingIn } from "@/utils/board";
import { useColleagues } from "./useColleagues";
import { useRooms } from "./useRooms";

/** The Board's rooms under its filters. A housekeeper's opens on their own rooms. */
export function useBoard(propertyId) {
	const member = useMember();
	const list = useRooms(propertyId);
	useColleagues(propertyId);
	const isHousekeeper = member.role === "housekeeper";
	const [chosen, setChosen] = useState({ scope: "mine", floor: null, status: null });

	const view = useMemo(() => {
		const scoped = inScope(list.items, isHousekeeper ? chosen.scope : "all", member);
		const floors = [...new Set(scoped.map((room) => room.floor))].sort((a, b) => a - b);
		// The chosen floor can vanish, when its last room is deleted or given to someone else.
		const floor = floors.includes(chosen.floor) ? chosen.floor : null;
		const onFloor = floor === null ? scoped : scoped.filter((room) => room.floor === floor);
		const toClean = isHousekeeper ? waitingIn(inScope(list.items, "mine", member), "turning") : [];
		const failed = toClean.filter((room) => room.failure_note);
		return {
			filters: { ...chosen, floor },
			floors,
			counts: countByStatus(onFloor),
			shown: chosen.status ? onFloor.filter((room) => room.status === chosen.status) : onFloor,
			failed,
			next: failed[0] ?? toClean[0],
		};
	}, [list.items, isHousekeeper, chosen, member]);

	return { ...view, list, isHousekeeper, filter: (changes) => setChosen({ ...chosen, ...changes }) };
}
