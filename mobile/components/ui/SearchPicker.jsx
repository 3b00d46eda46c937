import { useState } from "react";
import { useController } from "react-hook-form";
import { FlatList, StyleSheet } from "react-native";
import { useT } from "@/hooks/useT";
import { hasWords } from "@/utils/search";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FieldFrame, SearchInput } from "./Field";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { PickerButton } from "./PickerButton";
import { Text } from "./Text";

/** A form's choice among many `{ value, label, subtitle }` options, in a dialog with a search box. */
export function SearchPicker({ control, name, label, hint, placeholder, options }) {
	const { field, fieldState } = useController({ control, name });
	const [open, setOpen] = useState(false);

	function choose(value) {
		field.onChange(value);
		setOpen(false);
	}

	return (
		<FieldFrame label={label} hint={hint} error={fieldState.error}>
			<PickerButton
				label={label}
				text={options.find(({ value }) => value === field.value)?.label}
				placeholder={placeholder}
				invalid={fieldState.invalid}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Choices
					title={label}
					options={options}
					chosen={field.value}
					onChoose={choose}
					onClose={() => setOpen(false)}
				/>
			)}
		</FieldFrame>
	);
}

function Choices({ title, options, chosen, onChoose, onClose }) {
	const t = useT();
	const [search, setSearch] = useState("");
	return (
		<Dialog
			title={title}
			scroll={false}
			onClose={onClose}
			actions={<Button grow variant="secondary" title={t("common.cancel")} onPress={onClose} />}
		>
			<SearchInput label={t("common.search")} value={search} onChangeText={setSearch} autoFocus />
			<FlatList
				data={options.filter((option) => hasWords([option.label, option.subtitle], search))}
				keyExtractor={(option) => String(option.value)}
				keyboardShouldPersistTaps="handled"
				style={styles.list}
				ListEmptyComponent={
					<Text tone="muted" centred>
						{t("common.noMatches")}
					</Text>
				}
				renderItem={({ item }) => (
					<ListRow
						role="radio"
						aria-checked={item.value === chosen}
						title={item.label}
						subtitle={item.subtitle}
						trailing={item.value === chosen && <Icon name="checkmark" tone="accent" />}
						onPress={() => onChoose(item.value)}
					/>
				)}
			/>
		</Dialog>
	);
}

const styles = StyleSheet.create({ list: { height: 340, flexShrink: 1 } });
