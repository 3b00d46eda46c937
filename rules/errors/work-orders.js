export const errors = {
	order_closed: [409, "This work order is closed and can no longer be changed"],
	priority_locked: [403, "Only a manager can set an occupied room's work order below high priority"],
	room_has_open_orders: [409, "This room has open work orders. Close them before deleting it"],
	photo_record_required: [400, "Name the photo's record with either work_order_id or asset_id"],
};

export const fieldErrors = {
	room_elsewhere: "is not a room of this property",
	asset_elsewhere: "is not an asset of this property",
	assignee_elsewhere: "does not work at this property",
	resolution_required: "is required to complete a work order",
};
