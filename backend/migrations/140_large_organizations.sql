-- The few who may be without access, so that a head count need not look at everyone else.
CREATE INDEX memberships_not_for_good ON memberships (org_id, user_id) INCLUDE (status, access_ends_at)
  WHERE status <> 'active' OR access_ends_at IS NOT NULL;

-- A search for part of a name reads every name. With these columns it need not visit the table as well.
DROP INDEX memberships_org_id_sort_name_user_id_idx;
CREATE INDEX memberships_by_name ON memberships (org_id, sort_name, user_id) INCLUDE (status, access_ends_at, role, email);

-- Each completed task looks for the managers of the groups above, whose other members may be the whole organization.
CREATE INDEX group_members_direct ON group_members (org_id, group_id) INCLUDE (user_id) WHERE direct;
