import { useMember } from "@/stores/account";
import { useRoomStore } from "@/stores/rooms";
import { movesFor } from "@/utils/board";

/** The rows of the transition table that the user may apply to this room now. */
export function useMoves(room) {
	const transitions = useRoomStore((state) => state.transitions);
	return movesFor(transitions, room, useMember());
}
