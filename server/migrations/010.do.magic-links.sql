-- By address, not by user, because a link also signs up.
create table magic_links (
	token_hash text primary key,
	email text not null,
	expires_at timestamptz not null default now() + interval '10 minutes'
);
create index on magic_links (email);

alter table magic_links enable row level security;
