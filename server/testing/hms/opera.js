import { bearerOf, conditionNamed, grantToken } from "./hotel.js";

// Fewer than the adapter asks for, since OPERA does not say what its largest page is.
const LARGEST_PAGE = 150;

const wordsOf = ({ credentials }) =>
	credentials.uses_inspected
		? { dirty: "Dirty", cleaned: "Clean", ready: "Inspected" }
		: { dirty: "Dirty", ready: "Clean" };

function listed(room, hotel) {
	const occupancy = room.occupied ? "Occupied" : "Vacant";
	return {
		roomId: room.id,
		roomType: { roomType: "STD", pseudoRoom: Boolean(room.notABedroom) },
		housekeeping: {
			housekeepingRoomStatus: {
				housekeepingRoomStatus: room.blocked ? "OutOfOrder" : wordsOf(hotel)[room.condition],
				frontOfficeStatus: occupancy,
				housekeepingStatus: occupancy,
			},
		},
	};
}

function signIn(call, hotel) {
	if (!hotel || call.headers["x-app-key"] !== hotel.credentials.app_key) return { status: 401 };
	const { enterprise_id, scope, username, password } = hotel.credentials;
	const { body, headers } = call;
	const isRight =
		body.grant_type === "password"
			? body.username === username && body.password === password
			: headers.enterpriseid === enterprise_id && body.scope === scope;
	return isRight ? grantToken(call, hotel) : { status: 400 };
}

export const opera = {
	hosts: ["gateway.opera.test"],
	roomId: (number) => number,
	credentials: (key) => ({
		gateway_url: "https://gateway.opera.test",
		hotel_id: "HARBOUR",
		app_key: key,
		client_id: "opera-client",
		client_secret: `client-secret-${key}`,
		enterprise_id: "HHOTELS",
		scope: "urn:opc:hgbu:ws:__myscopes__",
		uses_inspected: true,
	}),

	open: { "POST /oauth/v1/tokens": signIn },
	admits: (call, hotel) =>
		hotel.accepts(bearerOf(call)) &&
		call.headers["x-app-key"] === hotel.credentials.app_key &&
		call.headers["x-hotelid"] === hotel.credentials.hotel_id,

	routes: {
		"GET /hsk/v1/hotels/:hotelId/housekeepingOverview"({ query }, hotel) {
			const matches = hotel.rooms.filter(({ id }) => !query.fromRoomNumber || id === query.fromRoomNumber);
			const offset = Number(query.offset);
			const page = matches.slice(offset, offset + Math.min(query.limit, LARGEST_PAGE));
			if (page.length === 0) return { status: 204 };
			const housekeepingRoomInfo = {
				housekeepingRooms: { room: page.map((room) => listed(room, hotel)) },
				offset,
				count: page.length,
				totalResults: matches.length,
				...(offset + page.length < matches.length && { hasMore: true }),
			};
			return { body: { housekeepingRoomInfo } };
		},

		"PUT /hsk/v1/hotels/:hotelId/rooms/status"({ body }, hotel) {
			const condition = conditionNamed(wordsOf(hotel), body.housekeepingRoomStatus);
			if (!condition || hotel.refusesWrites)
				return { body: { warnings: [{ code: "HSK1", shortText: "Not allowed" }] } };
			for (const { roomId } of body.roomList) hotel.write(hotel.roomWithId(roomId), condition);
			return { body: { links: [] } };
		},
	},
};
