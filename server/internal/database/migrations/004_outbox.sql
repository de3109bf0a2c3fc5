CREATE TABLE outbox_mails (
    id              TEXT PRIMARY KEY,
    key             TEXT NOT NULL,
    message         TEXT,
    status          TEXT NOT NULL,
    attempt_count   INTEGER NOT NULL,
    next_attempt_at DATETIME NOT NULL
);

CREATE UNIQUE INDEX outbox_mails_by_key ON outbox_mails (key) WHERE key <> '';
CREATE INDEX pending_outbox_mails ON outbox_mails (next_attempt_at, id) WHERE status = 'pending';
