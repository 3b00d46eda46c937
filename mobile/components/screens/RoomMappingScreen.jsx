import { Redirect } from "expo-router";
import { useCallback, useState } from "react";
import { PROVIDERS } from "@rules/integrations";
import { MappingForm } from "@/components/integrations/MappingForm";
import { ProviderError } from "@/components/integrations/ProviderError";
import { WithIntegration } from "@/components/integrations/WithIntegration";
import { ErrorState, Screen, Skeleton } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { useRooms } from "@/hooks/useRooms";
import { useT } from "@/hooks/useT";
import { integrationService } from "@/services/integrations";

export function RoomMappingScreen({ property }) {
	return (
		<WithIntegration property={property}>
			{(integration) => (integration ? <RoomLists integration={integration} /> : <Redirect href="/integrations" />)}
		</WithIntegration>
	);
}

/** Loads both sides' rooms. The provider's come with the first read, and are then kept, so no choice is lost. */
function RoomLists({ integration: { id, property_id, provider, room_count, last_error, last_error_detail } }) {
	const t = useT();
	const ours = useRooms(property_id);
	const [theirs, setTheirs] = useState(null);
	const isWanted = room_count > 0 && !theirs;
	const { error, refresh } = useRefresh(
		useCallback(async () => isWanted && setTheirs((await integrationService.rooms(id)).items), [id, isWanted]),
	);

	if (theirs && ours.loaded) {
		return <MappingForm integrationId={id} system={PROVIDERS[provider].name} theirs={theirs} ours={ours.items} />;
	}
	const failure = error ?? ours.error;
	return (
		<Screen title={t("integrations.mapRooms")} back="/integrations">
			<ProviderError error={room_count === 0 && last_error && { code: last_error, detail: last_error_detail }} />
			{failure ? <ErrorState error={failure} onRetry={error ? refresh : ours.refresh} /> : <Skeleton />}
		</Screen>
	);
}
