import { distance } from "fastest-levenshtein";
import { keyOf, wordsOf } from "./words.js";

const list = (words) => words.trim().split(/\s+/);

export const LEGAL_FORMS = list(`
	INCORPORATED CORPORATION COMPANY LIMITED GMBH CORP INC LLC LTDA LTD PLC SPA SRL SARL SAS CO AG KG SA SL BV NV AB OY LP`);

/** Words that follow a brand in a company's name. */
export const TRADE_WORDS = list(`
	MANUFACTURING MFG INDUSTRIES INTERNATIONAL ELECTRONICS ELECTRIC APPLIANCES PRODUCTS TECHNOLOGIES TECHNOLOGY
	COMMUNICATIONS SYSTEMS SOLUTIONS SALES GROUP HOLDINGS MOTORS PUMPS BOILERS HEATING AMERICA EUROPE USA CANADA
	AIRCONDITIONING WATERHEATER REFRIGERATION ELEVATOR LAUNDRY FOODSERVICE`);

/** Bodies whose marks and addresses are on plates that they did not make. */
const CERTIFIERS = list(`
	UL CUL ULC CULUS CSA ETL INTERTEK UNDERWRITERS LABORATORIES AHRI ARI GAMA AGA CGA ANSI ASME ASHRAE NSF NEMA IEC ISO
	TUV VDE DVGW KIWA WRAS NOM ANCE NYCE EAC UKCA ROHS WEEE FCC CCC DOE EPA FTC IAPMO SCAQMD EUROVENT ENERGYSTAR
	ENERGYGUIDE ENERGUIDE AHRIDIRECTORY AHRINET WARNINGS CE FC RCM SAA KEMA DOLBY HDMI WIFI BLUETOOTH`);

/** What plates print in large type besides the maker, in the four languages of the reader. */
const PLATE_WORDS = list(`
	a an and or of to in on by for with not no nr the this that is be do only use used see all any new off out up per
	model mod serial ser number type series part item code date product name rating rated plate data label unit
	warning caution danger notice attention important instructions manual read before safety risk fire shock hazard
	made assembled manufactured designed printed listed certified approved tested design patent registered standard
	water heater heating heat cooling cool air conditioner conditioning condensing condenser boiler furnace pump motor
	gas natural propane oil electric electrical storage tank tankless automatic instantaneous circulator circulating
	washer dryer washing machine dishwasher oven range microwave fryer coffee ice maker refrigerator freezer fridge
	television chiller fan blower handler compressor generator lift elevator dehumidifier appliance equipment device
	room split package packaged terminal central indoor outdoor household commercial residential industrial domestic
	volts volt voltage amps amp current hertz frequency phase watts watt power supply input output capacity pressure
	btu btuh rpm psi psig max min maximum minimum total upper lower high low hot cold inlet outlet test working speed
	frame class duty cont continuous service factor efficiency efficient premium energy star guide inverter induction
	single three thermally protected insulation ambient enclosure bearing weight refrigerant charge factory circuit
	quality control passed pass professional classic plus pro ultra super smart eco digital performance platinum
	reset open close start stop switch adapter switching router modem network wireless gateway module laser meter
	fiber fibre optical ethernet port usb lan wan mac ssid password key version scan here home system alarm status
	wiring waring warming warranty diagram vessel square generic minor classes tenant espresso simplex duplex construction
	compliant certification conforms efficacy drain filter valve relief ground earth front rear top bottom side
	prod spec cat catalog qc line panel lot batch ref rev encl des nom eff dom mfd fla rla lra cap press temp rise
	china usa mexico canada germany italy france spain japan korea thailand taiwan turkey poland brazil vietnam india
	american general national united states universal year years warranty property hotel asset tag inspected tel fax
	de del la el le les en et y du des para pour por par con avec und fur mit der die das
	modelo serie numero tipo hecho fabricado advertencia peligro precaucion calentador agua caldera bomba lavadora
	secadora aire acondicionado refrigerador horno tension potencia corriente frecuencia presion capacidad fecha
	modele fabrique avertissement chauffe eau chaudiere pompe moteur climatiseur puissance pression lave linge gaz
	modell typ serien seriennummer achtung warnung pumpe kessel heizkessel leistung spannung baujahr hergestellt
	gewicht drehzahl frequenz phasen nenn strom inhalt druck poids peso fases intensite frequence capacite`);

const COMMON = new Set([...LEGAL_FORMS, ...TRADE_WORDS, ...CERTIFIERS, ...PLATE_WORDS].map(keyOf));
const LONG_COMMON = [...COMMON].filter((word) => word.length >= 5);
const CERTIFIER_KEYS = new Set(CERTIFIERS.map(keyOf));

/** A row of conformity marks, which OCR reads as one word. */
const MARKS = /^(?:C?ULUS|C?RUS|CE(?:FC|EAC|UK|CCC|.?$))/;

export const namesCertifier = (text) =>
	MARKS.test(keyOf(text)) || wordsOf(text).some((word) => CERTIFIER_KEYS.has(word));

/** Whether a key is a plate's ordinary word, or several of them with the spaces dropped. */
export function isCommon(key) {
	if (COMMON.has(key)) return true;
	const reached = [0];
	for (let end = 3; end <= key.length; end += 1) {
		if (reached.some((start) => end - start >= 2 && COMMON.has(key.slice(start, end)))) reached.push(end);
	}
	return key.length >= 7 && reached.at(-1) === key.length;
}

/** As `isCommon`, allowing for a misread letter. */
export const resemblesCommon = (key, edits = key.length >= 8 ? 2 : 1) =>
	isCommon(key) || (key.length >= 4 && LONG_COMMON.some((word) => distance(word, key) <= edits));
