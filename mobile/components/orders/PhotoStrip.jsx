import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "@rules/limits";
import { Badge, Button, ErrorNote, FieldFrame, IconButton, Row, Stack, ZoomablePhoto } from "@/components/ui";
import { SPACE, TOUCH } from "@/constants/tokens";
import { useT } from "@/hooks/useT";
import { choosePhoto } from "@/services/choosePhoto";

/**
 * An order's photos, and the buttons that add one. Each of `photos` is `{ photo, badge }`, where `photo` is the id of
 * a stored one, or a kept one, which can still be removed. Both kinds count towards the limit.
 */
export function PhotoStrip({ photos, disabled, onAdd, onRemove }) {
	const t = useT();
	const [error, setError] = useState(null);
	const [preparing, setPreparing] = useState(false);
	const limit = LIMITS.photosPerRecord;

	async function add(source) {
		if (photos.length >= limit) return setError({ code: "photo_limit" });
		setError(null);
		try {
			const photo = await choosePhoto({ ...source, onPicked: () => setPreparing(true) });
			if (photo) onAdd(photo);
		} catch (failure) {
			setError(failure);
		}
		setPreparing(false);
	}

	function remove(photo) {
		setError(null);
		onRemove(photo);
	}

	const button = { variant: "secondary", grow: true, disabled: disabled || preparing };
	return (
		<FieldFrame label={t("orders.photos.title", { used: photos.length, limit })}>
			<Stack gap="sm">
				{photos.length > 0 && (
					<Row wrap style={styles.tiles}>
						{photos.map(({ photo, badge }, index) => (
							<Tile
								key={photo.id ?? photo}
								photo={photo}
								badge={badge}
								number={index + 1}
								onRemove={!disabled && remove}
							/>
						))}
					</Row>
				)}
				<Row wrap>
					<Button
						{...button}
						icon="camera-outline"
						title={t("orders.photos.take")}
						onPress={() => add({ camera: true })}
					/>
					<Button {...button} icon="images-outline" title={t("orders.photos.choose")} onPress={add} />
				</Row>
				<ErrorNote error={error} />
			</Stack>
		</FieldFrame>
	);
}

function Tile({ photo, badge, number, onRemove }) {
	const t = useT();
	return (
		<Stack gap="xs">
			<ZoomablePhoto photo={photo} size="thumb" label={t("orders.photos.one", { number })} style={styles.tile} />
			{photo.id && onRemove ? (
				<View style={styles.corner}>
					<IconButton
						onMedia
						icon="close"
						label={t("orders.photos.remove", { number })}
						onPress={() => onRemove(photo)}
						style={styles.remove}
					/>
				</View>
			) : null}
			{badge && <Badge {...badge} />}
		</Stack>
	);
}

const styles = StyleSheet.create({
	tiles: { alignItems: "flex-start" },
	tile: { width: 104, height: 104 },
	corner: { position: "absolute", top: SPACE.xs, left: SPACE.xs },
	remove: { width: TOUCH, height: TOUCH },
});
