CREATE TABLE bookings (
    id                 TEXT PRIMARY KEY,
    organisation_id    TEXT NOT NULL REFERENCES organisations (id),
    floor_id           TEXT NOT NULL,
    space_id           TEXT NOT NULL,
    user_id            TEXT REFERENCES users (id),
    title              TEXT NOT NULL,
    starts_at          DATETIME NOT NULL,
    ends_at            DATETIME NOT NULL,
    arrival_at         DATETIME,
    check_in_opens_at  DATETIME NOT NULL,
    check_in_closes_at DATETIME NOT NULL,
    requires_check_in  BOOLEAN NOT NULL,
    status             TEXT NOT NULL,
    checked_in_at      DATETIME,
    extension_count    INTEGER NOT NULL,
    replaced           BOOLEAN NOT NULL,
    source             TEXT NOT NULL,
    calendar_event_id  TEXT NOT NULL,
    idempotency_key    TEXT NOT NULL,
    request_checksum   TEXT NOT NULL,
    version            INTEGER NOT NULL,
    -- floor_id follows the space when an import moves it.
    FOREIGN KEY (floor_id, space_id) REFERENCES spaces (floor_id, id) ON UPDATE CASCADE,
    CHECK (ends_at >= starts_at)
);

CREATE INDEX bookings_by_space ON bookings (space_id, starts_at);
CREATE INDEX bookings_by_user ON bookings (user_id, starts_at);

-- Covers the availability query.
CREATE INDEX bookings_by_floor ON bookings (
    floor_id, starts_at, ends_at, status, requires_check_in, check_in_closes_at, space_id, user_id
);

CREATE INDEX bookings_awaiting_check_in ON bookings (check_in_closes_at)
WHERE status = 'reserved' AND requires_check_in;

CREATE UNIQUE INDEX bookings_by_idempotency_key ON bookings (user_id, idempotency_key)
WHERE idempotency_key <> '';
