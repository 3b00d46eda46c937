import { Note } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";

/** A failure, with the hotel system's own words for it if it gave any. Its children are its buttons. */
export function ProviderError({ error, tone = "danger", children }) {
	const t = useT();
	if (!error) return null;
	return (
		<Note tone={tone} title={errorText(t, error)} message={error.detail}>
			{children}
		</Note>
	);
}
