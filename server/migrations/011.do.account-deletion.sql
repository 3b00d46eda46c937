-- Whatever else is personal cascades from users or members, and the records that the person made lose their author.
create function delete_my_account() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
	address text;
begin
	delete from users where id = current_user_id() returning email into address;
	delete from invites where email = address;
	delete from magic_links where email = address;
end $$;

grant execute on function delete_my_account to hotel_ops_user;
