package visitor

import (
	"gorm.io/gorm"

	"alcove/server/internal/model"
	"alcove/server/internal/notice"
)

// sendArrivalNotice tells the host if change is an arrival. Undoing a departure is not one.
func sendArrivalNotice(tx *gorm.DB, change change) error {
	visitor := change.after
	if visitor.ArrivedAt == nil || change.before.ArrivedAt != nil {
		return nil
	}
	return notice.Send(tx, visitor.HostID, func(language model.Language) notice.Content {
		return notice.Content{
			Title: arrivalTitle.Translate(language),
			Body:  arrivalText.Translate(language, visitor.Name, visitor.Building.Name),
			Route: "/visitors/" + visitor.ID,
		}
	})
}
