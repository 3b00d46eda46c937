import { useState } from "react";
import { failureSchema } from "@rules/rooms";
import { Button, Field, FormDialog, Row } from "@/components/ui";
import { MOVE_BUTTONS } from "@/constants/rooms";
import { useForm } from "@/hooks/useForm";
import { useT } from "@/hooks/useT";
import { errorText } from "@/locales";
import { toast } from "@/stores/overlays";
import { moveRoom } from "@/stores/queueActions";

/** Resolves as soon as the move shows. A refusal has its own note above the screen, and so no toast. */
async function move(t, room, { to, note }) {
	const { outcome } = await moveRoom(room, { to, note });
	const moved = t("rooms.moved", { number: room.number, status: t(`rooms.statuses.${to}`) });
	outcome.then(({ record, error }) => error || (record ? toast(moved) : toast(t("offline.queued"), "info")));
}

/** A button for each of `moves`, from useMoves. A move that needs a note asks for it first. */
export function MoveButtons({ room, moves }) {
	const t = useT();
	const [sending, setSending] = useState(null);
	const [asking, setAsking] = useState(null);

	async function send(to) {
		setSending(to);
		await move(t, room, { to }).catch((error) => toast(errorText(t, error), "danger"));
		setSending(null);
	}

	return (
		<Row wrap>
			{moves.map(({ from, to, needs_note }) => {
				const { name, ...look } = MOVE_BUTTONS[`${from} ${to}`];
				return (
					<Button
						key={to}
						grow
						{...look}
						title={t(`rooms.moves.${name}`)}
						busy={sending === to}
						disabled={Boolean(sending)}
						onPress={() => (needs_note ? setAsking(to) : send(to))}
					/>
				);
			})}
			{asking && <FailDialog room={room} to={asking} onClose={() => setAsking(null)} />}
		</Row>
	);
}

function FailDialog({ room, to, onClose }) {
	const t = useT();
	const form = useForm({
		schema: failureSchema,
		defaults: { note: "" },
		async onSubmit({ note }) {
			await move(t, room, { to, note });
			onClose();
		},
	});

	return (
		<FormDialog
			form={form}
			title={t("inspection.failTitle", room)}
			action={t("rooms.moves.fail")}
			variant="danger"
			onClose={onClose}
		>
			<Field
				control={form.control}
				name="note"
				label={t("inspection.note")}
				hint={t("inspection.noteHint")}
				multiline
				autoFocus
			/>
		</FormDialog>
	);
}
