CREATE TABLE extra_orders (
    id               TEXT PRIMARY KEY,
    organisation_id  TEXT NOT NULL REFERENCES organisations (id),
    building_id      TEXT NOT NULL REFERENCES buildings (id),
    host_id          TEXT NOT NULL REFERENCES users (id),
    booking_id       TEXT NOT NULL REFERENCES bookings (id) ON DELETE CASCADE,
    service_item_id  TEXT NOT NULL REFERENCES service_items (id),
    quantity         INTEGER NOT NULL,
    deliver_at       DATETIME NOT NULL,
    status           TEXT NOT NULL,
    cancelled_late   BOOLEAN NOT NULL,
    request_checksum TEXT NOT NULL,
    version          INTEGER NOT NULL
);

CREATE INDEX extra_orders_by_booking ON extra_orders (booking_id);
CREATE INDEX extra_orders_by_building ON extra_orders (building_id, deliver_at);

-- A closed space is not bookable, by the decision of a manager and not of an import.
ALTER TABLE spaces ADD COLUMN closed BOOLEAN NOT NULL DEFAULT FALSE CHECK (NOT (closed AND bookable));
