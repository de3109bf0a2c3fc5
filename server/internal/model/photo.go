package model

import "time"

// Photo is a picture of either a space or a department. Its file is in the data directory.
type Photo struct {
	ID             string
	OrganisationID string
	SpaceID        *string
	DepartmentID   *string
	// UploaderID is empty once the uploader has been erased.
	UploaderID string
	Width      int
	Height     int
	CreatedAt  time.Time
	Hidden     bool
	// RequestChecksum identifies the upload, so that its retry stores no second photo.
	RequestChecksum string
}
