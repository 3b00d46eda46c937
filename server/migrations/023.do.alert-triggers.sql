-- Which changes alert whom. A row that is dated in the past is history being loaded, and alerts nobody.

create function alert_room_move() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	room rooms;
	facts jsonb;
begin
	select * into room from rooms where id = new.room_id and status_changed_at = new.at;
	if not found then
		return null;
	end if;

	if room.failure_note is null then
		facts := jsonb_build_object('from', new.from_status, 'to', new.to_status);
		perform raise_alert('room_status_changed', 'room_moved', new.actor_id, array[room.assigned_to], room, facts => facts);
	else
		facts := jsonb_build_object('note', room.failure_note);
		perform raise_alert('room_status_changed', 'room_failed', new.actor_id, array[room.assigned_to], room, facts => facts);
		-- For its housekeeper a failed room is no routine change but work handed back, and travels as an assignment does.
		perform raise_alert(
			'room_status_changed', 'room_failed', new.actor_id, array[room.assigned_to], room,
			facts => facts, by_role => false, channels_of => 'wo_assigned'
		);
	end if;
	if new.to_status = 'inspection' then
		perform raise_alert('inspection_requested', 'room_inspection', new.actor_id, '{}', room);
	end if;
	return null;
end $$;

-- A hotel system dates a change itself, and may report it late.
create trigger raise_alerts after insert on room_status_events
for each row when (new.at > now() - case new.source when 'hms' then interval '1 day' else interval '1 minute' end)
execute function alert_room_move();

create function alert_room_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform raise_alert('wo_assigned', 'room_yours', my_member(new.property_id), array[new.assigned_to], new, by_role => false);
	return null;
end $$;

create trigger raise_alerts after update of assigned_to on rooms
for each row when (new.assigned_to is not null and new.assigned_to is distinct from old.assigned_to)
execute function alert_room_assignment();

create function alert_order_assignment(work_order work_orders, actor uuid) returns void
language plpgsql as $$
declare
	facts jsonb := jsonb_build_object('priority', work_order.priority);
begin
	perform raise_alert('wo_assigned', 'order_assigned', actor, '{}', work_order => work_order);
	perform raise_alert(
		'wo_assigned', 'order_yours', actor, array[work_order.assignee_id],
		work_order => work_order, facts => facts, by_role => false
	);
end $$;

-- Whoever reported a fault follows it, as its assignee does.
create function alert_order_update(work_order work_orders, kind alert_kind, actor uuid, facts jsonb default '{}') returns void
language plpgsql as $$
begin
	perform raise_alert(
		'wo_updated', kind, actor, array[work_order.assignee_id, work_order.created_by], work_order => work_order, facts => facts
	);
end $$;

-- A generated order has no author, so even the person whose reading raised it is told.
create function alert_new_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform raise_alert(
		'wo_created', 'order_created', new.created_by, '{}', work_order => new, facts => jsonb_build_object('priority', new.priority)
	);
	if new.assignee_id is not null then
		perform alert_order_assignment(new, new.created_by);
	end if;
	return null;
end $$;

create trigger raise_alerts_on_insert after insert on work_orders
for each row when (new.created_at > now() - interval '1 minute') execute function alert_new_order();

create function alert_order_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	actor uuid := my_member(new.property_id);
begin
	if new.status <> old.status then
		perform alert_order_update(new, 'order_status', actor, jsonb_build_object('status', new.status));
	elsif (new.title, new.description, new.priority, new.due_at, new.room_id, new.area, new.asset_id)
		is distinct from (old.title, old.description, old.priority, old.due_at, old.room_id, old.area, old.asset_id)
	then
		perform alert_order_update(new, 'order_edited', actor, jsonb_build_object('priority', new.priority));
	end if;

	if new.assignee_id is null and old.assignee_id is not null then
		perform alert_order_update(new, 'order_unassigned', actor);
	elsif new.assignee_id is distinct from old.assignee_id then
		perform alert_order_update(new, 'order_assigned', actor);
		perform alert_order_assignment(new, actor);
	end if;
	return null;
end $$;

create trigger raise_alerts_on_update after update on work_orders
for each row when (old.closed_at is null and coalesce(new.closed_at > now() - interval '1 minute', true))
execute function alert_order_change();

create function alert_comment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform alert_order_update(w, 'order_comment', new.author_id) from work_orders w where w.id = new.work_order_id;
	return null;
end $$;

create trigger raise_alerts after insert on comments
for each row when (new.at > now() - interval '1 minute') execute function alert_comment();
