import { SCAN_HINTS, SCANNED_FIELDS } from "@rules/assets";
import { Button, Note, Row } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { isUnanswered } from "@/services/http";
import { isRefusedPhoto } from "@/services/photos";
import { readLabel, stopReading } from "@/stores/scanDrafts";
import { doubtAbout } from "@/utils/reading";
import { ReadingProgress } from "./ReadingLabel";

/** How the reading went, and what to do about it. */
export function ReadingOutcome({ propertyId, draft, onRetake }) {
	const t = useT();

	if (draft.status === "reading") {
		return (
			<Row style={{ justifyContent: "space-between" }}>
				<ReadingProgress style={{ flexShrink: 1 }} />
				<Button variant="quiet" title={t("common.cancel")} onPress={() => stopReading(propertyId)} />
			</Row>
		);
	}
	if (draft.status === "failed") {
		return (
			<Note
				tone="danger"
				title={t("scan.failed")}
				message={`${causeOf(t, draft.failure)}. ${t(`scan.hints.${hintFor(draft.failure)}`)}`}
			>
				<Button variant="secondary" icon="refresh" title={t("common.tryAgain")} onPress={() => readLabel(propertyId)} />
				{blamesPhoto(draft.failure) && (
					<Button variant="secondary" icon="camera-outline" title={t("scan.anotherPhoto")} onPress={onRetake} />
				)}
			</Note>
		);
	}

	const open = SCANNED_FIELDS.filter((field) => !draft.touched.includes(field));
	const doubtful = open
		.filter((field) => doubtAbout(draft.reading, field))
		.map((field) => t(`assets.${field}`).toLowerCase());
	// Named here, because on a phone they may be below the fold.
	if (doubtful.length)
		return <Note tone="warning" message={t("scan.readWithDoubts", { fields: doubtful.join(", ") })} />;
	if (open.some((field) => !draft.reading[field])) return <Note message={t("scan.readInPart")} />;
	return <Note tone="success" message={t("scan.read")} />;
}

const causeOf = (t, failure) =>
	["timeout", "cancelled"].includes(failure.code) ? t(`scan.${failure.code}`) : errorText(t, failure);

const blamesPhoto = (failure) => failure.code === "unreadable_label" || isRefusedPhoto(failure);

function hintFor(failure) {
	if (failure.code === "unreadable_label") return SCAN_HINTS.includes(failure.hint) ? failure.hint : "no_label";
	if (isRefusedPhoto(failure)) return "file";
	return isUnanswered(failure) ? "connection" : "later";
}
