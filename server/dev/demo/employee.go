package demo

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	employeeDeskKey   = "desk-2-05"
	employeeLockerKey = "locker-21"
	// employeeDayCount days from today on have a desk booking.
	employeeDayCount = 3
	startTimeStep    = 15 * time.Minute
	minMeetingDelay  = 5 * time.Minute
)

// seedEmployee books for the employee login. These bookings follow the real rules, so a missed check-in releases them.
func (seeder *Seeder) seedEmployee(tx *gorm.DB, now time.Time) error {
	today := localtime.GetDayOf(now, seeder.buildings[0].Location())
	if !seeder.startBatch("employee", today) {
		return nil
	}

	desk := seeder.spaces[employeeDeskKey]
	nextStart := now.Add(minMeetingDelay + startTimeStep).Truncate(startTimeStep)
	meetings := []model.Booking{
		newMeeting(seeder.employee, seeder.spaces["fjord"], "Quarterly planning", nextStart, time.Hour),
		newMeeting(seeder.employee, seeder.spaces["dune"], "Supplier review", nextStart.Add(4*time.Hour), 45*time.Minute),
		newMeeting(seeder.employee, seeder.spaces["polder"], "Design critique", today.AddDays(2).At(11, 0), 90*time.Minute),
	}
	if err := cancelColleagueMeetings(tx, meetings, now); err != nil {
		return err
	}
	bookings := meetings
	for offset := range employeeDayCount {
		bookings = append(bookings, newDayBooking(seeder.employee, desk, today.AddDays(offset)))
	}
	for index := range bookings {
		bookings[index].RequiresCheckIn = true
	}
	bookings = append(bookings, newDayBooking(seeder.employee, seeder.spaces[employeeLockerKey], today.AddDays(1)))
	// The start of today is before every check-in deadline, so a desk that was booked on an earlier day is kept.
	if err := insertBookings(tx, bookings, today.Start()); err != nil {
		return err
	}

	return tx.Model(&model.Booking{}).
		Where("space_id = ? AND starts_at = ? AND status = ?", desk.ID, today.Start(), model.BookingReserved).
		Updates(model.Booking{Status: model.BookingCheckedIn, CheckedInAt: new(localtime.GetEarlier(now, today.At(9, 0)))}).Error
}

// cancelColleagueMeetings frees the rooms of meetings. Only demo colleagues hold a room without having to check in.
func cancelColleagueMeetings(tx *gorm.DB, meetings []model.Booking, now time.Time) error {
	for _, meeting := range meetings {
		err := tx.Model(&model.Booking{}).Scopes(model.FilterBlockingBookings(meeting.StartsAt, meeting.EndsAt, now)).
			Where("space_id = ? AND NOT requires_check_in", meeting.SpaceID).
			Update("status", model.BookingCancelled).Error
		if err != nil {
			return err
		}
	}
	return nil
}
