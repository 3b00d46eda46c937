create table assets (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null references properties,
	name text not null,
	manufacturer text,
	model text,
	serial text,
	specs jsonb not null default '{}',
	location text,
	hour_meter numeric,
	hour_meter_at timestamptz,
	scan_confidence numeric check (scan_confidence between 0 and 1),
	created_at timestamptz not null default now(),
	sort_name text collate "C" generated always as (natural_order(name)) stored,
	serial_key text generated always as (nullif(searchable(serial), '')) stored,
	search_text text generated always as (
		searchable(name) || ' ' || coalesce(searchable(manufacturer), '') || ' ' || coalesce(searchable(model), '') || ' '
		|| coalesce(searchable(serial), '') || ' ' || coalesce(searchable(location), '')
	) stored,
	-- Foreign keys skip row security. Those that point here include the property, so no link can leave it.
	unique (id, property_id)
);
create index on assets (property_id, sort_name, id);
create index on assets (property_id, serial_key);

alter table assets enable row level security;
grant select,
	insert (id, property_id, name, manufacturer, model, serial, specs, location, scan_confidence),
	update (name, manufacturer, model, serial, specs, location)
on assets to hotel_ops_user;
create policy maintainers on assets using (property_id = any ((select my_properties('manager', 'technician'))::uuid[]));

create table photos (
	id uuid primary key default gen_random_uuid(),
	property_id uuid not null,
	asset_id uuid,
	-- Derived, so that no row can be made to point at another's file.
	storage_path text generated always as (left(id::text, 2) || '/' || id::text || '.jpg') stored,
	created_at timestamptz not null default clock_timestamp(),
	foreign key (asset_id, property_id) references assets (id, property_id)
);
create index on photos (asset_id, created_at) where asset_id is not null;

alter table photos enable row level security;
grant select, insert (id, property_id, asset_id) on photos to hotel_ops_user;
create policy with_its_asset on photos using (
	asset_id is not null and property_id = any ((select my_properties('manager', 'technician'))::uuid[])
);
