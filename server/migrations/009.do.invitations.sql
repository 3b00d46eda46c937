create table invites (
	id uuid primary key default gen_random_uuid(),
	org_id uuid not null references organisations,
	email text not null,
	role member_role not null,
	property_ids uuid[] not null default '{}',
	token_hash text not null unique,
	-- Its sender saw the link, so an invitation ends when they leave or stop being an Admin.
	invited_by uuid not null references members on delete cascade,
	expires_at timestamptz not null default now() + interval '7 days',
	unique (org_id, email)
);
create index on invites (invited_by);
create index on invites (email);

create trigger check_property_access before insert or update of property_ids on invites
for each row execute function check_property_access();

alter table invites enable row level security;
grant select (id, org_id, email, role, property_ids, expires_at), delete on invites to hotel_ops_user;
create policy admins_manage on invites using (org_id = any ((select my_organisations('admin'))::uuid[]));

-- Invites an address, in place of any earlier invitation to it.
create function invite(org uuid, address text, as_role member_role, access uuid[], hashed_token text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	invite_id uuid;
begin
	perform require_admin(org);
	if exists (select from members m join users u on u.id = m.user_id where m.org_id = org and u.email = address) then
		perform refuse('already_member');
	end if;
	insert into invites (org_id, email, role, property_ids, token_hash, invited_by)
	select org, address, as_role, access, hashed_token, id from members where org_id = org and user_id = current_user_id()
	on conflict (org_id, email) do update
	set (role, property_ids, token_hash, invited_by, expires_at) =
		(excluded.role, excluded.property_ids, excluded.token_hash, excluded.invited_by, excluded.expires_at)
	returning id into invite_id;
	return invite_id;
end $$;

grant execute on function invite to hotel_ops_user;

create function withdraw_invitations() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	delete from invites where invited_by = old.id;
	return null;
end $$;

create trigger withdraw_invitations after update of role on members
for each row when (old.role = 'admin' and new.role <> 'admin') execute function withdraw_invitations();
