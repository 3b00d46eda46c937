create type member_role as enum ('admin', 'manager', 'inspector', 'housekeeper', 'technician');
create type language as enum ('en', 'es', 'fr');

create table users (
	id uuid primary key default gen_random_uuid(),
	email text not null constraint email_taken unique,
	name text not null,
	password_hash text,
	-- Proved by a magic link. An invitation proves nothing, since an Admin can copy its link.
	email_verified boolean not null default false,
	password_required boolean not null default false,
	created_at timestamptz not null default now()
);

create table sign_ins (
	id uuid primary key default gen_random_uuid(),
	token_hash text not null unique,
	user_id uuid not null references users on delete cascade,
	-- Until then, a sign-in by magic link can set a password without the current one.
	resets_password_until timestamptz,
	expires_at timestamptz not null
);
create index on sign_ins (user_id);

-- Kept for unknown addresses too, so that a lock-out does not tell which ones have an account.
create table sign_in_attempts (
	email_hash text primary key,
	attempts int not null,
	expires_at timestamptz not null
);

create table idempotency_keys (
	user_id uuid not null default current_user_id() references users on delete cascade,
	key text not null,
	call text not null,
	record_id uuid,
	primary key (user_id, key)
);

create table organisations (
	id uuid primary key default gen_random_uuid(),
	name text not null,
	created_at timestamptz not null default now()
);

create table properties (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	name text not null,
	time_zone text not null,
	default_language language not null default 'en'
);
create index on properties (org_id);

create table members (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users on delete cascade,
	org_id uuid not null references organisations,
	role member_role not null,
	-- An Admin has every property of the organisation, whatever this lists.
	property_ids uuid[] not null default '{}',
	language language not null default 'en',
	created_at timestamptz not null default now(),
	unique (user_id, org_id)
);
create index on members (org_id);

-- Who works where. Every question of access is answered from this view.
create view property_staff with (security_invoker) as
select p.id as property_id, m.id as member_id, m.user_id, m.role
from members m
join properties p on p.org_id = m.org_id and (m.role = 'admin' or p.id = any (m.property_ids));

-- Policies call the next functions as `any ((select f())::uuid[])`, which runs once for a statement, not once for a row.

-- The properties where the user has one of these roles, or is an Admin. With no role given, all of the user's.
create function my_properties(variadic roles member_role[] default null) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(
		select property_id from property_staff
		where user_id = current_user_id() and (roles is null or role = 'admin' or role = any (roles))
	);
end $$;

-- The organisations where the user has this role. With no role given, all of the user's.
create function my_organisations(as_role member_role default null) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
	return array(select org_id from members where user_id = current_user_id() and (as_role is null or role = as_role));
end $$;

-- Refuses a property that the user cannot see (404), or where they have none of these roles (403).
create function require_role(property uuid, variadic roles member_role[] default null) returns void
language plpgsql stable as $$
begin
	if property = any (my_properties(variadic roles)) then
		return;
	end if;
	perform refuse(case when property = any (my_properties()) then 'not_allowed' else 'not_found' end);
end $$;

grant execute on function my_properties, my_organisations, require_role to hotel_ops_user;

alter table sign_ins enable row level security;
alter table sign_in_attempts enable row level security;

alter table users enable row level security;
grant select (id, email, name, password_required), update (name) on users to hotel_ops_user;
create policy own on users using (id = (select current_user_id()));

alter table idempotency_keys enable row level security;
grant select, insert (key, call), update (record_id) on idempotency_keys to hotel_ops_user;
create policy own on idempotency_keys using (user_id = (select current_user_id()));

alter table members enable row level security;
grant select, update (language) on members to hotel_ops_user;
create policy own on members using (user_id = (select current_user_id()));

alter table organisations enable row level security;
grant select on organisations to hotel_ops_user;
create policy members_read on organisations for select using (id = any ((select my_organisations())::uuid[]));

alter table properties enable row level security;
grant select, insert, update (name, time_zone, default_language) on properties to hotel_ops_user;
create policy staff_read on properties for select using (id = any ((select my_properties())::uuid[]));
create policy admins_manage on properties using (org_id = any ((select my_organisations('admin'))::uuid[]));
