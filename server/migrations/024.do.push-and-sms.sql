-- Where a push vendor would reach a member. A token goes with its sign-in, so signing out ends it.
create table device_tokens (
	id uuid primary key default gen_random_uuid(),
	member_id uuid not null references members on delete cascade,
	sign_in_id uuid not null references sign_ins on delete cascade,
	token text not null,
	platform text not null,
	unique (token, member_id)
);
create index on device_tokens (member_id);
create index on device_tokens (sign_in_id);

alter table device_tokens enable row level security;
grant select, delete on device_tokens to hotel_ops_user;
create policy own on device_tokens using (member_id = any ((select my_members())::uuid[]));

-- Gives a device to each of the user's memberships, and takes it from whoever had it before.
create function register_device(sign_in uuid, device_token text, device_platform text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	if not exists (select from sign_ins where id = sign_in and user_id = current_user_id()) then
		perform refuse('not_allowed');
	end if;
	-- Simultaneous calls take turns, so that a device never has two users.
	perform pg_advisory_xact_lock(hashtext(device_token));
	delete from device_tokens where token = device_token or sign_in_id = sign_in;
	insert into device_tokens (member_id, sign_in_id, token, platform)
	select unnest(my_members()), sign_in, device_token, device_platform;
end $$;
grant execute on function register_device to hotel_ops_user;

-- What the local SMS service records in place of sending. It goes with its member.
create table sms_messages (
	id uuid primary key default gen_random_uuid(),
	member_id uuid not null references members on delete cascade,
	phone text not null,
	body text not null,
	created_at timestamptz not null default clock_timestamp()
);
create index on sms_messages (member_id, created_at);

alter table sms_messages enable row level security;
grant select on sms_messages to hotel_ops_user;
create policy own on sms_messages using (member_id = any ((select my_members())::uuid[]));
