CREATE TABLE occupancy_readings (
    space_id    TEXT PRIMARY KEY REFERENCES spaces (id),
    occupied    BOOLEAN NOT NULL,
    measured_at DATETIME NOT NULL
) WITHOUT ROWID;
