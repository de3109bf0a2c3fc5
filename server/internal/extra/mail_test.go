package extra_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/extra"
)

const coffeeText = "6 × Coffee (cup), Fjord, Tuesday 9 February 2027 at 14:00"

// arrangeMailedOrder returns a fixture whose one order has been mailed, and the ids of the order and its booking.
func arrangeMailedOrder(t *testing.T) (fixture *apptest.Fixture, orderID, bookingID string) {
	t.Helper()
	fixture = apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	confirmOrder(t, fixture, order)
	require.Len(t, fixture.DeliverMail(), 1, "a confirmation is not mailed")
	return fixture, order.ID, order.BookingID
}

func listMailParagraphs(fixture *apptest.Fixture) (paragraphs []string) {
	for _, message := range fixture.DeliverMail() {
		paragraphs = append(paragraphs, message.Paragraphs...)
	}
	return paragraphs
}

func TestCreateBooking_MailsOrdersToFacilitiesOnceWithoutTitle(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "14:00", "15:00")
	input.Title, input.Extras = "Merger", []extra.Input{fixture.NewExtraInput(), fixture.NewExtraInput()}

	fixture.CreateBooking(fixture.Employee, input)

	messages := fixture.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, "facilities@example.org", messages[0].Recipient)
	assert.Equal(t, "New order", messages[0].Heading)
	assert.Equal(t, []string{coffeeText, coffeeText}, messages[0].Paragraphs)
	assert.NotContains(t, messages[0].RawMessage, "Merger")
}

func TestCreateBooking_MailsNothingWithoutFacilitiesEmail(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.UpdateColumn(&fixture.Building, "facilities_email", "")

	fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	assert.Empty(t, fixture.DeliverMail())
}

func TestUpdateOrder_MailsNewAndPreviousOrder(t *testing.T) {
	fixture, orderID, _ := arrangeMailedOrder(t)

	_, err := fixture.Extras.UpdateOrder(t.Context(), fixture.Employee, orderID, extra.UpdateInput{Quantity: new(16)})

	require.NoError(t, err)
	assert.Contains(t, listMailParagraphs(fixture), "1"+coffeeText+" (was: "+coffeeText+")")
}

func TestCancelBooking_MailsLateCancellation(t *testing.T) {
	fixture, _, bookingID := arrangeMailedOrder(t)
	fixture.SetTime("13:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, bookingID)

	require.NoError(t, err)
	assert.Contains(t, listMailParagraphs(fixture), coffeeText+" (late cancellation)")
}
