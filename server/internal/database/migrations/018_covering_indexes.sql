-- Covers a user's list of bookings and the colleague search, whose rows are scattered over the table.
DROP INDEX bookings_by_user;
CREATE INDEX bookings_by_user ON bookings (
    user_id, starts_at, ends_at, status, requires_check_in, check_in_closes_at, space_id, replaced,
    arrival_at, checked_in_at, check_in_opens_at, extension_count, version, source, id, series_id,
    calendar_event_id, title
);

-- With ends_at, an overlap check skips the bookings that have ended without reading their rows.
DROP INDEX bookings_by_space;
CREATE INDEX bookings_by_space ON bookings (space_id, starts_at, ends_at);

-- Covers suggestions and occupancy counts, which read every space of one type in a building.
CREATE INDEX spaces_by_type ON spaces (floor_id, type, bookable, capacity, name, x, y);

-- Every colleague search seeks in the list of its organisation's users, where FTS5 skips only whole pages.
INSERT INTO user_search (user_search, rank) VALUES ('pgsz', 256);
INSERT INTO user_search (user_search) VALUES ('delete-all');
INSERT INTO user_search (rowid, organisation, name) SELECT document_id, organisation, name FROM user_search_sources;
