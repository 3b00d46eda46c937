import { router } from "expo-router";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { Button, Card, EmptyState, Icon, ListRow, Screen } from "@/components/ui";
import { useRefresh } from "@/hooks/useRefresh";
import { useT } from "@/hooks/useT";
import { chooseProperty, refreshAccount, useAccount, useProperty } from "@/stores/account";
import { goHome } from "@/utils/navigation";

export function PropertiesScreen() {
	const t = useT();
	const { me, properties } = useAccount();
	const current = useProperty();
	useRefresh(refreshAccount);
	if (!me) return null;

	const isAdmin = me.members.some((member) => member.role === "admin");
	const create = isAdmin && (
		<Button
			variant={properties.length ? "secondary" : "primary"}
			icon="add"
			title={t("properties.create")}
			onPress={() => router.push("/properties/new")}
		/>
	);

	function open(property) {
		chooseProperty(property.id);
		goHome();
	}

	function describe(property) {
		const member = me.members.find(({ org_id }) => org_id === property.org_id);
		return member && `${member.organisation_name} · ${t(`roles.${member.role}`)}`;
	}

	return (
		<Screen
			title={t("properties.title")}
			subtitle={me.email}
			back={current && "/"}
			footer={!current && <AccountButtons />}
		>
			{properties.length ? (
				<>
					<Card flush>
						{properties.map((property) => (
							<ListRow
								key={property.id}
								icon="business-outline"
								title={property.name}
								subtitle={describe(property)}
								trailing={property === current ? <Icon name="checkmark-circle" tone="accent" /> : undefined}
								aria-current={property === current}
								onPress={() => open(property)}
							/>
						))}
					</Card>
					{create}
				</>
			) : me.members.length === 0 ? (
				<NoOrganisation />
			) : (
				<EmptyState
					icon="business-outline"
					title={t("properties.empty")}
					message={t(isAdmin ? "properties.emptyAdmin" : "properties.emptyStaff")}
				>
					{create}
				</EmptyState>
			)}
		</Screen>
	);
}

/** Settings needs a property, so these two are offered here until one is open. */
function AccountButtons() {
	const t = useT();
	return (
		<>
			<Button variant="quiet" title={t("menu.account")} onPress={() => router.push("/account")} />
			<SignOutButton />
		</>
	);
}

function NoOrganisation() {
	const t = useT();
	return (
		<EmptyState icon="people-outline" title={t("account.noOrganisation")} message={t("account.noOrganisationHint")}>
			<Button icon="add" title={t("account.createOrganisation")} onPress={() => router.push("/organisations/new")} />
		</EmptyState>
	);
}
