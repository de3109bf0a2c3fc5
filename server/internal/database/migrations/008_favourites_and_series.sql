CREATE TABLE favourites (
    user_id  TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    space_id TEXT NOT NULL REFERENCES spaces (id),
    PRIMARY KEY (user_id, space_id)
) WITHOUT ROWID;

ALTER TABLE bookings ADD COLUMN series_id TEXT NOT NULL DEFAULT '';
