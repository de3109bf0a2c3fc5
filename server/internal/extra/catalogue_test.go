package extra_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func retireServiceItem(fixture *apptest.Fixture, itemID string) {
	fixture.UpdateColumn(&model.ServiceItem{ID: itemID}, "active", false)
}

func TestListServiceItems_OmitsRetiredItem(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateServiceItem(fixture.Building)
	retireServiceItem(fixture, fixture.CreateServiceItem(fixture.Building).ID)

	response := fixture.SignIn(fixture.Employee).Get("/buildings/" + fixture.Building.ID + "/service-items")

	assert.Len(t, apptest.DecodeItems[api.ServiceItem](response), 1)
}

func TestAddExtras_RefusesRetiredItem(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "14:00", "15:00")
	input := fixture.NewExtraInput()
	retireServiceItem(fixture, input.ServiceItemID)

	_, err := addExtras(t, fixture, meeting.ID, input)

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestGetBooking_KeepsOrderOfRetiredItem(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	retireServiceItem(fixture, order.ServiceItemID)

	assert.Equal(t, "Coffee", getOrder(fixture, order.BookingID).ServiceItem.Name)
}
