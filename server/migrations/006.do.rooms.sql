create type room_status as enum ('occupied', 'turning', 'inspection', 'ready');

create table rooms (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null references properties,
	number text not null check (length(number) between 1 and 20),
	floor int not null,
	type text check (length(type) <= 120),
	status room_status not null default 'ready',
	assigned_to uuid references members on delete set null,
	external_id text,
	status_changed_at timestamptz not null default now(),
	-- Rises with each change of status, and a move must name it.
	version int not null default 1,
	-- Rises with every change, so that the app can tell the newer of two copies.
	revision int not null default 1,
	-- Why the room failed its inspection, until it moves again.
	failure_note text,
	created_at timestamptz not null default now(),
	-- A deleted room keeps its row, and so its history and closed work orders.
	deleted_at timestamptz,
	sort_number text collate "C" generated always as (natural_order(number)) stored,
	unique (id, property_id)
);
create unique index room_number_taken on rooms (property_id, lower(number)) where deleted_at is null;
create index on rooms (property_id, sort_number) where deleted_at is null;
create index on rooms (assigned_to) where assigned_to is not null;

alter table rooms enable row level security;
grant select,
	insert (id, property_id, number, floor, type),
	update (number, floor, type, assigned_to, deleted_at)
on rooms to hotel_ops_user;
create policy staff_read on rooms for select using (property_id = any ((select my_properties())::uuid[]));
create policy managers_add on rooms for insert with check (property_id = any ((select my_properties('manager'))::uuid[]));
create policy managers_edit on rooms for update
using (deleted_at is null and property_id = any ((select my_properties('manager'))::uuid[]))
with check (true);

-- Rooms as the API and the stream give them, in natural order.
create view room_records with (security_invoker) as
select id, property_id, number, floor, type, status, assigned_to, external_id, failure_note, version, revision,
	to_char(status_changed_at at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as status_changed_at
from rooms
where deleted_at is null
order by sort_number;
grant select on room_records to hotel_ops_user;

create function raise_revision() returns trigger
language plpgsql as $$
begin
	new.revision := old.revision + 1;
	return new;
end $$;

create trigger raise_revision before update on rooms for each row execute function raise_revision();

create function check_housekeeper() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	-- The lock makes a simultaneous change to this member wait, so that it then frees this room too.
	perform from members where id = new.assigned_to for share;
	if not exists (
		select from property_staff where property_id = new.property_id and member_id = new.assigned_to and role = 'housekeeper'
	) then
		perform refuse_field('assigned_to', 'not_a_housekeeper');
	end if;
	return new;
end $$;

create trigger check_housekeeper before update of assigned_to on rooms
for each row when (new.assigned_to is not null) execute function check_housekeeper();

create function free_lost_rooms() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	update rooms set assigned_to = null
	where assigned_to = new.id and (new.role <> 'housekeeper' or property_id <> all (new.property_ids));
	return null;
end $$;

create trigger free_lost_rooms after update of role, property_ids on members
for each row execute function free_lost_rooms();

-- Sends each changed room to its property. When a statement changes many, one event asks the app to reload instead.
create function announce_rooms() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	batch record;
begin
	for batch in select property_id, array_agg(id) as ids, bool_or(deleted_at is not null) as deleted from changed group by 1
	loop
		if batch.deleted or cardinality(batch.ids) > 20 then
			perform announce(array['property:' || batch.property_id], 'rooms', jsonb_build_object('property_id', batch.property_id));
		else
			perform announce(array['property:' || batch.property_id], 'room', to_jsonb(room))
			from room_records room where id = any (batch.ids);
		end if;
	end loop;
	return null;
end $$;

create trigger announce_added after insert on rooms referencing new table as changed
for each statement execute function announce_rooms();

create trigger announce_changed after update on rooms referencing new table as changed
for each statement execute function announce_rooms();
