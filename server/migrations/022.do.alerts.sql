-- What an alert says. When one change gives someone several about one room or order, the earliest here is kept.
create type alert_kind as enum (
	'order_yours', 'order_created', 'order_status', 'order_assigned', 'order_unassigned', 'order_comment', 'order_edited',
	'room_failed', 'room_inspection', 'room_yours', 'room_moved'
);

-- An alert holds ids and facts. It is put into words when it is read or sent, in its owner's language.
create table alerts (
	id uuid primary key default gen_random_uuid(),
	member_id uuid not null references members on delete cascade,
	-- The member's user, so that one index gives their list across organisations.
	user_id uuid not null,
	property_id uuid not null,
	room_id uuid,
	work_order_id uuid,
	event alert_event not null,
	kind alert_kind not null,
	facts jsonb not null,
	-- Together, these two name the transaction that made the change. Its number alone could recur after a restore.
	created_at timestamptz not null default now(),
	transaction_id bigint not null default txid_current(),
	read_at timestamptz,
	check (num_nonnulls(room_id, work_order_id) = 1),
	constraint one_alert_a_change unique nulls not distinct (member_id, created_at, transaction_id, room_id, work_order_id),
	foreign key (room_id, property_id) references rooms (id, property_id),
	foreign key (work_order_id, property_id) references work_orders (id, property_id)
);
create index on alerts (user_id, created_at, id);
create index on alerts (user_id, created_at, id) where read_at is null;

alter table alerts enable row level security;
grant select, update (read_at) on alerts to hotel_ops_user;
-- The subqueries are under the room's and the order's own row security, so an alert goes out of sight with its subject.
create policy own on alerts using (
	user_id = (select current_user_id()) and case
		when room_id is not null then (select r.deleted_at is null from rooms r where r.id = alerts.room_id)
		else (select true from work_orders w where w.id = alerts.work_order_id)
	end
);

-- "Mark all as read" moves this one time, however many alerts lie before it.
alter table users add alerts_read_until timestamptz not null default 'epoch';
grant select (alerts_read_until), update (alerts_read_until) on users to hotel_ops_user;

-- Alerts with all that their wording needs, for the signed-in user. `unread` is in a form that the index serves.
create view alert_records with (security_invoker) as
select a.id, a.member_id, a.property_id, a.room_id, a.work_order_id, a.event, a.kind, a.facts, a.created_at,
	a.read_at is null and a.created_at > (select alerts_read_until from users where id = current_user_id()) as unread,
	(select language from members where id = a.member_id) as language,
	(select name from properties where id = a.property_id) as property_name,
	(select title from work_orders where id = a.work_order_id) as order_title,
	case
		when a.room_id is not null then (select number from rooms where id = a.room_id)
		else (select r.number from work_orders w join rooms r on r.id = w.room_id where w.id = a.work_order_id)
	end as room_number
from alerts a;
grant select on alert_records to hotel_ops_user;

-- Each push or SMS that is still to go. These rows are the truth: a job only wakes the sender.
create table alert_deliveries (
	id uuid primary key default gen_random_uuid(),
	alert_id uuid not null references alerts on delete cascade,
	channel alert_channel not null,
	attempts int not null default 0,
	due_at timestamptz not null default now(),
	unique (alert_id, channel)
);
create index on alert_deliveries (due_at);
alter table alert_deliveries enable row level security;

-- One job serves all of a transaction's deliveries.
create function wake_alert_sender() returns void
language plpgsql as $$
begin
	if current_setting('app.alert_sender_woken', true) is distinct from 'yes' then
		perform set_config('app.alert_sender_woken', 'yes', true), enqueue('alert-deliveries');
	end if;
end $$;

-- Alerts those who may see the room or the order, never the actor: the members in `always`, and the roles of the
-- event's rule unless `by_role` is off. `channels_of` names another event whose rule's channels apply.
create function raise_alert(
	event alert_event, kind alert_kind, actor uuid, always uuid[],
	room rooms default null, work_order work_orders default null, facts jsonb default '{}',
	by_role boolean default true, channels_of alert_event default null
) returns void
language plpgsql as $$
declare
	property uuid := coalesce(room.property_id, work_order.property_id);
	org uuid := (select org_id from properties where id = property);
	told_roles member_role[] := (select roles from notification_rules r where org_id = org and r.event = raise_alert.event and by_role);
	told uuid[];
	has_deliveries boolean;
begin
	with readers as (
		select member_id, role from property_staff where room.id is not null and property_id = property
		union all
		select member_id, role from work_order_readers(work_order) where work_order.id is not null
	), recipients as (
		select m.id, m.user_id, m as member from readers r join members m on m.id = r.member_id
		where (r.role = any (told_roles) or m.id = any (always)) and m.id is distinct from actor
		-- A member who is being deleted at this moment must neither fail nor hold up the change.
		for key share of m skip locked
	), raised as (
		insert into alerts as a (member_id, user_id, property_id, room_id, work_order_id, event, kind, facts)
		select id, user_id, property, room.id, work_order.id, raise_alert.event, raise_alert.kind, raise_alert.facts from recipients
		on conflict on constraint one_alert_a_change do update set
			kind = least(a.kind, excluded.kind),
			event = case when excluded.kind <= a.kind then excluded.event else a.event end,
			facts = case when excluded.kind <= a.kind then excluded.facts else a.facts end
		returning a.id, a.member_id
	), queued as (
		insert into alert_deliveries (alert_id, channel)
		select raised.id, channel
		from raised join recipients on recipients.id = raised.member_id, notification_rules r, unnest(r.channels) channel
		where r.org_id = org and r.event = coalesce(channels_of, raise_alert.event) and accepts_channel(member, channel)
		on conflict do nothing
		returning 1
	)
	select array(select member_id from raised), exists (select from queued) into told, has_deliveries;

	perform announce(array['member:' || member], 'alerts') from unnest(told) member;
	if has_deliveries then
		perform wake_alert_sender();
	end if;
end $$;
