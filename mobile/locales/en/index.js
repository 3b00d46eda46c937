import accounts from "./accounts";
import alerts from "./alerts";
import assets from "./assets";
import common from "./common";
import errors from "./errors";
import integrations from "./integrations";
import maintenance from "./maintenance";
import navigation from "./navigation";
import offline from "./offline";
import reports from "./reports";
import rooms from "./rooms";
import scan from "./scan";
import settings from "./settings";
import team from "./team";
import workOrders from "./workOrders";

export default [
	accounts,
	alerts,
	assets,
	common,
	errors,
	integrations,
	maintenance,
	navigation,
	offline,
	reports,
	rooms,
	scan,
	settings,
	team,
	workOrders,
];
