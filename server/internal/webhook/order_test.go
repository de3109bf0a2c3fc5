package webhook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
)

func TestDeliverDueEvents_SendsEachOrderChangeWithoutHost(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	_, err := fixture.Extras.ConfirmOrder(t.Context(), fixture.Manager, order.ID, order.Version)
	require.NoError(t, err)
	_, err = fixture.Extras.CancelOrder(t.Context(), fixture.Employee, order.ID)
	require.NoError(t, err)

	statusesByType := map[string]any{}
	for _, event := range receiver.deliverEvents(t, fixture, 0) {
		statusesByType[event.Type] = event.Data["status"]
		assert.NotRegexp(t, "Maya|"+fixture.Employee.UserID, string(event.body))
	}

	assert.Equal(t, map[string]any{
		"booking.created": "reserved", "order.created": "requested", "order.updated": "confirmed", "order.cancelled": "cancelled",
	}, statusesByType)
}
