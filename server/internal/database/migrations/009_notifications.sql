CREATE TABLE push_tokens (
    session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    platform   TEXT NOT NULL,
    token      TEXT NOT NULL UNIQUE
) WITHOUT ROWID;

-- The rowid gives the order of delivery.
CREATE TABLE pending_notices (
    id      TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    title   TEXT NOT NULL,
    body    TEXT NOT NULL,
    route   TEXT NOT NULL
);

-- A row is needed only until its deadline, so booking_id is not a foreign key.
CREATE TABLE sent_reminders (
    deadline   DATETIME NOT NULL,
    booking_id TEXT NOT NULL,
    category   TEXT NOT NULL,
    PRIMARY KEY (deadline, booking_id, category)
) WITHOUT ROWID;

CREATE INDEX checked_in_bookings_by_end ON bookings (ends_at) WHERE status = 'checkedIn';
