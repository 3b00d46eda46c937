create type hms_provider as enum ('opera', 'mews', 'cloudbeds', 'apaleo', 'rms');
create type integration_status as enum ('connected', 'error', 'disconnected');

create table integrations (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null references properties,
	provider hms_provider not null,
	-- The provider's id for the hotel.
	hotel_code text not null,
	-- Encrypted with a key that is not in the database. No user can read even this.
	credentials text,
	-- Changes whenever the credentials do, and says nothing about them.
	credentials_ref text default gen_random_uuid(),
	status integration_status not null default 'connected',
	-- When the last complete read began.
	last_sync_at timestamptz,
	last_error text,
	last_error_detail text,
	-- Stops all calls, since repeated bad sign-ins can lock the hotel's account.
	needs_credentials boolean not null default false,
	read_requested boolean not null default true,
	-- Set by the provider's 429.
	paused_until timestamptz,
	-- Whoever holds the lease is the only one syncing, across all server processes.
	lease uuid,
	lease_until timestamptz,
	-- A hash of the address that the provider delivers to.
	subscribed_to text,
	subscription_failed_at timestamptz,
	created_at timestamptz not null default now(),
	unique (id, property_id)
);
create unique index already_connected on integrations (property_id) where status <> 'disconnected';

-- The provider's rooms. One is mapped when a room has its id as `external_id`.
create table hms_rooms (
	integration_id uuid not null,
	property_id uuid not null,
	external_id text not null,
	name text not null,
	flag text check (flag in ('blocked', 'unknown', 'missing')),
	-- The state last seen, from a mapped room's first sync on. Only a difference from it moves the room.
	seen_occupied boolean,
	seen_condition text,
	-- A condition that we sent with no answer yet, so that its echo is known even if the answer is lost.
	sent_condition text,
	-- The latest time that a webhook gave for a change.
	reported_at timestamptz,
	primary key (integration_id, external_id),
	foreign key (integration_id, property_id) references integrations (id, property_id)
);
create unique index room_mapped_twice on rooms (property_id, external_id) where external_id is not null and deleted_at is null;

-- Rooms whose status the provider has not had yet. These rows are the queue: a job only wakes a worker.
create table hms_writes (
	room_id uuid primary key,
	property_id uuid not null,
	integration_id uuid not null,
	-- The room's version, which tells this write from a later one.
	version int not null,
	-- Held while the provider shows a guest in the room, or the room out of order.
	held boolean not null default false,
	attempts int not null default 0,
	-- Null once every attempt has failed.
	next_attempt_at timestamptz default now(),
	error text,
	error_detail text,
	foreign key (room_id, property_id) references rooms (id, property_id),
	foreign key (integration_id, property_id) references integrations (id, property_id)
);
create index on hms_writes (integration_id);

-- Changes that lost to the other side's.
create table hms_conflicts (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null,
	integration_id uuid not null,
	room_id uuid not null,
	winner status_source not null,
	reason text not null check (reason in ('later', 'dirtier', 'check_in', 'check_out')),
	app_status room_status not null,
	hms_status room_status not null,
	at timestamptz not null default clock_timestamp(),
	foreign key (room_id, property_id) references rooms (id, property_id),
	foreign key (integration_id, property_id) references integrations (id, property_id)
);
create index on hms_conflicts (integration_id, at, id);

alter table integrations enable row level security;
grant insert (id, property_id, provider, hotel_code, credentials), select (
	id, property_id, provider, hotel_code, credentials_ref, status, last_sync_at, last_error, last_error_detail,
	needs_credentials, read_requested, paused_until, lease_until, subscribed_to, subscription_failed_at, created_at
) on integrations to hotel_ops_user;
create policy admins on integrations using (property_id = any ((select my_properties('admin'))::uuid[]));

alter table hms_rooms enable row level security;
alter table hms_writes enable row level security;
alter table hms_conflicts enable row level security;
grant select on hms_rooms, hms_writes, hms_conflicts to hotel_ops_user;
create policy admins on hms_rooms for select using (property_id = any ((select my_properties('admin'))::uuid[]));
create policy admins on hms_writes for select using (property_id = any ((select my_properties('admin'))::uuid[]));
create policy admins on hms_conflicts for select using (property_id = any ((select my_properties('admin'))::uuid[]));
