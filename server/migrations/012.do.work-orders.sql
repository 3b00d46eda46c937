create type work_order_priority as enum ('low', 'medium', 'high', 'urgent');
create type work_order_status as enum ('open', 'in_progress', 'on_hold', 'completed', 'cancelled');

create table work_orders (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null references properties,
	room_id uuid,
	-- A place that is not a room.
	area text,
	asset_id uuid,
	pm_schedule_id uuid,
	title text not null,
	description text,
	priority work_order_priority not null default 'medium',
	priority_auto_raised boolean not null default false,
	status work_order_status not null default 'open',
	assignee_id uuid references members on delete set null,
	due_at timestamptz,
	created_by uuid references members on delete set null,
	resolution text,
	created_at timestamptz not null default now(),
	completed_at timestamptz,
	-- Set on completing or cancelling. An order is open while this is null.
	closed_at timestamptz,
	-- Sort keys, most pressing first. Under row security an index can serve a comparison of numbers, but not of enums.
	urgency smallint generated always as (
		case priority when 'urgent' then 0 when 'high' then 1 when 'medium' then 2 else 3 end
	) stored,
	deadline timestamptz generated always as (coalesce(due_at, 'infinity')) stored,
	unique (id, property_id),
	foreign key (room_id, property_id) references rooms (id, property_id),
	foreign key (asset_id, property_id) references assets (id, property_id)
);
create index on work_orders (property_id, urgency, deadline, created_at, id) where closed_at is null;
create index on work_orders (property_id, closed_at, id) where closed_at is not null;
create index on work_orders (property_id, urgency, closed_at, id) where closed_at is not null;
create index on work_orders (property_id, created_at, id);
create index on work_orders (room_id, closed_at, id) where room_id is not null;
create index on work_orders (asset_id, closed_at, id) where asset_id is not null;
create index on work_orders (assignee_id, closed_at, id) where assignee_id is not null;
create index on work_orders (created_by, closed_at, id) where created_by is not null;

-- The user's memberships, one in each organisation.
create function my_members() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(select id from members where user_id = current_user_id());
end $$;
grant execute on function my_members to hotel_ops_user;

alter table work_orders enable row level security;
grant select,
	insert (id, property_id, room_id, area, asset_id, title, description, priority, status, assignee_id, due_at, resolution),
	update (room_id, area, asset_id, title, description, priority, status, due_at, resolution)
on work_orders to hotel_ops_user;

create policy managers on work_orders using (property_id = any ((select my_properties('manager'))::uuid[]));
create policy own on work_orders using (
	property_id = any ((select my_properties())::uuid[])
	and (assignee_id = any ((select my_members())::uuid[]) or created_by = any ((select my_members())::uuid[]))
);

-- The members who may read an order: the two policies above, seen from the order's side.
create function work_order_readers(work_order work_orders) returns setof property_staff
language sql stable as $$
	select * from property_staff
	where property_id = work_order.property_id
		and (role in ('admin', 'manager') or member_id in (work_order.assignee_id, work_order.created_by))
$$;
