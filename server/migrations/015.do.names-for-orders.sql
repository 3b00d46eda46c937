-- The little that someone who reports a fault learns of records that they may not read.

-- The assets of the user's properties, to pick one.
create function asset_names() returns table (id uuid, property_id uuid, name text, sort_name text, search_text text)
language sql stable security definer set search_path = public, pg_temp as $$
	select id, property_id, name, sort_name, split_part(search_text, ' ', 1)
	from assets where property_id = any ((select my_properties())::uuid[])
$$;

-- The name to show on an order.
create function asset_name(asset uuid) returns text
language plpgsql stable strict security definer set search_path = public, pg_temp as $$
begin
	return (
		select a.name from assets a join property_staff s using (property_id)
		where a.id = asset and s.user_id = current_user_id()
	);
end $$;

-- What has been reported in a room already, so that those who work in it do not report it again.
create function open_order_titles(room uuid) returns table (id uuid, title text)
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	perform require_role((select property_id from rooms r where r.id = room), 'manager', 'inspector', 'housekeeper');
	return query select w.id, w.title from work_orders w where room_id = room and closed_at is null order by created_at;
end $$;

grant execute on function asset_names, asset_name, open_order_titles to hotel_ops_user;
