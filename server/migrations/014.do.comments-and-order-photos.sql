-- Both follow their order: the policies' subqueries are under the order's own row security.
-- They are scalar because the planner may answer an EXISTS by reading every order.

create table comments (
	id uuid primary key default gen_random_uuid(),
	work_order_id uuid not null references work_orders,
	author_id uuid references members on delete set null,
	body text not null,
	at timestamptz not null default clock_timestamp()
);
create index on comments (work_order_id, at, id);
create index on comments (author_id);

alter table comments enable row level security;
grant select, insert (id, work_order_id, author_id, body) on comments to hotel_ops_user;
create policy with_its_order on comments
using ((select true from work_orders w where w.id = work_order_id))
with check (author_id = (select my_member(w.property_id) from work_orders w where w.id = work_order_id));

alter table photos
	add work_order_id uuid,
	add foreign key (work_order_id, property_id) references work_orders (id, property_id),
	add check (num_nonnulls(work_order_id, asset_id) = 1);
create index on photos (work_order_id, created_at) where work_order_id is not null;

grant insert (work_order_id) on photos to hotel_ops_user;
create policy with_its_order on photos using ((select true from work_orders w where w.id = work_order_id));

create function limit_order_photos() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
	-- Simultaneous uploads take turns here, so that each counts those before it.
	perform from work_orders where id = new.work_order_id for no key update;
	if (select count(*) from photos where work_order_id = new.work_order_id) > 5 then
		perform refuse('photo_limit');
	end if;
	return null;
end $$;

create trigger limit_order_photos after insert on photos
for each row when (new.work_order_id is not null) execute function limit_order_photos();
