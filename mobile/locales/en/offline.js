export default {
	offline: {
		pending: "Pending",
		queued: "Saved on this device",
		waiting: "Saved on this device. It will be sent as soon as the server can be reached.",
		waitingCount: {
			one: "%{count} change is waiting to be sent",
			other: "%{count} changes are waiting to be sent",
		},
		notLoaded: "This will load when you are back online",
		unsent: "Not sent yet",
		gone: "This is no longer waiting to be sent",
		refused: "Not saved: %{change}",
		moreRefused: {
			one: "%{count} more change was not saved",
			other: "%{count} more changes were not saved",
		},
		resend: "Edit and send again",
		dismiss: "Dismiss",
		dismissTitle: "Discard this change?",
		dismissMessage: "Its text and photos will be deleted from this device.",
		photoOf: "Photo of %{name}",
		place: "Place",
	},
};
