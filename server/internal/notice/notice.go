// Package notice notifies users of events that they did not cause: live in an open app, and by
// push where they have a registered device, otherwise by mail.
package notice

import (
	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// Content is the text of a notice. It appears on lock screens, so it holds no meeting title.
type Content struct {
	// Title is the title of the push and the subject of the mail.
	Title string
	// Body must make sense without Title, because an open app shows it alone.
	Body string
	// Route is the screen of the app that the notice links to, such as "/bookings/<id>". It may be empty.
	Route string
}

// pendingNotice is deleted once it has been delivered.
type pendingNotice struct {
	ID     string
	UserID string
	User   model.User `gorm:"->"`
	Content
}

// Send stores a notice for a user in tx, with the content that buildContent returns for their
// language. It works from any process: the server's DeliverNotices job does the rest. It does
// nothing for a deactivated user.
func Send(tx *gorm.DB, userID string, buildContent func(model.Language) Content) error {
	user, err := database.GetOne[model.User](tx.Select("active", "language").Where("id = ?", userID), "user")
	if err != nil || !user.Active {
		return err
	}
	return tx.Create(&pendingNotice{ID: model.NewID(), UserID: userID, Content: buildContent(user.Language)}).Error
}
