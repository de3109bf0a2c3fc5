package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

// resolveScan scans the sticker of space as the fixture's employee.
func resolveScan(t *testing.T, fixture *apptest.Fixture, space model.Space) booking.ScanResult {
	t.Helper()
	result, err := fixture.Bookings.ResolveScan(t.Context(), fixture.Employee, space.TagCode)
	require.NoError(t, err)
	return result
}

func formatOfferedEnds(result booking.ScanResult) (ends []string) {
	for _, end := range result.Offer.Ends {
		ends = append(ends, end.In(result.Space.Location()).Format("15:04"))
	}
	return ends
}

func bookDeskFrom(fixture *apptest.Fixture, actor model.Actor, desk model.Space, start string) {
	fixture.CreateBooking(actor, booking.CreateInput{SpaceID: desk.ID, Times: booking.Times{Start: new(fixture.ParseTime(start))}})
}

func TestResolveScan_OffersCheckOutOfCheckedInBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.StartMeeting(fixture.Employee, room, "09:00", "10:00")

	assert.Equal(t, booking.ScanCheckOut, resolveScan(t, fixture, room).Outcome)
}

func TestResolveScan_PrefersBookingThatAwaitsCheckIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.StartMeeting(fixture.Employee, room, "09:00", "10:00")
	next := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.SetTime("09:45")

	result := resolveScan(t, fixture, room)

	assert.Equal(t, booking.ScanCheckIn, result.Outcome)
	assert.Equal(t, next.ID, result.Booking.ID)
}

func TestResolveScan_OffersEarlyStartBeforeWindowOpens(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	bookDeskFrom(fixture, fixture.Employee, desk, "08:16")

	result := resolveScan(t, fixture, desk)

	assert.Equal(t, booking.ScanStartEarly, result.Outcome)
	assert.Equal(t, fixture.ParseTime("08:00"), result.Offer.Start)
}

func TestResolveScan_IsTooEarlyWhileOtherUserHasSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "08:00", "09:00")
	fixture.BookRoom(fixture.Employee, room, "09:00", "10:00")

	assert.Equal(t, booking.ScanTooEarly, resolveScan(t, fixture, room).Outcome)
}

func TestResolveScan_OffersSeparateBookingWhenEarlyStartExceeds8Hours(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "15:30", "16:01")

	assert.Equal(t, booking.ScanInstantBooking, resolveScan(t, fixture, room).Outcome)
}

func TestResolveScan_OffersDeskUntilEndOfDayDespiteBookingTomorrow(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	fixture.BookDay(fixture.Employee, desk, "2027-02-10")

	result := resolveScan(t, fixture, desk)

	assert.Equal(t, booking.ScanInstantBooking, result.Outcome)
	assert.Equal(t, []string{"23:59"}, formatOfferedEnds(result))
	assert.Zero(t, result.BusyFrom)
}

func TestResolveScan_OffersRoomUntil8HoursOrEndOfDay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	for now, expected := range map[string][]string{
		"08:00": {"08:30", "09:00", "10:00", "16:00"},
		"23:00": {"23:30", "23:59"},
		"23:50": {"00:05"},
	} {
		fixture.SetTime(now)

		assert.Equal(t, expected, formatOfferedEnds(resolveScan(t, fixture, room)), now)
	}
}

func TestResolveScan_OffersRoomUntilNextBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "09:00", "10:00")

	assert.Equal(t, []string{"08:30", "09:00"}, formatOfferedEnds(resolveScan(t, fixture, room)))
}

func TestResolveScan_OffersNoRoomForLessThan15Minutes(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "08:14", "09:00")

	assert.Equal(t, booking.ScanBookedLater, resolveScan(t, fixture, room).Outcome)
}

func TestResolveScan_ReportsStartOfLaterDeskBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	bookDeskFrom(fixture, fixture.Manager, desk, "13:00")

	result := resolveScan(t, fixture, desk)

	assert.Equal(t, booking.ScanBookedLater, result.Outcome)
	assert.Equal(t, fixture.ParseTime("13:00"), result.BusyFrom)
}

func TestResolveScan_IsTakenUntilEndOfAdjacentBookings(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "08:00", "09:00")
	fixture.BookRoom(fixture.Manager, room, "09:00", "09:30")
	fixture.BookRoom(fixture.Manager, room, "11:00", "12:00")

	result := resolveScan(t, fixture, room)

	assert.Equal(t, booking.ScanTaken, result.Outcome)
	assert.Equal(t, fixture.ParseTime("09:30"), result.BusyUntil)
	assert.Nil(t, result.Booking)
}

func TestResolveScan_IgnoresReleasedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "08:00", "09:00")
	fixture.SetTime("08:15")

	assert.Equal(t, booking.ScanInstantBooking, resolveScan(t, fixture, room).Outcome)
}

func TestResolveScan_OffersNextMinuteAfterCheckOut(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	meeting := fixture.StartMeeting(fixture.Manager, room, "08:00", "09:00")
	fixture.Clock.Set(fixture.ParseTime("08:30").Add(10 * time.Second))
	_, err := fixture.Bookings.CheckOut(t.Context(), fixture.Manager, meeting.ID)
	require.NoError(t, err)

	assert.Equal(t, fixture.ParseTime("08:31"), resolveScan(t, fixture, room).Offer.Start)
}

func TestResolveScan_OffersNoSecondLocker(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateLocker(), apptest.Today)

	assert.Equal(t, booking.ScanLockerLimit, resolveScan(t, fixture, fixture.CreateLocker()).Outcome)
}

func TestResolveScan_ReportsUnbookableSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateSpace(model.SpaceDesk, "Desk 2.30", func(space *model.Space) { space.Bookable = false })

	assert.Equal(t, booking.ScanNotBookable, resolveScan(t, fixture, desk).Outcome)
}

func TestResolveScan_RequiresLicenceForType(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Employee.Licences.Desk = false

	_, err := fixture.Bookings.ResolveScan(t.Context(), fixture.Employee, fixture.CreateDesk().TagCode)

	assert.ErrorIs(t, err, apperror.LicenceRequired)
}
