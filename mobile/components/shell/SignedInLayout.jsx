import { Stack } from "expo-router";
import { useEffect } from "react";
import { ErrorState, Screen, Skeleton } from "@/components/ui";
import { RefusedChanges } from "@/components/queue/RefusedChanges";
import { SignOutButton } from "@/components/settings/SignOutButton";
import { useAlertFeed } from "@/hooks/useAlertFeed";
import { useRefresh } from "@/hooks/useRefresh";
import { onStream, openStream } from "@/services/stream";
import { refreshAccount, useAccount } from "@/stores/account";
import { startQueue } from "@/stores/queueActions";
import { useSession } from "@/stores/session";

/** Keeps the stream open, the queue going and the account fresh. Its screens open from the cached one, and wait only the first time on a device. */
export function SignedInLayout() {
	const known = useAccount((state) => Boolean(state.me));
	const { error, refresh } = useRefresh(refreshAccount);
	const session = useSession((state) => state.session);

	useEffect(() => (session ? openStream(session) : undefined), [session]);
	useEffect(() => (session ? startQueue(session) : undefined), [session]);
	useEffect(() => onStream("property", refresh), [refresh]);
	useAlertFeed();

	if (known) {
		return (
			<>
				<RefusedChanges />
				<Stack screenOptions={{ headerShown: false }} />
			</>
		);
	}
	return (
		<Screen footer={error && <SignOutButton />}>
			{error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton count={2} />}
		</Screen>
	);
}
