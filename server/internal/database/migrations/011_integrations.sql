ALTER TABLE spaces ADD COLUMN calendar_url TEXT NOT NULL DEFAULT '';

CREATE INDEX spaces_with_calendar ON spaces (id) WHERE calendar_url <> '';

CREATE TABLE room_calendar_syncs (
    space_id     TEXT PRIMARY KEY REFERENCES spaces (id),
    url          TEXT NOT NULL,
    attempted_at DATETIME NOT NULL
) WITHOUT ROWID;

CREATE TABLE calendar_feeds (
    user_id    TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    token_hash TEXT NOT NULL UNIQUE
) WITHOUT ROWID;

CREATE TRIGGER revoke_calendar_feed_after_deactivation AFTER UPDATE OF active ON users WHEN NOT new.active BEGIN
    DELETE FROM calendar_feeds WHERE user_id = new.id;
END;

CREATE TABLE webhook_endpoints (
    id              TEXT PRIMARY KEY,
    organisation_id TEXT NOT NULL REFERENCES organisations (id),
    name            TEXT NOT NULL,
    url             TEXT NOT NULL,
    secret          TEXT NOT NULL,
    UNIQUE (organisation_id, name)
) WITHOUT ROWID;

CREATE TABLE webhook_deliveries (
    endpoint_id     TEXT NOT NULL REFERENCES webhook_endpoints (id) ON DELETE CASCADE,
    event_id        TEXT NOT NULL,
    payload         TEXT NOT NULL,
    attempt_count   INTEGER NOT NULL,
    next_attempt_at DATETIME NOT NULL,
    PRIMARY KEY (endpoint_id, event_id)
) WITHOUT ROWID;

CREATE INDEX webhook_deliveries_by_next_attempt ON webhook_deliveries (endpoint_id, next_attempt_at);
