ALTER TABLE photos ADD COLUMN request_checksum TEXT NOT NULL DEFAULT '';

CREATE UNIQUE INDEX photos_by_request ON photos (request_checksum) WHERE request_checksum <> '';
