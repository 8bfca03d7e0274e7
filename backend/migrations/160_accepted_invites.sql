-- An accepted invite is deleted, so the audit log finds its member through the entry of the acceptance.
CREATE INDEX audit_entries_accepted_invites ON audit_entries (org_id, target_id) WHERE action = 'invite.accepted';
