import { squash } from "./fields/text.js";

/**
 * Words that name a kind of machine, matched without spaces. Whole machines come before the parts that their plates
 * also list, so a condenser's compressor and fan motor don't name it.
 */
const MACHINES = {
	water_heater: /WATERHEATER|CHAUFFEEAU|CALENTADOR|TERMOELECTRICO|WARMWASSERSPEICHER|DURCHLAUFERHITZER|WASSERERWARMER/,
	furnace: /FURNACE|FOURNAISE|GENERATEURDAIRCHAUD/,
	boiler: /BOILER|CHAUDIERE|CALDERA|HEIZKESSEL|BRENNWERT/,
	dehumidifier: /DEHUMIDIFIER|DESHUMIDIFICA|ENTFEUCHTER/,
	chiller: /CHILLER|ENFRIADORA|REFROIDISSEUR|KALTWASSERSATZ/,
	air_handler: /AIRHANDL|FANCOIL|VENTILOCONVE|MANEJADORA|TRAITEMENTDAIR/,
	dishwasher: /DISHWASH|DISHMACHINE|LAVEVAISSELLE|LAVAVAJILLAS|GESCHIRRSPUL/,
	washer: /WASHER|WASHINGMACHINE|LAVELINGE|LAVEUSE|LAVADORA|WASCHMASCHINE/,
	dryer: /DRYER|SECHELINGE|SECHEUSE|SECADORA|TROCKNER/,
	heat_pump: /HEATPUMP|POMPEACHALEUR|THERMOPOMPE|BOMBADECALOR|WARMEPUMPE/,
	air_conditioner: /AIRCONDITION|CONDENSINGUNIT|CLIMATISEUR|ACONDICIONAD|KLIMAGERAT|KLIMAANLAGE/,
	microwave: /MICROWAVE|MICROO?NDES|MICROONDAS|MIKROWELLE/,
	fryer: /FRYER|FRITEUSE|FREIDORA|FRITTEUSE/,
	coffee_machine: /COFFEE(?:MA|BREWER)|ESPRESSO|MACHINEACAFE|CAFETIERE|CAFETERA|KAFFEE(?:MASCHINE|VOLL)/,
	oven: /(?<!PR|W)OVEN|HORNO|BACKOFEN|CUISINIERE|(?:GAS|ELECTRIC)RANGE/,
	fridge: /REFRIGERA(?:TOR|TEUR|DOR)|FRIDGE|MINIBAR|FRIGORIFICO|KUHLSCHRANK/,
	freezer: /FREEZER|CONGELA(?:TEUR|DOR)|GEFRIER/,
	ice_machine: /ICE(?:MACHINE|MAKER|CUBER)|MACHINEAGLA|DEHIELO|EISWURFEL/,
	television: /TELEVIS(?:ION|OR|EUR)|(?:LED|LCD|COLOU?R|SMART)TV|FERNSEH/,
	generator: /GENERATOR|GENERATINGSET|ELECTROGEN[EO]|STROMERZEUGER/,
	lift: /ELEVATOR|(?:PASSENGER|GOODS|SERVICE)LIFT|^LIFT|ASCENS(?:EUR|OR)|AUFZUG/,
};

const PARTS = {
	pump: /PUMP|POMPE|BOMBA|CIRCULAT(?:OR|EUR)/,
	compressor: /COMPRESS?(?:OR|EUR)|KOMPRESSOR|VERDICHTER/,
	fan: /^FAN|FAN$|VENTILAT(?:OR|EUR)|VENTILADOR/,
	motor: /MOTOR|MOTEUR|^3MOT/,
};

/** A plate with a refrigerant or a gas supply belongs to a larger machine than the parts it lists. */
const LARGER_MACHINE = /REFRIGERANT|R410A|R134A|BTU|MANIFOLD|[RL]{2}A(?:\d|$)|AMPACITY/;

/** The kind of machine that a label's words name, as one of EQUIPMENT_KINDS, or null. */
export function findKind(lines) {
	const texts = lines.map(({ text }) => squash(text));
	const printed = (pattern) => texts.some((text) => pattern.test(text));
	const firstOf = (kinds) => Object.keys(kinds).find((kind) => printed(kinds[kind])) ?? null;
	return firstOf(MACHINES) ?? (printed(LARGER_MACHINE) ? null : firstOf(PARTS));
}
