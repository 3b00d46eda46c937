import * as Linking from "expo-linking";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { Button, ErrorNote, Note, Skeleton } from "@/components/ui";
import { useT } from "@/hooks/useT";
import { FIXED_SERVER } from "@/services/device";
import { checkServer, isUnanswered, send } from "@/services/http";
import { usePreferences } from "@/stores/preferences";
import { currentSession } from "@/stores/session";
import { goHome } from "@/utils/navigation";
import { appLink, readLink } from "@/utils/links";
import { AuthCard } from "./AuthCard";

/**
 * The frame of a screen that an e-mailed link opens. It looks the link up at `previewPath`, which does not use it up,
 * and shows `Form` with `link = { server, token, finish, ...preview }`.
 */
export function IncomingLink(props) {
	const { server, token } = readLink(useLocalSearchParams(), FIXED_SERVER);
	return <LinkCard key={`${server} ${token}`} server={server} token={token} {...props} />;
}

function LinkCard({ screen, title, previewPath, Form, server, token }) {
	const t = useT();
	const usualServer = FIXED_SERVER ?? currentSession()?.server ?? usePreferences.getState().server;
	const [trusted, setTrusted] = useState(server === usualServer);
	const [finished, setFinished] = useState(false);
	if (finished) return <Redirect href="/" />;

	function content() {
		if (!server || !token) return <Note tone="danger" message={t("links.incomplete")} />;
		// Anyone can write a link, so another server is not called until the user has seen its address.
		if (!trusted) {
			return (
				<Note tone="warning" title={server} message={t("links.otherServer")}>
					<Button variant="secondary" title={t("links.useServer")} onPress={() => setTrusted(true)} />
				</Note>
			);
		}
		const openApp = () => Linking.openURL(appLink(screen, { server, token }));
		return (
			<Preview server={server} token={token} path={previewPath}>
				{(preview) => (
					<>
						<Form link={{ ...preview, server, token, finish: () => setFinished(true) }} />
						{FIXED_SERVER && <Button variant="quiet" title={t("links.openApp")} onPress={openApp} />}
					</>
				)}
			</Preview>
		);
	}

	return (
		<AuthCard title={title}>
			{content()}
			<Button variant="quiet" title={t("common.goHome")} onPress={goHome} />
		</AuthCard>
	);
}

function Preview({ server, token, path, children }) {
	const [{ preview, error }, setOutcome] = useState({});
	const load = useCallback(
		() =>
			checkServer(server)
				.then(() => send({ server }, "POST", path, { body: { token } }))
				.then(
					(reply) => setOutcome({ preview: reply }),
					(failure) => setOutcome({ error: failure }),
				),
		[server, token, path],
	);
	useEffect(() => void load(), [load]);

	if (error) return <ErrorNote error={error} onRetry={isUnanswered(error) ? load : undefined} />;
	return preview ? children(preview) : <Skeleton count={1} />;
}
