create function work_order_audience(work_order work_orders) returns text[]
language sql stable
return array['property:' || work_order.property_id || ':manager'] || array(
	select 'member:' || member_id from work_order_readers(work_order) where role not in ('admin', 'manager')
);

-- Tells an order's readers that it changed, and a former assignee that it is no longer theirs to read.
create function announce_work_order() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	payload jsonb := jsonb_build_object('id', new.id, 'property_id', new.property_id);
	audience text[] := work_order_audience(new);
	former text[];
begin
	perform announce(audience, 'work_order', payload);
	if old.assignee_id is not null and old.assignee_id is distinct from new.assignee_id then
		former := array(select unnest(work_order_audience(old)) except select unnest(audience));
		if cardinality(former) > 0 then
			perform announce(former, 'work_order_lost', payload);
		end if;
	end if;
	return null;
end $$;

create trigger announce_work_order after insert or update on work_orders
for each row execute function announce_work_order();

-- A new comment or photo is announced as a change of its order.
create function announce_work_order_addition() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform announce(work_order_audience(w), 'work_order', jsonb_build_object('id', w.id, 'property_id', w.property_id))
	from work_orders w where w.id = new.work_order_id;
	return null;
end $$;

create trigger announce_addition after insert on comments
for each row execute function announce_work_order_addition();
create trigger announce_addition after insert on photos
for each row execute function announce_work_order_addition();
