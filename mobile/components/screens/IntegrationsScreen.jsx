import { router } from "expo-router";
import { PROVIDER_IDS, PROVIDERS } from "@rules/integrations";
import { ProviderError } from "@/components/integrations/ProviderError";
import { Conflicts, WaitingWrites } from "@/components/integrations/SyncLists";
import { WithIntegration } from "@/components/integrations/WithIntegration";
import {
	Badge,
	Button,
	Card,
	DangerButton,
	ErrorNote,
	ListRow,
	Note,
	Row,
	Screen,
	Section,
	Text,
} from "@/components/ui";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { NO_FIELDS, useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";
import { useOnline } from "@/stores/connection";
import { disconnectSystem, retrySync, syncNow } from "@/stores/integrations";
import { formatMoment } from "@/utils/dates";

const STATUS_TONES = { connected: "success", error: "danger" };

const openCredentials = (provider) => router.push({ pathname: "/integrations/connect", params: { provider } });
const openMapping = () => router.push("/integrations/rooms");

export function IntegrationsScreen({ property }) {
	return (
		<WithIntegration property={property}>
			{(integration, loading) =>
				integration ? <Connected {...{ property, integration, loading }} /> : <Providers property={property} />
			}
		</WithIntegration>
	);
}

function Providers({ property }) {
	const t = useT();
	return (
		<Screen title={t("menu.integrations")} subtitle={property.name} back="/settings">
			<Text tone="muted">{t("integrations.intro")}</Text>
			<Section title={t("integrations.choose")}>
				<Card flush>
					{PROVIDER_IDS.map((id) => (
						<ListRow key={id} icon="business-outline" title={PROVIDERS[id].name} onPress={() => openCredentials(id)} />
					))}
				</Card>
			</Section>
		</Screen>
	);
}

function Connected({ property, integration, loading }) {
	const t = useT();
	const online = useOnline();
	const { provider, status, syncing, last_sync_at, room_count, mapped_count, webhook_url } = integration;
	const system = PROVIDERS[provider].name;
	const zone = property.time_zone;
	const sync = useForm({ schema: NO_FIELDS, defaults: {}, onSubmit: (_values, { intent }) => intent(integration) });
	const disconnect = useConfirmedAction(
		{
			title: t("integrations.disconnectTitle", { system }),
			message: t("integrations.disconnectMessage"),
			action: t("integrations.disconnect"),
		},
		(key) => disconnectSystem(integration, key),
	);

	const footer = (
		<>
			<ErrorNote error={sync.error} />
			<Button
				icon="sync"
				title={t(syncing ? "integrations.syncing" : "integrations.syncNow")}
				busy={sync.busy || (syncing && online)}
				onPress={() => sync.submit(syncNow)}
			/>
		</>
	);
	return (
		<Screen title={t("menu.integrations")} subtitle={property.name} back="/settings" footer={footer}>
			{online && <ErrorNote error={loading.error} onRetry={loading.refresh} />}
			<Card stripe={STATUS_TONES[status]}>
				<Row wrap>
					<Text variant="heading">{system}</Text>
					<Badge label={t(`integrations.statuses.${status}`)} tone={STATUS_TONES[status]} />
				</Row>
				<Text tone="muted">
					{last_sync_at
						? t("integrations.lastSync", { time: formatMoment(t, last_sync_at, zone) })
						: t("integrations.neverSynced")}
				</Text>
			</Card>
			<LastError integration={integration} onRetry={() => sync.submit(retrySync)} />
			{mapped_count === 0 && <Note message={t("integrations.mapFirst")} />}
			<Card flush>
				<ListRow
					icon="bed-outline"
					title={t("integrations.mapRooms")}
					subtitle={t("integrations.mapped", { mapped: mapped_count, total: room_count })}
					onPress={openMapping}
				/>
				<ListRow
					icon="key-outline"
					title={t("integrations.changeCredentials")}
					onPress={() => openCredentials(provider)}
				/>
			</Card>
			<WaitingWrites page={integration.writes} zone={zone} />
			<Conflicts page={integration.conflicts} zone={zone} system={system} />
			{webhook_url && (
				<Section title={t("integrations.webhook")}>
					<Text tone="muted">{t("integrations.webhookHint", { system })}</Text>
					<Text variant="small" selectable>
						{webhook_url}
					</Text>
				</Section>
			)}
			<DangerButton action={disconnect} title={t("integrations.disconnect")} />
		</Screen>
	);
}

/** A warning while the server is still trying by itself, and an error with its remedy once it has stopped. */
function LastError({ integration: { provider, status, last_error, last_error_detail, needs_credentials }, onRetry }) {
	const t = useT();
	const error = last_error && { code: last_error, detail: last_error_detail };
	if (status !== "error") return <ProviderError error={error} tone="warning" />;
	return (
		<ProviderError error={error}>
			{needs_credentials && (
				<Button
					variant="secondary"
					title={t("integrations.enterCredentials")}
					onPress={() => openCredentials(provider)}
				/>
			)}
			<Button variant="secondary" icon="refresh" title={t("integrations.retry")} onPress={onRetry} />
		</ProviderError>
	);
}
