import { useState } from "react";
import { useController } from "react-hook-form";
import { FlatList, StyleSheet } from "react-native";
import { LIMITS } from "@rules/limits";
import { useT } from "@/hooks/useT";
import { hasWords } from "@/utils/search";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FieldFrame, SearchInput } from "./Field";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { PickerButton } from "./PickerButton";
import { Text } from "./Text";

/**
 * A form's choice among many `{ value, label, subtitle }` options, in a dialog with a search box.
 *
 * `optional` adds a first option, named by `placeholder`, whose value is null. `chosenLabel` names a value that is not
 * among the options. With `onSearch` the caller narrows the options, and `emptyText` can say why there are none.
 */
export function SearchPicker({
	control,
	name,
	label,
	hint,
	placeholder,
	options,
	optional,
	chosenLabel,
	...searching
}) {
	const t = useT();
	const { field, fieldState } = useController({ control, name });
	const [open, setOpen] = useState(false);
	const blankLabel = placeholder ?? (optional ? t("common.none") : undefined);

	function close() {
		setOpen(false);
		searching.onSearch?.("");
	}

	function choose(value) {
		field.onChange(value);
		close();
	}

	return (
		<FieldFrame label={label} hint={hint} error={fieldState.error}>
			<PickerButton
				label={label}
				text={options.find(({ value }) => value === field.value)?.label ?? (field.value ? chosenLabel : undefined)}
				placeholder={blankLabel}
				invalid={fieldState.invalid}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<Choices
					title={label}
					options={options}
					chosen={field.value}
					onChoose={choose}
					onClose={close}
					blank={optional && { value: null, label: blankLabel }}
					{...searching}
				/>
			)}
		</FieldFrame>
	);
}

function Choices({ title, options, blank, chosen, onChoose, onClose, onSearch, emptyText }) {
	const t = useT();
	const [search, setSearch] = useState("");
	const found = onSearch ? options : options.filter((option) => hasWords([option.label, option.subtitle], search));

	function type(text) {
		setSearch(text);
		onSearch?.(text);
	}

	return (
		<Dialog
			title={title}
			scroll={false}
			onClose={onClose}
			actions={<Button grow variant="secondary" title={t("common.cancel")} onPress={onClose} />}
		>
			<SearchInput label={t("common.search")} value={search} onChangeText={type} maxLength={LIMITS.name} autoFocus />
			<FlatList
				data={blank && !search ? [blank, ...found] : found}
				keyExtractor={(option) => String(option.value)}
				keyboardShouldPersistTaps="handled"
				style={styles.list}
				ListEmptyComponent={
					<Text tone="muted" centred>
						{emptyText ?? t("common.noMatches")}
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
