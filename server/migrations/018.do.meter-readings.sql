create table meter_readings (
	id uuid primary key default gen_random_uuid(),
	-- The order in which readings were saved, whatever the clock did meanwhile.
	position bigint generated always as identity,
	property_id uuid not null,
	asset_id uuid not null,
	hours numeric not null check (hours >= 0),
	meter_replaced boolean not null,
	read_by uuid references members on delete set null,
	at timestamptz not null,
	voided_at timestamptz,
	foreign key (asset_id, property_id) references assets (id, property_id)
);
create index on meter_readings (asset_id, position);
create index on meter_readings (read_by) where read_by is not null;

-- Users write only through record_reading and void_reading.
alter table meter_readings enable row level security;
grant select on meter_readings to hotel_ops_user;
create policy maintainers on meter_readings for select
using (property_id = any ((select my_properties('manager', 'technician'))::uuid[]));

-- Each order that a reading raised, and where its schedule stood before, which a void goes back to.
create table reading_effects (
	reading_id uuid not null references meter_readings,
	schedule_id uuid not null references pm_schedules,
	order_id uuid not null references work_orders,
	earlier_generated_hours numeric not null,
	primary key (reading_id, schedule_id)
);
create index on reading_effects (schedule_id);
alter table reading_effects enable row level security;

-- The reading that the asset's meter shows: the last one that was not voided.
create function latest_reading(asset uuid) returns meter_readings
language sql stable as $$
	select * from meter_readings where asset_id = asset and voided_at is null order by position desc limit 1
$$;

grant execute on function latest_reading to hotel_ops_user;

-- Makes other changes to this asset's meter wait, once the user is known to have one of these roles at its property.
create function lock_meter(asset uuid, variadic roles member_role[]) returns assets
language plpgsql as $$
declare
	locked assets;
begin
	perform require_role((select property_id from assets where id = asset), variadic roles);
	select * into locked from assets where id = asset for no key update;
	return locked;
end $$;

-- In the order of their ids, as a run of the scheduler locks them, so that the two cannot deadlock.
create function lock_hours_schedules(asset uuid) returns uuid[]
language sql as $$
	select array(select id from pm_schedules where asset_id = asset and trigger = 'hours' order by id for no key update)
$$;

create function record_reading(asset uuid, new_hours numeric, replaced boolean) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	meter assets := lock_meter(asset, 'manager', 'technician');
	schedules uuid[] := lock_hours_schedules(asset);
	-- A new meter starts at zero, so what a schedule counts from moves down by all that the old one showed.
	carried numeric := case when replaced then meter.hour_meter else 0 end;
begin
	if new_hours < meter.hour_meter and not replaced then
		perform refuse_field('hours', 'reading_lower');
	end if;
	insert into meter_readings (property_id, asset_id, hours, meter_replaced, read_by, at)
	values (meter.property_id, asset, new_hours, replaced, my_member(meter.property_id), scheduler_clock());
	update assets set hour_meter = new_hours, hour_meter_at = scheduler_clock() where id = asset;

	update pm_schedules set last_generated_hours = coalesce(last_generated_hours - carried, new_hours)
	where id = any (schedules);
	perform raise_if_due(id) from unnest(schedules) as id;
end $$;

create function void_reading(asset uuid, reading uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	voided meter_readings;
	previous meter_readings;
	schedules uuid[];
begin
	perform lock_meter(asset, 'manager');
	voided := latest_reading(asset);
	if voided.id is distinct from reading then
		perform refuse(case
			when exists (select from meter_readings where id = reading and asset_id = asset) then 'not_latest_reading'
			else 'not_found'
		end);
	end if;
	-- Orders before schedules, which is how closing an order locks them.
	perform from work_orders where id in (select order_id from reading_effects where reading_id = reading) for no key update;
	schedules := lock_hours_schedules(asset);

	update meter_readings set voided_at = scheduler_clock() where id = reading;
	previous := latest_reading(asset);
	update assets set hour_meter = previous.hours, hour_meter_at = previous.at where id = asset;

	-- A schedule that was made since the reading started from it, and now starts from the one before.
	update pm_schedules s set last_generated_hours = case when previous.id is not null then least(
		previous.hours,
		coalesce(
			(select earlier_generated_hours from reading_effects where reading_id = reading and schedule_id = s.id),
			s.last_generated_hours
		) + case when voided.meter_replaced then previous.hours else 0 end
	) end
	where id = any (schedules);

	update work_orders set status = 'cancelled'
	where status = 'open' and id in (select order_id from reading_effects where reading_id = reading);
	perform raise_if_due(id) from unnest(schedules) as id;
end $$;

grant execute on function record_reading, void_reading to hotel_ops_user;
