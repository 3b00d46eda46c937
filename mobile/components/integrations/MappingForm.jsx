import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { FlatList, StyleSheet } from "react-native";
import { z } from "zod";
import { id } from "@rules/fields";
import { Button, EmptyState, Screen, SearchInput, SearchPicker, Text } from "@/components/ui";
import { SPACE } from "@/constants/tokens";
import { useForm } from "@/hooks/useForm";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useT } from "@/hooks/useT";
import { integrationService } from "@/services/integrations";
import { goBack } from "@/utils/navigation";
import { hasWords } from "@/utils/search";
import { FirstSyncDialog } from "./FirstSyncDialog";
import { ProviderError } from "./ProviderError";

/** Our room for each of the provider's, by position, since their ids may hold the dots of a form's field names. */
const schema = z.object({ chosen: z.array(id.nullable()) });

const firstChoice = (remote) => remote.room_id ?? remote.suggested_room_id;

/** The rooms that need the Admin's eye come first: those with no match, then suggestions, then those already mapped. */
const urgency = (remote) => (remote.room_id ? 2 : Number(Boolean(remote.suggested_room_id)));

export function MappingForm({ integrationId, system, theirs, ours }) {
	const t = useT();
	const [search, setSearch] = useState("");
	const [review, setReview] = useState(null);
	const rows = useMemo(
		() =>
			theirs
				.map((remote, index) => ({ ...remote, id: remote.external_id, index }))
				.sort((a, b) => urgency(a) - urgency(b)),
		[theirs],
	);

	const { control, submit, busy, dirty, error } = useForm({
		schema,
		defaults: { chosen: theirs.map(firstChoice) },
		async onSubmit(values) {
			const changed = rows.filter((row) => values.chosen[row.index] !== row.room_id);
			const mapping = Object.fromEntries(changed.map((row) => [row.id, values.chosen[row.index]]));
			setReview({ mapping, changes: (await integrationService.preview(integrationId, mapping)).items });
		},
	});
	const leave = useLeaveGuard(dirty);
	const chosen = useWatch({ control, name: "chosen" });
	const taken = new Set(chosen.filter(Boolean));
	const options = useMemo(
		() => ours.map(({ id: value, number }) => ({ value, label: t("rooms.one", { number }) })),
		[ours, t],
	);

	async function save() {
		await integrationService.map(integrationId, review.mapping);
		setReview(null);
		leave(() => goBack("/integrations"));
	}

	function hintFor({ flag, index, suggested_room_id }) {
		const isSuggested = chosen[index] && chosen[index] === suggested_room_id;
		return [isSuggested && t("integrations.suggested"), flag && t(`integrations.flags.${flag}`)]
			.filter(Boolean)
			.join(" · ");
	}

	const footer = (
		<>
			<ProviderError error={error} />
			<Button title={t("integrations.review")} busy={busy} onPress={submit} />
		</>
	);
	return (
		<Screen
			title={t("integrations.mapRooms")}
			subtitle={t("integrations.mapped", { mapped: taken.size, total: theirs.length })}
			back="/integrations"
			scroll={false}
			footer={footer}
		>
			<Text variant="small" tone="muted">
				{t("integrations.mapHint")}
			</Text>
			<SearchInput label={t("common.search")} value={search} onChangeText={setSearch} />
			<FlatList
				data={rows.filter((row) => hasWords([row.name], search))}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.rows}
				ListEmptyComponent={<EmptyState icon="search" title={t("common.noMatches")} />}
				renderItem={({ item: row }) => (
					<SearchPicker
						control={control}
						name={`chosen.${row.index}`}
						label={t("integrations.theirRoom", { name: row.name, system })}
						hint={hintFor(row)}
						placeholder={t("integrations.notMapped")}
						optional
						options={options.filter(({ value }) => value === chosen[row.index] || !taken.has(value))}
					/>
				)}
			/>
			{review && (
				<FirstSyncDialog changes={review.changes} system={system} onConfirm={save} onClose={() => setReview(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ rows: { gap: SPACE.md, paddingBottom: SPACE.md } });
