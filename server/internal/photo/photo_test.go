package photo_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func addHiddenPhoto(t *testing.T, fixture *apptest.Fixture, space model.Space) model.Photo {
	t.Helper()
	hidden, err := fixture.Photos.SetHidden(t.Context(), fixture.Manager, fixture.AddPhoto(fixture.Employee, space).ID, true)
	require.NoError(t, err)
	return hidden
}

func TestOpenImage_ServesHiddenPhotoToManagersOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)

	path := "/photos/" + addHiddenPhoto(t, fixture, fixture.CreateDesk()).ID + "/image"

	assert.Equal(t, http.StatusNotFound, fixture.SignIn(fixture.Employee).Get(path).Code)
	assert.Equal(t, http.StatusOK, fixture.SignIn(fixture.Manager).Get(path).Code)
}

func TestListPhotos_OmitsPhotoUntilItIsShownAgain(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	hidden := addHiddenPhoto(t, fixture, desk)
	client := fixture.SignIn(fixture.Manager)

	whileHidden := apptest.DecodeItems[api.Photo](client.Get("/spaces/" + desk.ID + "/photos"))
	client.Send(http.MethodPatch, "/photos/"+hidden.ID, map[string]any{"hidden": false})

	assert.Empty(t, whileHidden)
	assert.Len(t, apptest.DecodeItems[api.Photo](client.Get("/spaces/"+desk.ID+"/photos")), 1)
}

func TestListRecentPhotos_ContinuesAfterPhotoWithNames(t *testing.T) {
	fixture := apptest.NewFixture(t)
	older := addHiddenPhoto(t, fixture, fixture.CreateDesk())
	newer := fixture.AddPhoto(fixture.Employee, fixture.CreateRoom())

	photos, err := fixture.Photos.ListRecentPhotos(t.Context(), fixture.Manager, newer.ID)

	require.NoError(t, err)
	require.Len(t, photos, 1)
	assert.Equal(t, older, photos[0].Photo)
	assert.Equal(t, []string{"Desk 2.11", "Floor 2", "Maya Chen"}, []string{photos[0].SubjectName, photos[0].FloorName, photos[0].UploaderName})
}

func TestDeletePhoto_RemovesFile(t *testing.T) {
	fixture := apptest.NewFixture(t)
	added := fixture.AddPhoto(fixture.Employee, fixture.CreateDesk())

	require.NoError(t, fixture.Photos.DeletePhoto(t.Context(), fixture.Employee, added.ID))

	assert.Empty(t, listFiles(t, fixture.Config.DataDirectory, "photos", "*"))
}

func TestDeletePhoto_RefusesOtherUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	added := fixture.AddPhoto(fixture.Manager, fixture.CreateDesk())

	assert.ErrorIs(t, fixture.Photos.DeletePhoto(t.Context(), fixture.Employee, added.ID), apperror.Forbidden)
}
