-- An action is `entity.verb`, and the audit log filters by entity.
CREATE INDEX audit_events_entity ON audit_events (split_part(action, '.', 1), created_at, id);
