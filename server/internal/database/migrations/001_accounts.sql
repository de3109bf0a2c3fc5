CREATE TABLE settings (
    key   TEXT PRIMARY KEY,
    value TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE organisations (
    id              TEXT PRIMARY KEY,
    key             TEXT NOT NULL UNIQUE,
    name            TEXT NOT NULL,
    licence_room    BOOLEAN NOT NULL,
    licence_desk    BOOLEAN NOT NULL,
    licence_expires TEXT NOT NULL
) WITHOUT ROWID;

CREATE TABLE users (
    id                   TEXT PRIMARY KEY,
    organisation_id      TEXT NOT NULL REFERENCES organisations (id),
    email                TEXT NOT NULL UNIQUE,
    display_name         TEXT NOT NULL,
    search_name          TEXT NOT NULL,
    role                 TEXT NOT NULL,
    active               BOOLEAN NOT NULL,
    password_hash        TEXT NOT NULL,
    share_location       BOOLEAN NOT NULL,
    reminder_minutes     INTEGER NOT NULL,
    language             TEXT NOT NULL,
    default_arrival_time TEXT NOT NULL
) WITHOUT ROWID;

CREATE INDEX users_by_organisation ON users (organisation_id);

CREATE TABLE sessions (
    id           TEXT PRIMARY KEY,
    user_id      TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    last_used_at DATETIME NOT NULL,
    revoked      BOOLEAN NOT NULL
) WITHOUT ROWID;

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_last_use ON sessions (last_used_at);
CREATE INDEX revoked_sessions ON sessions (id) WHERE revoked;
