-- Users read only their own rows of users and members. These two functions are all that they learn of anyone else.

-- The staff of one of the user's properties.
create function colleagues(property uuid) returns table (id uuid, name text, role member_role)
language sql stable security definer set search_path = public, pg_temp as $$
	select s.member_id, u.name, s.role
	from property_staff s join users u on u.id = s.user_id
	where s.property_id = property and property = any ((select my_properties())::uuid[])
$$;

-- The name to show on a record. Null once the member has left, which the app shows as "Former staff".
create function member_name(member uuid) returns text
language plpgsql stable strict security definer set search_path = public, pg_temp as $$
begin
	return (
		select u.name from members m join users u on u.id = m.user_id
		where m.id = member and exists (select from members me where me.user_id = current_user_id() and me.org_id = m.org_id)
	);
end $$;

-- The user's own membership at a property.
create function my_member(property uuid) returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return (select member_id from property_staff where property_id = property and user_id = current_user_id());
end $$;

grant execute on function colleagues, member_name, my_member to hotel_ops_user;
