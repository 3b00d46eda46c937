import accounts from "./accounts";
import assets from "./assets";
import common from "./common";
import errors from "./errors";
import scan from "./scan";
import settings from "./settings";

export default {
	...accounts,
	...assets,
	...common,
	...errors,
	...scan,
	...settings,
};
