-- Triggers of one kind fire in the order of their names.

-- What an order points at must be at its property, and an occupied room raises its priority.
create function check_work_order_links() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	occupancy room_status;
begin
	if new.room_id is not null and new.room_id is distinct from old.room_id then
		-- The lock makes a simultaneous deletion of the room wait, and then see this order.
		select status into occupancy from rooms
		where id = new.room_id and property_id = new.property_id and deleted_at is null for share;
		if not found then
			perform refuse_field('room_id', 'room_elsewhere');
		elsif occupancy = 'occupied' then
			new.priority := greatest(new.priority, 'high');
			new.priority_auto_raised := true;
		end if;
	end if;
	if new.asset_id is not null and new.asset_id is distinct from old.asset_id
		and not exists (select from assets where id = new.asset_id and property_id = new.property_id)
	then
		perform refuse_field('asset_id', 'asset_elsewhere');
	end if;
	if new.assignee_id is not null and new.assignee_id is distinct from old.assignee_id
		and not exists (select from property_staff where member_id = new.assignee_id and property_id = new.property_id)
	then
		perform refuse_field('assignee_id', 'assignee_elsewhere');
	end if;
	return new;
end $$;

create trigger check_links before insert or update of room_id, asset_id, assignee_id on work_orders
for each row execute function check_work_order_links();

-- What binds a person's own statement. The server's work, such as raising an order from a schedule, runs as the owner.
create function check_work_order_rights() returns trigger
language plpgsql as $$
declare
	is_manager boolean := new.property_id = any (my_properties('manager'));
begin
	if tg_op = 'INSERT' then
		new.created_by := my_member(new.property_id);
	-- Generated columns are not filled in yet, so they are left out of the comparison.
	elsif old.closed_at is not null and to_jsonb(new) - '{urgency,deadline}'::text[] <> to_jsonb(old) - '{urgency,deadline}'::text[] then
		perform refuse('order_closed');
	end if;
	if not is_manager and new.status = 'cancelled' then
		perform refuse('not_allowed');
	end if;
	if not is_manager and old.priority_auto_raised and new.priority < least(old.priority, 'high') then
		perform refuse('priority_locked');
	end if;
	return new;
end $$;

create trigger check_rights before insert or update on work_orders
for each row when (current_user = 'hotel_ops_user') execute function check_work_order_rights();

create function close_work_order() returns trigger
language plpgsql as $$
begin
	new.closed_at := coalesce(new.closed_at, new.completed_at, now());
	if new.status = 'completed' then
		if coalesce(new.resolution, '') !~ '\S' then
			perform refuse_field('resolution', 'resolution_required');
		end if;
		new.completed_at := new.closed_at;
	end if;
	return new;
end $$;

create trigger close_order before insert or update of status, resolution on work_orders
for each row when (new.status in ('completed', 'cancelled')) execute function close_work_order();

-- Not a plain update, because row security refuses one that takes the row out of its writer's sight.
create function reassign_work_order(order_id uuid, assignee uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	work_order work_orders;
begin
	select * into work_order from work_orders where id = order_id for no key update;
	if not exists (select from work_order_readers(work_order) where user_id = current_user_id()) then
		perform refuse('not_found');
	elsif work_order.assignee_id is not distinct from assignee then
		return;
	-- One request may both close an order and say who did the work.
	elsif work_order.closed_at <> now() then
		perform refuse('order_closed');
	end if;
	update work_orders set assignee_id = assignee where id = order_id;
end $$;
grant execute on function reassign_work_order to hotel_ops_user;

create function free_lost_work_orders() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	update work_orders set assignee_id = null
	where assignee_id = new.id and closed_at is null
		and property_id not in (select property_id from property_staff where member_id = new.id);
	return null;
end $$;

create trigger free_lost_work_orders after update of role, property_ids on members
for each row execute function free_lost_work_orders();

create function keep_room_with_open_orders() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if exists (select from work_orders where room_id = old.id and closed_at is null) then
		perform refuse('room_has_open_orders');
	end if;
	return new;
end $$;

create trigger keep_room_with_open_orders before update of deleted_at on rooms
for each row when (new.deleted_at is not null) execute function keep_room_with_open_orders();
