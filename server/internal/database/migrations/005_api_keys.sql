CREATE TABLE api_keys (
    id              TEXT PRIMARY KEY,
    organisation_id TEXT NOT NULL REFERENCES organisations (id),
    name            TEXT NOT NULL,
    scope           TEXT NOT NULL,
    token_hash      TEXT NOT NULL UNIQUE,
    created_at      DATETIME NOT NULL,
    UNIQUE (organisation_id, name)
) WITHOUT ROWID;
