-- Everything for the stream goes through one channel, which delivers in the order of commits. So every server
-- process learns that a user has lost access before it hears of anything that happened afterwards.

-- Sends an event to the sockets of each audience, once the transaction commits. The payload must stay under 7,000 bytes.
-- Audiences: `property:<id>`, `property:<id>:<role>` (Admins hear `manager` too), `member:<id>`, `admins:<organisation>`.
-- Users cannot call it: a trigger that does is a security definer.
create function announce(audience text[], event text, payload jsonb default '{}') returns void
language plpgsql as $$
begin
	audience := array_remove(audience, null);
	if cardinality(audience) > 0 then
		perform pg_notify('stream', jsonb_build_object('to', audience, 'event', event, 'payload', payload)::text);
	end if;
end $$;

-- The audiences that a member in this role is part of at a property.
create function property_audiences(property uuid, role member_role) returns text[]
language sql stable
return array['property:' || property, 'property:' || property || ':' || role]
	|| case when role = 'admin' then array['property:' || property || ':manager'] end;

-- All that a user may hear.
create function audiences_of(listener uuid) returns text[]
language sql stable
return array(
	select 'user:' || listener
	union all select 'member:' || id from members where user_id = listener
	union all select 'admins:' || org_id from members where user_id = listener and role = 'admin'
	union all select unnest(property_audiences(property_id, role)) from property_staff where user_id = listener
);

create function drop_members_sockets() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform pg_notify('stream', json_build_object('to', 'user:' || coalesce(new.user_id, old.user_id), 'drop', true)::text);
	return null;
end $$;

create trigger drop_sockets after insert or delete on members
for each row execute function drop_members_sockets();

create trigger drop_sockets_on_change after update of role, property_ids on members
for each row when (old.role <> new.role or old.property_ids <> new.property_ids) execute function drop_members_sockets();

create function drop_sign_ins_sockets() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform pg_notify('stream', json_build_object('to', 'sign-in:' || old.id, 'drop', true)::text);
	return null;
end $$;

create trigger drop_sockets after delete on sign_ins
for each row execute function drop_sign_ins_sockets();

create function announce_property() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if tg_op = 'INSERT' then
		perform pg_notify(
			'stream', json_build_object('to', 'admins:' || new.org_id, 'join', property_audiences(new.id, 'admin'))::text
		);
	end if;
	perform announce(array['property:' || new.id], 'property', jsonb_build_object('id', new.id));
	return null;
end $$;

create trigger announce after insert or update on properties
for each row execute function announce_property();
