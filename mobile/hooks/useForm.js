import { newId } from "@/utils/newId";
import { useRef, useState } from "react";
import { set, useForm as useHookForm } from "react-hook-form";
import { z } from "zod";
import { describeIssue } from "@rules/fields";

/** Field errors that only the app's own schemas raise, beside FIELD_ERRORS. */
export const APP_FIELD_ERRORS = ["invalid_server", "repeated"];

/** The schema of a form that is only a button. */
export const NO_FIELDS = z.object({});

const resolverFor = (schema) => (values) => {
	const { success, data, error } = schema.safeParse(values);
	if (success) return { values: data, errors: {} };
	const errors = {};
	// Reversed, so that a field's first issue is the one that stays.
	for (const issue of [...error.issues].reverse()) {
		const { field, code, limit } = describeIssue(issue);
		set(errors, field, { type: APP_FIELD_ERRORS.includes(issue.message) ? issue.message : code, limit });
	}
	return { values: {}, errors };
};

/**
 * A form checked by a zod schema. Pass its `control` to each field.
 *
 * `onSubmit(values, { key, retry, intent })` gets the parsed values, an Idempotency-Key that stays the same until a
 * try succeeds, and whatever was passed to `submit`. If it throws, the server's field errors appear beside their fields
 * and anything else becomes `error`. `errorFields` sends other codes to a field: `{ email_taken: "email" }`.
 */
export function useForm({ schema, defaults, onSubmit, errorFields = {} }) {
	const form = useHookForm({ defaultValues: defaults, resolver: resolverFor(schema) });
	const [error, setError] = useState(null);
	const attempt = useRef(null);
	const sending = useRef(false);

	function show(failure) {
		const named = errorFields[failure.code];
		const fields = (named ? [{ field: named, code: failure.code }] : (failure.fields ?? [])).filter(
			({ field }) => field in defaults,
		);
		fields.forEach(({ field, code, limit }) => form.setError(field, { type: code, limit }, { shouldFocus: true }));
		if (!fields.length) setError(failure);
	}

	async function send(values, intent) {
		attempt.current = { key: attempt.current?.key ?? newId(), retry: Boolean(attempt.current) };
		try {
			await onSubmit(values, { ...attempt.current, intent });
			attempt.current = null;
		} catch (failure) {
			show(failure);
		}
	}

	async function submit(intent) {
		if (sending.current) return;
		sending.current = true;
		setError(null);
		await form.handleSubmit((values) => send(values, intent))();
		sending.current = false;
	}

	const { isSubmitting: busy, isDirty: dirty } = form.formState;
	return { ...form, submit, busy, dirty, error };
}
