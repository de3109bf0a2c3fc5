package booking

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// fillDefaultArrival sets the ArrivalAt of a whole-day desk request that has none to the
// arrival time that the user last chose.
func fillDefaultArrival(db *gorm.DB, userID string, space model.SpaceSummary, times Times) (Times, error) {
	if space.Type != model.SpaceDesk || times.Date == nil || times.ArrivalAt != nil {
		return times, nil
	}
	var defaultArrivalTime string
	if err := db.Raw("SELECT default_arrival_time FROM users WHERE id = ?", userID).Find(&defaultArrivalTime).Error; err != nil {
		return Times{}, err
	}
	timeOfDay, err := time.Parse(localtime.TimeOfDayLayout, defaultArrivalTime)
	if err != nil {
		return Times{}, fmt.Errorf("parse default arrival time: %w", err)
	}
	times.ArrivalAt = new(localtime.NewDay(*times.Date, space.Location()).At(timeOfDay.Hour(), timeOfDay.Minute()))
	return times, nil
}

// saveDefaultArrival stores the arrival time of a new booking as the user's default.
// Arriving now is not a choice for other days, so it is ignored.
func saveDefaultArrival(tx *gorm.DB, booking model.Booking, now time.Time) error {
	if booking.ArrivalAt == nil || !booking.ArrivalAt.After(now) {
		return nil
	}
	timeOfDay := booking.ArrivalAt.In(booking.Space.Location()).Format(localtime.TimeOfDayLayout)
	return tx.Exec("UPDATE users SET default_arrival_time = ? WHERE id = ? AND default_arrival_time <> ?",
		timeOfDay, booking.UserID, timeOfDay).Error
}
