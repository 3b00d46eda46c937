import { orderService } from "@/services/orders";
import { onStream } from "@/services/stream";
import { compareOrders, matchesQuery } from "@/utils/orders";
import { useAccount } from "./account";
import { createRecordStore } from "./recordStore";

export const orders = createRecordStore({
	name: "orders",
	kind: "order",
	service: orderService,
	matches: matchesQuery,
	compare: compareOrders,
});

// A change that is missed here comes with the next refresh of the list.
onStream("work_order", ({ id, property_id }) => {
	if (property_id === useAccount.getState().propertyId) orders.refreshRecord(id).catch(() => {});
});
onStream("work_order_lost", ({ id }) => orders.remove(id));
