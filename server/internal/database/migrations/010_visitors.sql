CREATE TABLE visitors (
    id                  TEXT PRIMARY KEY,
    organisation_id     TEXT NOT NULL REFERENCES organisations (id),
    building_id         TEXT NOT NULL REFERENCES buildings (id),
    host_id             TEXT NOT NULL REFERENCES users (id),
    booking_id          TEXT REFERENCES bookings (id),
    name                TEXT NOT NULL,
    company             TEXT NOT NULL,
    email               TEXT NOT NULL,
    expected_at         DATETIME NOT NULL,
    status              TEXT NOT NULL,
    arrived_at          DATETIME,
    left_at             DATETIME,
    invitation_sequence INTEGER NOT NULL,
    request_checksum    TEXT NOT NULL,
    anonymised          BOOLEAN NOT NULL
);

CREATE INDEX visitors_by_booking ON visitors (booking_id);
CREATE INDEX visitors_by_host ON visitors (host_id, expected_at) WHERE NOT anonymised;
CREATE INDEX visitors_by_building ON visitors (building_id, expected_at);
CREATE INDEX visitors_by_departure ON visitors (building_id, left_at) WHERE left_at IS NOT NULL;
CREATE INDEX visitors_on_site ON visitors (building_id) WHERE status = 'arrived';
CREATE INDEX visitors_to_anonymise ON visitors (expected_at) WHERE NOT anonymised;
CREATE UNIQUE INDEX visitors_by_request ON visitors (request_checksum) WHERE request_checksum <> '';
