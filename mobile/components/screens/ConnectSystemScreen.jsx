import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { newIntegrationSchema, PROVIDER_IDS, PROVIDERS } from "@rules/integrations";
import { CredentialField } from "@/components/integrations/CredentialField";
import { ProviderError } from "@/components/integrations/ProviderError";
import { WithIntegration } from "@/components/integrations/WithIntegration";
import { Button, Row, Screen, Text } from "@/components/ui";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { integrationService } from "@/services/integrations";
import { connectSystem, replaceCredentials } from "@/stores/integrations";
import { toast } from "@/stores/overlays";
import { goBack } from "@/utils/navigation";

/** Connects the provider in the address, or replaces the credentials of the one that is connected. */
export function ConnectSystemScreen({ property }) {
	const { provider: chosen } = useLocalSearchParams();
	return (
		<WithIntegration property={property}>
			{(integration) => {
				const provider = integration?.provider ?? chosen;
				if (!PROVIDER_IDS.includes(provider)) return <Redirect href="/integrations" />;
				return <CredentialsForm key={provider} {...{ property, provider, integration }} />;
			}}
		</WithIntegration>
	);
}

function CredentialsForm({ property, provider, integration }) {
	const t = useT();
	const fields = Object.entries(PROVIDERS[provider].fields);
	const [running, setRunning] = useState(null);

	async function test(values) {
		const { room_count } = await integrationService.test(values);
		toast(t("integrations.testPassed", { count: room_count }));
	}

	async function save(values, key) {
		if (integration) {
			await replaceCredentials(integration, values.credentials);
			leave(() => goBack("/integrations"));
		} else {
			await connectSystem(values, key);
			leave(() => router.replace("/integrations/rooms"));
		}
	}

	const { control, submit, busy, dirty, error } = useForm({
		schema: newIntegrationSchema,
		defaults: {
			property_id: property.id,
			provider,
			credentials: Object.fromEntries(fields.map(([name, { initial = "" }]) => [name, initial])),
		},
		onSubmit: (values, { key, intent }) => (intent === "test" ? test(values) : save(values, key)),
	});
	const leave = useLeaveGuard(dirty);

	const buttonFor = (intent) => ({
		grow: true,
		busy: busy && running === intent,
		disabled: busy,
		onPress() {
			setRunning(intent);
			submit(intent);
		},
	});
	const footer = (
		<>
			<ProviderError error={error} />
			<Row wrap>
				<Button variant="secondary" title={t("integrations.test")} {...buttonFor("test")} />
				<Button title={t(integration ? "common.save" : "integrations.connect")} {...buttonFor("save")} />
			</Row>
		</>
	);
	return (
		<Screen title={PROVIDERS[provider].name} subtitle={property.name} back="/integrations" footer={footer}>
			<Text tone="muted">{`${t(`integrations.${provider}.help`)} ${t("integrations.keptSecret")}`}</Text>
			{fields.map(([name, field]) => (
				<CredentialField key={name} {...{ control, provider, name, field }} />
			))}
		</Screen>
	);
}
