-- Requests run as this role. It owns nothing, so row security and column grants bind it.
-- Roles belong to the whole cluster, where another database may have made it already.
do $$
begin
	if not exists (select from pg_roles where rolname = 'hotel_ops_user') then
		create role hotel_ops_user nologin;
	end if;
	if not pg_has_role('hotel_ops_user', 'usage') then
		grant hotel_ops_user to current_user;
	end if;
end $$;

grant usage on schema public to hotel_ops_user;

-- A function is callable by users only where a migration grants it.
alter default privileges revoke execute on functions from public;

alter table schemaversion enable row level security;

-- The signed-in user of this transaction, or null for the server's own work.
create function current_user_id() returns uuid
language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

-- Ends the statement with one of the API's errors (rules/errors.js).
create function refuse(code text) returns void
language plpgsql as $$
begin
	raise exception '%', code;
end $$;

-- Ends the statement with an error that a form shows beside a field (rules/errors.js).
create function refuse_field(field text, code text) returns void
language plpgsql as $$
begin
	raise exception '%', code using column = field;
end $$;

-- Lower case, without accents.
create function folded(value text) returns text
language sql immutable parallel safe
return lower(regexp_replace(normalize(value, nfkd), '[\u0300-\u036f]', '', 'g'));

-- Folded, and without spaces or punctuation, so that "kbn 285" finds "KBN-285".
create function searchable(value text) returns text
language sql immutable parallel safe
return regexp_replace(folded(value), '[\s!-/:-@[-`{-~\u2010-\u2027]', '', 'g');

-- Sorts as people do: "Pump 2" before "Pump 10".
create function natural_order(value text) returns text
language sql immutable parallel safe
return regexp_replace(regexp_replace(folded(value), '([0-9]+)', '000000000\1', 'g'), '0*([0-9]{10,})', '\1', 'g');

grant execute on function current_user_id, refuse, refuse_field, folded, searchable, natural_order to hotel_ops_user;

-- Adds a background job, which exists only if this transaction commits. pg-boss documents its table for such use.
-- Users cannot call it: a trigger that does is a security definer.
create function enqueue(queue text, data jsonb default '{}', start_after timestamptz default now()) returns void
language plpgsql as $$
begin
	insert into pgboss.job (name, data, start_after, retry_limit, retry_delay, retry_backoff, expire_in)
	values (queue, data, start_after, 5, 10, true, interval '5 minutes');
	perform pg_notify('jobs', queue);
end $$;
