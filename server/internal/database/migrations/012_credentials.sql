CREATE TABLE password_codes (
    user_id    TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    channel    TEXT NOT NULL,
    code_hash  TEXT NOT NULL,
    expires_at DATETIME NOT NULL,
    PRIMARY KEY (user_id, channel)
) WITHOUT ROWID;

CREATE TABLE invited_users (
    user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE
) WITHOUT ROWID;

CREATE TABLE passkeys (
    id            TEXT PRIMARY KEY,
    user_id       TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    name          TEXT NOT NULL,
    credential_id BLOB NOT NULL UNIQUE,
    credential    TEXT NOT NULL,
    created_at    DATETIME NOT NULL,
    last_used_at  DATETIME
);

CREATE INDEX passkeys_by_user ON passkeys (user_id, id);
