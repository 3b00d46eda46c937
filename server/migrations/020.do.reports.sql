-- Each time that a room was made ready, with when it left Occupied or Ready and how its inspections went.
-- Stored as it ends: working it out from the events took most of a report's time.
create table turnovers (
	event_id uuid primary key references room_status_events,
	property_id uuid not null,
	started_at timestamptz not null,
	finished_at timestamptz not null,
	inspected boolean not null,
	failed_first boolean not null
);
create index on turnovers (property_id, finished_at);

alter table turnovers enable row level security;
grant select on turnovers to hotel_ops_user;
create policy managers_read on turnovers using (property_id = any ((select my_properties('manager'))::uuid[]));

-- A verdict counts only when a person gave it: a hotel system's changes report facts.
create function record_turnover() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	insert into turnovers (event_id, property_id, started_at, finished_at, inspected, failed_first)
	select new.id, new.property_id, began.at, new.at,
		failure.happened or (new.from_status = 'inspection' and new.source = 'app'), failure.happened
	from (
		select at from room_status_events
		where room_id = new.room_id and at <= new.at and from_status in ('occupied', 'ready')
		order by at desc limit 1
	) began
	cross join lateral (
		select count(*) > 0 as happened from room_status_events
		where room_id = new.room_id and at between began.at and new.at
			and from_status = 'inspection' and to_status = 'turning' and source = 'app'
	) failure;
	return null;
end $$;

create trigger record_turnover after insert on room_status_events
for each row when (new.to_status = 'ready' and new.from_status in ('turning', 'inspection'))
execute function record_turnover();

create index on work_orders (property_id, due_at) where pm_schedule_id is not null;
