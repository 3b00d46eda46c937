/** "Floor 2 · Double" */
export const placeOf = (t, room) => [t("rooms.floorNumber", room), room.type].filter(Boolean).join(" · ");
