package apptest

import (
	"bytes"
	"image"
	"image/jpeg"

	"github.com/stretchr/testify/require"

	"alcove/server/internal/model"
	"alcove/server/internal/photo"
)

// EncodeJPEG returns picture as a JPEG file.
func (fixture *Fixture) EncodeJPEG(picture image.Image) []byte {
	fixture.t.Helper()
	var file bytes.Buffer
	require.NoError(fixture.t, jpeg.Encode(&file, picture, &jpeg.Options{Quality: 95}))
	return file.Bytes()
}

// AddPhoto adds a small photo of space by actor.
func (fixture *Fixture) AddPhoto(actor model.Actor, space model.Space) model.Photo {
	fixture.t.Helper()
	file := bytes.NewReader(fixture.EncodeJPEG(image.NewGray(image.Rect(0, 0, 8, 6))))
	added, err := fixture.Photos.AddPhoto(fixture.t.Context(), actor, photo.Upload{Subject: photo.Subject{SpaceID: &space.ID}}, file)
	require.NoError(fixture.t, err)
	return added
}

// CreateDepartment creates the department Design on the fixture's floor.
func (fixture *Fixture) CreateDepartment() model.Department {
	fixture.t.Helper()
	department := model.Department{
		ID: model.NewID(), OrganisationID: fixture.Organisation.ID, FloorID: fixture.Floor.ID, Key: model.NewID(), Name: "Design",
	}
	fixture.InsertRows(&department)
	return department
}
