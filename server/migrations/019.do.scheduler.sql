-- The one place where preventive maintenance reads the time. Tests replace it, to move the clock.
create function scheduler_clock() returns timestamptz
language sql stable
return now();

-- A schedule waits while it has an open order.
create view due_schedules with (security_invoker) as
select s.id, s.property_id
from pm_schedules s
join assets a on a.id = s.asset_id
where s.active
	and (s.next_due_at <= scheduler_clock() or a.hour_meter - s.last_generated_hours >= s.interval_hours)
	and not exists (select from work_orders o where o.pm_schedule_id = s.id and o.closed_at is null);

-- The due time of a calendar schedule so many intervals on, in days of the property's time zone.
create function due_after(schedule pm_schedules, intervals int, out local_time timestamp, out moment timestamptz)
language sql stable as $$
	select later, later at time zone p.time_zone
	from properties p, lateral (select schedule.next_due_local + make_interval(days => intervals * schedule.interval_days)) as l (later)
	where p.id = schedule.property_id
$$;

create function advance_schedule(schedule pm_schedules, intervals int) returns void
language sql as $$
	update pm_schedules set (next_due_local, next_due_at) = (select * from due_after(schedule, intervals)) where id = schedule.id
$$;

-- A calendar order is to be done by the end of its due day, and an hours order within 24 hours.
create function generated_deadline(schedule pm_schedules) returns timestamptz
language sql stable as $$
	select coalesce((schedule.next_due_local::date + time '23:59') at time zone time_zone, scheduler_clock() + interval '24 hours')
	from properties where id = schedule.property_id
$$;

-- The order is the server's work, not that of whoever set it off, who neither becomes its author nor misses its alert.
create function insert_generated_order(schedule pm_schedules) returns uuid
language plpgsql as $$
declare
	caller text := current_setting('app.user_id', true);
	order_id uuid;
begin
	perform set_config('app.user_id', '', true);
	insert into work_orders (property_id, asset_id, pm_schedule_id, title, assignee_id, due_at)
	values (
		schedule.property_id, schedule.asset_id, schedule.id, schedule.title, schedule.default_assignee,
		generated_deadline(schedule)
	)
	returning id into order_id;
	perform set_config('app.user_id', coalesce(caller, ''), true);
	return order_id;
end $$;

-- Gives the id of the order that it raised, if any. Simultaneous calls take turns, and the later ones find nothing due.
create function raise_if_due(schedule_id uuid) returns uuid
language plpgsql as $$
declare
	schedule pm_schedules;
	reading meter_readings;
	order_id uuid;
begin
	select * into schedule from pm_schedules where id = schedule_id for no key update;
	if not exists (select from due_schedules where id = schedule.id) then
		return null;
	end if;

	order_id := insert_generated_order(schedule);
	if schedule.trigger = 'calendar' then
		perform advance_schedule(schedule, 1);
	else
		reading := latest_reading(schedule.asset_id);
		insert into reading_effects values (reading.id, schedule.id, order_id, schedule.last_generated_hours);
		update pm_schedules set last_generated_hours = reading.hours where id = schedule.id;
	end if;
	return order_id;
end $$;

-- Tries each due schedule of a property, or of all. One that fails is reported, and the others go on.
create function run_schedules(property uuid default null) returns table (schedule_id uuid, order_id uuid, failure text)
language plpgsql as $$
begin
	for schedule_id in select id from due_schedules where property is null or property_id = property order by id loop
		begin
			order_id := raise_if_due(schedule_id);
			failure := null;
		exception when others then
			order_id := null;
			failure := sqlerrm;
		end;
		return next;
	end loop;
end $$;

create function run_my_schedules(property uuid) returns table (schedule_id uuid, order_id uuid, failure text)
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform require_role(property, 'manager');
	return query select * from run_schedules(property);
end $$;

grant execute on function run_my_schedules to hotel_ops_user;

-- Of the due dates that have passed, keeps only the latest, so that a late schedule catches up with one order.
create function skip_missed_dates(schedule pm_schedules) returns void
language plpgsql as $$
declare
	-- Days are not all 24 hours long, so this may be one out either way.
	estimate int := extract(epoch from scheduler_clock() - schedule.next_due_at) / 86400 / schedule.interval_days;
	missed int := (
		select max(intervals) from generate_series(greatest(estimate - 2, 1), estimate + 1) as intervals
		where (due_after(schedule, intervals)).moment <= scheduler_clock()
	);
begin
	if missed is not null then
		perform advance_schedule(schedule, missed);
	end if;
end $$;

create function resume_schedule() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	schedule pm_schedules;
begin
	select * into schedule from pm_schedules where id = new.pm_schedule_id for no key update;
	if schedule.trigger = 'calendar' then
		perform skip_missed_dates(schedule);
	else
		perform raise_if_due(schedule.id);
	end if;
	return null;
end $$;

create trigger resume_schedule after update on work_orders
for each row when (new.pm_schedule_id is not null and old.closed_at is null and new.closed_at is not null)
execute function resume_schedule();
