CREATE TABLE buildings (
    id               TEXT PRIMARY KEY,
    organisation_id  TEXT NOT NULL REFERENCES organisations (id),
    key              TEXT NOT NULL,
    name             TEXT NOT NULL,
    timezone         TEXT NOT NULL,
    address          TEXT NOT NULL,
    facilities_email TEXT NOT NULL,
    UNIQUE (organisation_id, key)
) WITHOUT ROWID;

CREATE TABLE service_items (
    id          TEXT PRIMARY KEY,
    building_id TEXT NOT NULL REFERENCES buildings (id),
    key         TEXT NOT NULL,
    kind        TEXT NOT NULL,
    name        TEXT NOT NULL,
    unit        TEXT NOT NULL,
    UNIQUE (building_id, key)
) WITHOUT ROWID;

CREATE TABLE floors (
    id                      TEXT PRIMARY KEY,
    organisation_id         TEXT NOT NULL REFERENCES organisations (id),
    building_id             TEXT NOT NULL REFERENCES buildings (id),
    key                     TEXT NOT NULL,
    name                    TEXT NOT NULL,
    level                   INTEGER NOT NULL,
    plan_checksum           TEXT NOT NULL,
    plan_min_x              REAL NOT NULL,
    plan_min_y              REAL NOT NULL,
    plan_width              REAL NOT NULL,
    plan_height             REAL NOT NULL,
    plan_uses_current_color BOOLEAN NOT NULL,
    spaces_revision         INTEGER NOT NULL DEFAULT 0,
    UNIQUE (organisation_id, key)
) WITHOUT ROWID;

CREATE INDEX floors_by_building ON floors (building_id);

CREATE TABLE floor_plans (
    floor_id TEXT PRIMARY KEY REFERENCES floors (id),
    svg      TEXT NOT NULL
);

CREATE TABLE departments (
    id              TEXT PRIMARY KEY,
    organisation_id TEXT NOT NULL REFERENCES organisations (id),
    floor_id        TEXT NOT NULL REFERENCES floors (id),
    key             TEXT NOT NULL,
    name            TEXT NOT NULL,
    area            TEXT,
    UNIQUE (floor_id, key)
) WITHOUT ROWID;

CREATE TABLE spaces (
    id              TEXT PRIMARY KEY,
    organisation_id TEXT NOT NULL REFERENCES organisations (id),
    floor_id        TEXT NOT NULL REFERENCES floors (id),
    department_id   TEXT REFERENCES departments (id),
    key             TEXT NOT NULL,
    type            TEXT NOT NULL,
    name            TEXT NOT NULL,
    search_name     TEXT NOT NULL,
    capacity        INTEGER NOT NULL,
    equipment       TEXT,
    x               REAL NOT NULL,
    y               REAL NOT NULL,
    polygon         TEXT,
    bookable        BOOLEAN NOT NULL,
    tag_code        TEXT NOT NULL UNIQUE,
    UNIQUE (organisation_id, key),
    UNIQUE (floor_id, id)
) WITHOUT ROWID;

CREATE INDEX spaces_by_search_name ON spaces (organisation_id, search_name, type);

-- spaces_revision is the ETag of a floor's list of spaces.
CREATE TRIGGER revise_floor_after_space_insert AFTER INSERT ON spaces BEGIN
    UPDATE floors SET spaces_revision = spaces_revision + 1 WHERE id = new.floor_id;
END;

CREATE TRIGGER revise_floor_after_space_update AFTER UPDATE ON spaces BEGIN
    UPDATE floors SET spaces_revision = spaces_revision + 1 WHERE id IN (old.floor_id, new.floor_id);
END;

CREATE VIEW space_summaries AS
SELECT spaces.id, spaces.organisation_id, spaces.type, spaces.name, spaces.search_name,
       spaces.capacity, spaces.bookable,
       departments.name AS department_name,
       floors.id AS floor_id, floors.name AS floor_name,
       buildings.id AS building_id, buildings.name AS building_name, buildings.timezone
FROM spaces
JOIN floors ON floors.id = spaces.floor_id
JOIN buildings ON buildings.id = floors.building_id
LEFT JOIN departments ON departments.id = spaces.department_id;
