import { z } from "zod";
import { id, optionalText, requiredText, text } from "./fields.js";
import { LIMITS } from "./limits.js";
import { meterHours } from "./maintenance.js";

/** A scanned field at or above this confidence is sure; the form asks the user to check any other. */
export const SURE = 0.8;

export const SCANNED_FIELDS = ["manufacturer", "model", "serial"];

/** The specs that the reader looks for. Users may add rows under any other name. */
export const SPEC_KEYS = [
	"voltage",
	"phase",
	"frequency",
	"amps",
	"power",
	"btu",
	"hp",
	"rpm",
	"pressure",
	"capacity",
	"refrigerant",
	"manufactured",
];

/** What a label can say that its machine is. The app suggests the asset's name from it. */
export const EQUIPMENT_KINDS = [
	"boiler",
	"water_heater",
	"furnace",
	"air_conditioner",
	"heat_pump",
	"air_handler",
	"chiller",
	"fan",
	"dehumidifier",
	"pump",
	"motor",
	"compressor",
	"generator",
	"lift",
	"washer",
	"dryer",
	"dishwasher",
	"oven",
	"microwave",
	"fryer",
	"coffee_machine",
	"ice_machine",
	"fridge",
	"freezer",
	"television",
];

/** Why a photo could not be read: the `hint` of an `unreadable_label` error. */
export const SCAN_HINTS = ["no_label", "closer", "glare", "blur", "dark"];

const specs = z.record(requiredText(), text()).superRefine((rows, context) => {
	if (Object.keys(rows).length > LIMITS.specs) {
		context.addIssue({ code: "custom", message: "too_many", maximum: LIMITS.specs });
	}
});

/** The fields that a user can edit. */
export const assetFields = z.object({
	name: requiredText(),
	manufacturer: optionalText(),
	model: optionalText(),
	serial: optionalText(),
	location: optionalText(),
	specs: specs.optional(),
});

/** An `hour_meter` is logged as a reading, under the same rules as any other. */
export const assetChanges = assetFields.extend({ hour_meter: meterHours.nullish() });

export const newAssetSchema = assetChanges.extend({
	property_id: id,
	scan_confidence: z.number().min(0).max(1).nullish(),
});
