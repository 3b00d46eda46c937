-- Each time that a room was made ready, with when it left Occupied or Ready and how its inspections went.
-- A verdict counts only when a person gave it: a hotel system's changes report facts.
create view turnovers with (security_invoker) as
select done.property_id, done.at as finished_at, began.at as started_at,
	failure.happened or (done.from_status = 'inspection' and done.source = 'app') as inspected,
	failure.happened as failed_first
from room_status_events done
cross join lateral (
	select at from room_status_events e
	where e.room_id = done.room_id and e.at <= done.at and e.from_status in ('occupied', 'ready')
	order by e.at desc limit 1
) began
cross join lateral (
	select count(*) > 0 as happened from room_status_events e
	where e.room_id = done.room_id and e.at between began.at and done.at
		and e.from_status = 'inspection' and e.to_status = 'turning' and e.source = 'app'
) failure
where done.to_status = 'ready' and done.from_status in ('turning', 'inspection');

grant select on turnovers to hotel_ops_user;

create index on work_orders (property_id, due_at) where pm_schedule_id is not null;
