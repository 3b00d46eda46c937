-- When an integration next has something to do, or null if nothing waits.
create function next_sync_at(integration integrations) returns timestamptz
language sql stable
return (
	select greatest(min(due), integration.paused_until, integration.lease_until)
	from (
		select now() where integration.read_requested
		union all select next_attempt_at from hms_writes where integration_id = integration.id and not held
	) as work (due)
	where integration.status <> 'disconnected' and not integration.needs_credentials
	having min(due) is not null
);

-- Wakes a worker for that time. Spare wake-ups are harmless, and the poll makes up for a lost one.
create function wake_integration(integration uuid) returns void
language plpgsql as $$
begin
	perform enqueue('hms-sync', jsonb_build_object('id', integration), due)
	from (select next_sync_at(i) from integrations i where id = integration) as next (due)
	where due is not null;
end $$;

-- Asks for a read. Requests that arrive before it starts share it.
create function request_read(integration uuid) returns void
language plpgsql as $$
begin
	update integrations set read_requested = true where id = integration and not read_requested;
	if found then
		perform wake_integration(integration);
	end if;
end $$;

create function start_integration() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	perform wake_integration(new.id);
	return null;
end $$;

create trigger start_integration after insert on integrations for each row execute function start_integration();

-- Only a room's latest status is sent, so each move replaces the write before it. Occupied is the provider's to set.
create function queue_hms_write() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	integration uuid;
begin
	delete from hms_writes where room_id = new.room_id;
	if new.source = 'hms' or new.to_status = 'occupied' then
		return null;
	end if;

	insert into hms_writes (room_id, property_id, integration_id, version)
	select r.id, r.property_id, i.id, r.version
	from rooms r join integrations i on i.property_id = r.property_id and i.status <> 'disconnected'
	where r.id = new.room_id and r.external_id is not null
	returning integration_id into integration;
	if found then
		perform enqueue('hms-sync', jsonb_build_object('id', integration));
	end if;
	return null;
end $$;

create trigger queue_hms_write after insert on room_status_events for each row execute function queue_hms_write();

-- A room that is deleted or mapped anew has nothing waiting, and its next sync is a first one.
create function forget_hms_state() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	delete from hms_writes where room_id = new.id;
	update hms_rooms set seen_occupied = null, seen_condition = null, sent_condition = null
	where integration_id = (select id from integrations where property_id = new.property_id and status <> 'disconnected')
		and external_id = old.external_id;
	return null;
end $$;

create trigger forget_hms_state after update of external_id, deleted_at on rooms
for each row when (old.external_id is not null and (old.external_id is distinct from new.external_id or new.deleted_at is not null))
execute function forget_hms_state();
