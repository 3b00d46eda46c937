import { drawBoilerPlate } from "../../bench/plates/index.js";

export const boiler = await drawBoilerPlate();

/** A technician of a new hotel, on the Scan tab. `savedAssets()` gives what the server has for that hotel. */
export async function openScanTab(server, browser, options) {
	const { admin, property } = await server.openHotel();
	const technician = await server.hire(property, "technician");
	const app = await browser.openAs(technician, property, options);
	await app.tab("Scan").click();
	return {
		...app,
		admin,
		technician,
		property,
		labelPhoto: app.page.getByRole("img", { name: "Photo of the label" }),
		savedAssets: async () => (await admin.get(`/assets?property_id=${property.id}`)).items,
	};
}
