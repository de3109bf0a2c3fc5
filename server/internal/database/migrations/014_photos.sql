CREATE TABLE photos (
    id              TEXT PRIMARY KEY,
    organisation_id TEXT NOT NULL REFERENCES organisations (id),
    space_id        TEXT REFERENCES spaces (id),
    department_id   TEXT REFERENCES departments (id),
    uploader_id     TEXT REFERENCES users (id) ON DELETE SET NULL,
    width           INTEGER NOT NULL,
    height          INTEGER NOT NULL,
    created_at      DATETIME NOT NULL,
    hidden          BOOLEAN NOT NULL,
    CHECK ((space_id IS NULL) <> (department_id IS NULL))
) WITHOUT ROWID;

CREATE INDEX photos_by_space ON photos (space_id);
CREATE INDEX photos_by_department ON photos (department_id);
CREATE INDEX photos_by_organisation ON photos (organisation_id);
CREATE INDEX photos_by_uploader ON photos (uploader_id);
