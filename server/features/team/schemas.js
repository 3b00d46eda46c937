import { z } from "zod";
import { ROLES } from "../../../rules/accounts.js";
import { id } from "../../../rules/fields.js";
import { shortListQuery, timestamp } from "../../platform/http/schemas.js";

export const organisationQuery = shortListQuery.extend({ org_id: id.optional() });

const Place = z.object({ id, org_id: id, email: z.string(), role: z.enum(ROLES), property_ids: z.array(id) });

export const TeamMember = Place.extend({ user_id: id, name: z.string() });

export const Invite = Place.extend({ expires_at: timestamp });
