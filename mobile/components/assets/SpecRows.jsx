import { useEffect, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { SPEC_KEYS } from "@rules/assets";
import { LIMITS } from "@rules/limits";
import {
	Button,
	Card,
	Dialog,
	FieldFrame,
	IconButton,
	Input,
	ListRow,
	Row,
	Section,
	Stack,
	Text,
} from "@/components/ui";
import { useT } from "@/hooks/useT";
import { specLabel, specRow } from "@/utils/assetForm";

/** An asset's specifications as rows: the known ones under their translated names, others under the user's own. */
export function SpecRows({ control }) {
	const t = useT();
	const { field, fieldState, formState } = useController({ control, name: "specs" });
	const [choosing, setChoosing] = useState(false);
	const [addedId, setAddedId] = useState(null);
	const rows = field.value;

	function add(key) {
		const row = specRow(key);
		field.onChange([...rows, row]);
		setAddedId(row.id);
		setChoosing(false);
	}

	return (
		<Section title={t("assets.specs")}>
			{rows.map((row, index) => (
				<SpecRow
					key={row.id}
					row={row}
					errors={fieldState.error?.[index]}
					added={row.id === addedId}
					submitCount={formState.submitCount}
					readOnly={formState.isSubmitting}
					onChange={(changes) => field.onChange(rows.map((other) => (other === row ? { ...row, ...changes } : other)))}
					onRemove={() => field.onChange(rows.filter((other) => other !== row))}
				/>
			))}
			{rows.length < LIMITS.specs && (
				<Button variant="secondary" icon="add" title={t("assets.addSpec")} onPress={() => setChoosing(true)} />
			)}
			{choosing && (
				<SpecChoices
					keys={SPEC_KEYS.filter((key) => !rows.some((row) => row.key === key))}
					onChoose={add}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Section>
	);
}

function SpecRow({ row, errors, added, submitCount, readOnly, onChange, onRemove }) {
	const t = useT();
	// Settled once, so that a name does not lock while it is being typed ("power supply" passes through "power").
	const [known] = useState(SPEC_KEYS.includes(row.key));
	const label = specLabel(t, row.key) || t("assets.specValue");
	const firstInput = useRef(null);

	useEffect(() => {
		if (!added) return;
		// After the dialog that added the row has closed and handed the focus back to its button.
		const timer = setTimeout(() => firstInput.current.focus());
		return () => clearTimeout(timer);
	}, [added]);

	// A row that stops a save may be far below the fold.
	const submitsSeen = useRef(submitCount);
	useEffect(() => {
		if (errors && submitCount > submitsSeen.current) firstInput.current.focus();
		submitsSeen.current = submitCount;
	}, [errors, submitCount]);

	return (
		<FieldFrame error={errors?.key ?? errors?.value}>
			<Row>
				<Stack grow>
					{known ? (
						<Text variant="small" tone="muted" bold>
							{label}
						</Text>
					) : (
						<Input
							label={t("assets.specName")}
							placeholder={t("assets.name")}
							value={row.key}
							tone={errors?.key && "danger"}
							ref={firstInput}
							readOnly={readOnly}
							onChangeText={(key) => onChange({ key })}
						/>
					)}
				</Stack>
				<Stack grow>
					<Input
						label={label}
						value={row.value}
						tone={errors?.value && "danger"}
						ref={known ? firstInput : null}
						readOnly={readOnly}
						placeholder={known ? undefined : t("assets.specValue")}
						autoCapitalize="none"
						autoCorrect={false}
						onChangeText={(value) => onChange({ value })}
					/>
				</Stack>
				<IconButton
					icon="trash-outline"
					tone="muted"
					label={t("assets.removeSpec", { name: label })}
					onPress={onRemove}
					style={styles.remove}
				/>
			</Row>
		</FieldFrame>
	);
}

function SpecChoices({ keys, onChoose, onClose }) {
	const t = useT();
	return (
		<Dialog
			title={t("assets.addSpec")}
			onClose={onClose}
			actions={<Button grow variant="secondary" title={t("common.cancel")} onPress={onClose} />}
		>
			<Card flush>
				<ListRow icon="create-outline" title={t("assets.otherSpec")} trailing={null} onPress={() => onChoose("")} />
				{keys.map((key) => (
					<ListRow key={key} title={specLabel(t, key)} trailing={null} onPress={() => onChoose(key)} />
				))}
			</Card>
		</Dialog>
	);
}

const styles = StyleSheet.create({ remove: { marginHorizontal: -6 } });
