package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/extra"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func TestUpdateExtra_NamesFacilitiesWhenLocked(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("09:00", "10:00", "09:00")

	response := fixture.SignIn(fixture.Employee).Send(http.MethodPatch, "/extras/"+order.ID, object{"quantity": 8})

	problem := apptest.DecodeBody[api.Problem](response, http.StatusConflict)
	assert.Equal(t, api.ErrorCodeExtrasLocked, problem.Code)
	assert.Equal(t, new("facilities@example.org"), problem.ContactEmail)
}

func TestUpdateExtra_RefusesQuantityOutsideLimits(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	for quantity, expectedDetail := range map[int]string{0: "at least 1", 1000: "at most 999"} {
		response := fixture.SignIn(fixture.Employee).Send(http.MethodPatch, "/extras/"+order.ID, object{"quantity": quantity})

		assert.Contains(t, apptest.DecodeBody[api.Problem](response, http.StatusBadRequest).Detail, expectedDetail)
	}
}

func TestFacilityKey_ListsOrdersWithoutTitlesOrNames(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.BookRoomWithVisitor("14:00", "15:00")
	fixture.UpdateColumn(&model.Booking{ID: meeting.ID}, "title", "Merger")
	_, err := fixture.Bookings.AddExtras(t.Context(), fixture.Employee, meeting.ID, []extra.Input{fixture.NewExtraInput()}, "")
	require.NoError(t, err)

	response := fixture.NewKeyClient(model.ScopeFacility).Get("/buildings/" + fixture.Building.ID + "/extras?date=" + apptest.Today)

	assert.NotRegexp(t, "Merger|Maya|Jonas", response.Body.String())
	assert.Len(t, apptest.DecodeItems[api.Extra](response), 1)
}

func TestFacilityKey_ConfirmsOrder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	response := fixture.NewKeyClient(model.ScopeFacility).Post("/extras/"+order.ID+"/confirm", object{"version": order.Version})

	assert.Equal(t, api.ExtraStatusConfirmed, apptest.DecodeBody[api.Extra](response, http.StatusOK).Status)
}
