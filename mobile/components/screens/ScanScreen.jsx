import { useState } from "react";
import { Capture } from "@/components/scan/Capture";
import { ReadingLabel } from "@/components/scan/ReadingLabel";
import { Review } from "@/components/scan/Review";
import { scanPhoto, useScanDraft } from "@/stores/scanDrafts";

/** Camera, then "Reading label…", then the form. The draft decides which, so a scan resumes wherever it was left. */
export function ScanScreen({ property }) {
	const draft = useScanDraft(property.id);
	const [retaking, setRetaking] = useState(false);

	async function read(picked) {
		await scanPhoto(property.id, picked);
		setRetaking(false);
	}

	if (!draft) return <Capture onPhoto={read} />;
	if (retaking) return <Capture onPhoto={read} onCancel={() => setRetaking(false)} />;
	if (!draft.reviewing) return <ReadingLabel propertyId={property.id} photo={draft.photo} />;
	return <Review key={draft.key} propertyId={property.id} draft={draft} onRetake={() => setRetaking(true)} />;
}
