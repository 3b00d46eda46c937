create type pm_trigger as enum ('calendar', 'hours');

create table pm_schedules (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null references properties,
	asset_id uuid not null,
	title text not null,
	trigger pm_trigger not null,
	interval_days int check (interval_days > 0),
	next_due_at timestamptz,
	-- The same moment on the property's clock. Intervals are added to this, so 02:30 comes back after the night without one.
	next_due_local timestamp,
	interval_hours numeric check (interval_hours > 0),
	-- Null until the asset has a reading. Below zero when hours were carried over from a replaced meter.
	last_generated_hours numeric,
	default_assignee uuid references members on delete set null,
	active boolean not null default true,
	created_at timestamptz not null default now(),
	sort_title text collate "C" generated always as (natural_order(title)) stored,
	unique (id, property_id),
	foreign key (asset_id, property_id) references assets (id, property_id)
);
create index on pm_schedules (property_id, sort_title, id);
create index on pm_schedules (asset_id);
create index on pm_schedules (default_assignee) where default_assignee is not null;

alter table pm_schedules enable row level security;
grant select,
	insert (id, property_id, asset_id, title, trigger, interval_days, next_due_at, interval_hours, default_assignee, active),
	update (title, trigger, interval_days, next_due_at, interval_hours, default_assignee, active)
on pm_schedules to hotel_ops_user;
create policy technicians_read on pm_schedules for select
using (property_id = any ((select my_properties('technician'))::uuid[]));
create policy managers_manage on pm_schedules using (property_id = any ((select my_properties('manager'))::uuid[]));

alter table work_orders add foreign key (pm_schedule_id, property_id) references pm_schedules (id, property_id);
create unique index schedule_has_open_order on work_orders (pm_schedule_id)
where pm_schedule_id is not null and closed_at is null;

-- Asks for the fields that a schedule's trigger needs, and clears those of the other trigger.
create function settle_schedule() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	zone text := (select time_zone from properties where id = new.property_id);
begin
	if new.trigger = 'calendar' then
		if new.interval_days is null then
			perform refuse_field('interval_days', 'required');
		elsif new.next_due_at is null then
			perform refuse_field('next_due_at', 'required');
		end if;
		if new.next_due_at is distinct from new.next_due_local at time zone zone then
			new.next_due_local := new.next_due_at at time zone zone;
		end if;
		new.interval_hours := null;
		new.last_generated_hours := null;
	else
		if new.interval_hours is null then
			perform refuse_field('interval_hours', 'required');
		end if;
		if old.trigger is distinct from 'hours' then
			-- The lock waits for a reading that is being saved.
			select hour_meter into new.last_generated_hours from assets where id = new.asset_id for share;
			delete from reading_effects where schedule_id = new.id;
		end if;
		new.interval_days := null;
		new.next_due_at := null;
		new.next_due_local := null;
	end if;
	return new;
end $$;

create trigger settle before insert or update of trigger, interval_days, next_due_at, interval_hours on pm_schedules
for each row execute function settle_schedule();

create function check_default_assignee() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	-- The lock makes a simultaneous change to this member wait, so that it then frees this schedule too.
	perform from members where id = new.default_assignee for share;
	if not exists (select from property_staff where property_id = new.property_id and member_id = new.default_assignee) then
		perform refuse_field('default_assignee', 'assignee_elsewhere');
	end if;
	return new;
end $$;

create trigger check_default_assignee before insert or update of default_assignee on pm_schedules
for each row when (new.default_assignee is not null) execute function check_default_assignee();

create function free_lost_schedules() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	update pm_schedules set default_assignee = null
	where default_assignee = new.id and property_id not in (select property_id from property_staff where member_id = new.id);
	return null;
end $$;

create trigger free_lost_schedules after update of role, property_ids on members
for each row execute function free_lost_schedules();
