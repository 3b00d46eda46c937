create type alert_event as enum ('wo_created', 'wo_assigned', 'wo_updated', 'inspection_requested', 'room_status_changed');
create type alert_channel as enum ('push', 'sms');

-- Users read and change only their own row of members, so a number is seen, and consent given, by its owner alone.
alter table members
	add phone text check (phone ~ '^\+[1-9][0-9]{5,14}$'),
	add sms_consent boolean not null default false,
	add sms_consent_at timestamptz,
	add push_enabled boolean not null default true,
	add check (phone is not null or not sms_consent);
grant update (phone, sms_consent, push_enabled) on members to hotel_ops_user;

-- Consent is given for one number, at a time that the database records.
create function record_sms_consent() returns trigger
language plpgsql as $$
begin
	if new.phone is distinct from old.phone then
		new.sms_consent := false;
	end if;
	new.sms_consent_at := case when new.sms_consent then coalesce(old.sms_consent_at, now()) end;
	return new;
end $$;

create trigger record_sms_consent before update of phone, sms_consent on members
for each row execute function record_sms_consent();

create function accepts_channel(member members, channel alert_channel) returns boolean
language sql immutable
return case channel when 'push' then member.push_enabled when 'sms' then member.sms_consent end;
grant execute on function accepts_channel to hotel_ops_user;

-- `roles` get the event in their alert list. `channels` also carry it to everyone who gets it.
create table notification_rules (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	event alert_event not null,
	roles member_role[] not null,
	channels alert_channel[] not null,
	unique (org_id, event)
);

alter table notification_rules enable row level security;
grant select, update (roles, channels) on notification_rules to hotel_ops_user;
create policy members_read on notification_rules for select using (org_id = any ((select my_organisations())::uuid[]));
create policy admins_change on notification_rules for update using (org_id = any ((select my_organisations('admin'))::uuid[]));

create function add_default_rules() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	insert into notification_rules (org_id, event, roles, channels) values
		(new.id, 'wo_created', '{admin,manager}', '{push}'),
		(new.id, 'wo_assigned', '{}', '{push,sms}'),
		(new.id, 'wo_updated', '{admin,manager}', '{push}'),
		(new.id, 'inspection_requested', '{manager,inspector}', '{push}'),
		(new.id, 'room_status_changed', '{admin,manager}', '{}');
	return null;
end $$;

create trigger add_default_rules after insert on organisations for each row execute function add_default_rules();
