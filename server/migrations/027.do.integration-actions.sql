-- What an Admin can do to an integration. Each locks it before any room, as a sync does.

-- Refuses an integration that the user cannot see (404) or manage (403).
create function require_integration(integration uuid) returns void
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	perform require_role((select property_id from integrations where id = integration), 'admin');
end $$;

create function lock_integration(integration uuid) returns integrations
language plpgsql as $$
declare
	locked integrations;
begin
	perform require_integration(integration);
	select * into locked from integrations where id = integration for no key update;
	if locked.status = 'disconnected' then
		perform refuse('hms_disconnected');
	end if;
	return locked;
end $$;

-- Reads now, and sends what waits. With `retry`, writes that ran out of attempts start again.
create function sync_integration(integration uuid, retry boolean) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform lock_integration(integration);
	update integrations set read_requested = true, needs_credentials = false, subscription_failed_at = null
	where id = integration;
	update hms_writes set next_attempt_at = now(), attempts = case when retry then 0 else attempts end
	where integration_id = integration and (retry or next_attempt_at is not null);
	perform wake_integration(integration);
end $$;

-- The mapping stays, so the new credentials must be for the same hotel.
create function replace_credentials(integration uuid, sealed text, hotel text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if (lock_integration(integration)).hotel_code <> hotel then
		perform refuse('hms_other_hotel');
	end if;
	update integrations set credentials = sealed, credentials_ref = default where id = integration;
	perform sync_integration(integration, true);
end $$;

-- `changes` gives, for some of the provider's room ids, the id of our room or null.
create function map_rooms(integration uuid, changes jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	property uuid := (lock_integration(integration)).property_id;
	mapped int;
begin
	update rooms set external_id = null
	where property_id = property and changes ? external_id and (changes ->> external_id)::uuid is distinct from id;

	if exists (
		select from jsonb_each_text(changes) c join rooms r on r.id = c.value::uuid
		where r.property_id = property and r.external_id <> c.key
		union all
		select from jsonb_each_text(changes) where value is not null group by value::uuid having count(*) > 1
	) then
		perform refuse('room_mapped_twice');
	end if;

	with pairs as materialized (
		select r.id, h.external_id
		from jsonb_each_text(changes) c
		join hms_rooms h on h.integration_id = integration and h.external_id = c.key
		join rooms r on r.id = c.value::uuid and r.property_id = property and r.deleted_at is null
	), saved as (
		update rooms set external_id = pairs.external_id from pairs where rooms.id = pairs.id and rooms.external_id is null
	)
	select count(*) into mapped from pairs;
	if mapped <> (select count(value) from jsonb_each_text(changes)) then
		perform refuse('not_found');
	end if;

	perform request_read(integration);
end $$;

-- Forgets the credentials, the mapping and what waits. The row stays, with its conflicts.
create function disconnect_integration(integration uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	property uuid := (lock_integration(integration)).property_id;
begin
	update integrations set
		status = 'disconnected', credentials = null, credentials_ref = null, needs_credentials = false,
		last_error = null, last_error_detail = null, read_requested = false, subscribed_to = null, lease = null,
		lease_until = null
	where id = integration;
	update rooms set external_id = null where property_id = property and external_id is not null;
	delete from hms_writes where integration_id = integration;
	delete from hms_rooms where integration_id = integration;
end $$;

grant execute on function require_integration, sync_integration, replace_credentials, map_rooms, disconnect_integration
to hotel_ops_user;
