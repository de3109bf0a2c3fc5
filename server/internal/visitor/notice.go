package visitor

import (
	"gorm.io/gorm"

	"alcove/server/internal/model"
	"alcove/server/internal/notice"
)

func sendArrivalNotice(tx *gorm.DB, visitor model.Visitor) error {
	return notice.Send(tx, visitor.HostID, func(language model.Language) notice.Content {
		return notice.Content{
			Title: arrivalTitle.Translate(language),
			Body:  arrivalText.Translate(language, visitor.Name, visitor.Building.Name),
			Route: "/visitors/" + visitor.ID,
		}
	})
}
