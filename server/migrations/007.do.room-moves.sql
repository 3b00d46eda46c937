create type status_source as enum ('app', 'hms');

-- The moves that people may make. An Admin may make any of them. The app draws its buttons from these rows.
create table room_transitions (
	from_status room_status,
	to_status room_status,
	roles member_role[] not null,
	needs_note boolean not null,
	primary key (from_status, to_status)
);
insert into room_transitions values
	('occupied', 'turning', '{manager,housekeeper}', false),
	('turning', 'inspection', '{manager,housekeeper}', false),
	('inspection', 'ready', '{manager,inspector}', false),
	('inspection', 'turning', '{inspector}', true),
	('ready', 'occupied', '{manager}', false);

alter table room_transitions enable row level security;
grant select on room_transitions to hotel_ops_user;
create policy everyone_reads on room_transitions for select using (true);

create table room_status_events (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null,
	room_id uuid not null,
	from_status room_status not null,
	to_status room_status not null,
	actor_id uuid references members on delete set null,
	source status_source not null,
	note text check (length(note) <= 1000),
	at timestamptz not null default clock_timestamp(),
	foreign key (room_id, property_id) references rooms (id, property_id)
);
create index on room_status_events (room_id, at, id);
create index on room_status_events (property_id, at);
create index on room_status_events (actor_id) where actor_id is not null;

alter table room_status_events enable row level security;
grant select on room_status_events to hotel_ops_user;
create policy staff_read on room_status_events for select using (property_id = any ((select my_properties())::uuid[]));

-- The one way that a status changes: from any status, with no check of who asks, so users cannot call it.
-- Gives the event's id, or null if the room is deleted or has that status already. The room is updated first,
-- so a trigger on the event sees it in its new status.
create function apply_room_move(
	room uuid, target room_status, source status_source, actor uuid default null, note text default null,
	at timestamptz default null
) returns uuid
language plpgsql as $$
declare
	before rooms;
	event uuid;
begin
	select * into before from rooms where id = room and deleted_at is null for no key update;
	if not found or before.status = target then
		return null;
	end if;
	-- Taken once the lock is held, so that a room's history is in the order of its moves.
	at := coalesce(at, clock_timestamp());

	update rooms set
		status = target,
		status_changed_at = at,
		version = version + 1,
		failure_note = case when source = 'app' and before.status = 'inspection' and target = 'turning' then note end
	where id = room;

	insert into room_status_events (property_id, room_id, from_status, to_status, actor_id, source, note, at)
	values (before.property_id, room, before.status, target, actor, source, note, at)
	returning id into event;
	return event;
end $$;

-- A move by the signed-in user, who saw the room at `seen_version`.
create function move_room(room uuid, target room_status, seen_version int, note text default null) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	before rooms;
	mover property_staff;
	transition room_transitions;
begin
	select * into before from rooms
	where id = room and deleted_at is null and property_id = any (my_properties()) for no key update;
	select * into mover from property_staff where property_id = before.property_id and user_id = current_user_id();
	if not found then
		perform refuse('not_found');
	end if;
	if mover.role <> 'admin' and not exists (select from room_transitions where mover.role = any (roles))
		or mover.role = 'housekeeper' and before.assigned_to <> mover.member_id
	then
		perform refuse('not_allowed');
	end if;
	if seen_version is distinct from before.version then
		perform refuse('stale_version');
	end if;

	select * into transition from room_transitions where from_status = before.status and to_status = target;
	if not found then
		perform refuse('no_such_transition');
	end if;
	if mover.role <> 'admin' and mover.role <> all (transition.roles) then
		perform refuse('not_allowed');
	end if;
	note := case when note ~ '\S' then note end;
	if transition.needs_note and note is null then
		perform refuse_field('note', 'required');
	end if;

	perform apply_room_move(room, target, 'app', mover.member_id, note);
end $$;

grant execute on function move_room to hotel_ops_user;
