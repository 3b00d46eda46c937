/** Every refusal that the API can give. The app translates by code, so a new code needs a string in each language. */
import * as alerts from "./errors/alerts.js";
import * as general from "./errors/general.js";
import * as integrations from "./errors/integrations.js";
import * as maintenance from "./errors/maintenance.js";
import * as rooms from "./errors/rooms.js";
import * as team from "./errors/team.js";
import * as workOrders from "./errors/work-orders.js";

const AREAS = [general, team, rooms, workOrders, maintenance, alerts, integrations];

/** `code: [HTTP status, English message]` */
export const ERRORS = Object.assign({}, ...AREAS.map((area) => area.errors));

/** What can be wrong with one field, as `code: English text`. `{limit}` is the bound that was passed. */
export const FIELD_ERRORS = Object.assign({}, ...AREAS.map((area) => area.fieldErrors));
