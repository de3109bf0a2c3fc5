package visitor

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const selectBookingVisitors = `
	SELECT visitors.id, booking_id, visitors.name, company, visitors.email, expected_at, status, arrived_at, left_at,
	       host_id, users.display_name, building_id, buildings.name, buildings.timezone
	FROM visitors
	JOIN users ON users.id = host_id
	JOIN buildings ON buildings.id = building_id
	WHERE booking_id IN ? AND NOT anonymised`

func listBookingVisitorFields(row *model.Visitor) []any {
	return []any{
		&row.ID, &row.BookingID, &row.Name, &row.Company, &row.Email, &row.ExpectedAt, &row.Status, &row.ArrivedAt, &row.LeftAt,
		&row.HostID, &row.Host.DisplayName, &row.BuildingID, &row.Building.Name, &row.Building.Timezone,
	}
}

// LoadBookingVisitors sets the Visitors of each of bookingsByID, with the fields that their host is shown.
func LoadBookingVisitors(db *gorm.DB, bookingsByID map[string]*model.Booking) error {
	visitors, err := database.ScanRows(db.Raw(selectBookingVisitors, slices.Collect(maps.Keys(bookingsByID))), listBookingVisitorFields)
	if err != nil || len(visitors) == 0 {
		return err
	}
	sortByTime(visitors)
	err = loadInvitationStatuses(db, visitors)
	for _, visitor := range visitors {
		visitor.Booking = bookingsByID[*visitor.BookingID]
		visitor.Booking.Visitors = append(visitor.Booking.Visitors, visitor)
	}
	return err
}
