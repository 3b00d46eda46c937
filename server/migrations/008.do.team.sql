-- An organisation always has an Admin. The lock makes simultaneous changes take turns, so the later sees the earlier.
create function keep_an_admin() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform from organisations where id = old.org_id for no key update;
	if not exists (select from members where org_id = old.org_id and role = 'admin') then
		perform refuse('last_admin');
	end if;
	return null;
end $$;

create trigger keep_an_admin after delete or update of role on members
for each row when (old.role = 'admin') execute function keep_an_admin();

-- An array can have no foreign key. This stands in for one, on members and invitations.
create function check_property_access() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if not new.property_ids <@ array(select id from properties where org_id = new.org_id) then
		perform refuse_field('property_ids', 'unknown_property');
	end if;
	new.property_ids := array(select distinct unnest(new.property_ids) order by 1);
	return new;
end $$;

create trigger check_property_access before insert or update of property_ids on members
for each row execute function check_property_access();

-- Makes an organisation with the founder as its Admin. A user can found one only for themselves.
create function found_organisation(founder uuid, org_name text, founder_language language) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	org uuid;
begin
	if founder <> current_user_id() then
		perform refuse('not_allowed');
	end if;
	insert into organisations (name) values (org_name) returning id into org;
	insert into members (user_id, org_id, role, language) values (founder, org, 'admin', coalesce(founder_language, 'en'));
	return org;
end $$;

-- Refuses an organisation that the user is not in (404), or does not run (403).
create function require_admin(org uuid) returns void
language plpgsql stable as $$
begin
	if org = any (my_organisations('admin')) then
		return;
	end if;
	perform refuse(case when org = any (my_organisations()) then 'not_allowed' else 'not_found' end);
end $$;

-- Row security shows users only their own membership. Admins reach the others through the next three functions,
-- which give out no more than these columns.
create function administered_members()
returns table (id uuid, user_id uuid, org_id uuid, name text, email text, role member_role, property_ids uuid[])
language sql stable security definer set search_path = public, pg_temp as $$
	select m.id, m.user_id, m.org_id, u.name, u.email, m.role, m.property_ids
	from members m join users u on u.id = m.user_id
	where m.org_id = any ((select my_organisations('admin'))::uuid[])
$$;

-- A null leaves that part as it is.
create function change_member(member uuid, new_role member_role, new_property_ids uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform require_admin((select org_id from members where id = member));
	update members set role = coalesce(new_role, role), property_ids = coalesce(new_property_ids, property_ids)
	where id = member;
end $$;

create function remove_member(member uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform require_admin((select org_id from members where id = member));
	delete from members where id = member;
end $$;

grant execute on function found_organisation, administered_members, change_member, remove_member to hotel_ops_user;
