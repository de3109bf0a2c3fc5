package account

import (
	"context"
	"errors"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

// Invitation describes a mail that tells users where the server is and how to start. It holds no
// code, so it neither expires nor grants access when forwarded.
type Invitation struct {
	// Emails names the recipients. When it is empty, they are the active users who have no
	// password and have not been invited.
	Emails    []string
	ServerURL string
	// DownloadURL is optional.
	DownloadURL string
	Language    model.Language
}

type invitedUser struct {
	UserID string `gorm:"primaryKey"`
}

// InviteUsers queues invitation for users of organisation and returns their number.
func (service *Service) InviteUsers(ctx context.Context, organisation model.Organisation, invitation Invitation) (int, error) {
	if err := service.requireMail(); err != nil {
		return 0, err
	}
	if invitation.ServerURL == "" {
		return 0, errors.New("ALCOVE_PUBLIC_URL must be set, because the invitation names the server's address")
	}
	var users []model.User
	err := service.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if users, err = findInvitees(tx, organisation.ID, invitation.Emails); err != nil {
			return err
		}
		for _, user := range users {
			if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&invitedUser{UserID: user.ID}).Error; err != nil {
				return err
			}
			if err := service.outbox.Enqueue(tx, invitation.toMail(user, organisation)); err != nil {
				return err
			}
		}
		return nil
	})
	return len(users), err
}

func findInvitees(tx *gorm.DB, organisationID string, emails []string) (users []model.User, err error) {
	inOrganisation := tx.Where("organisation_id = ?", organisationID).Session(&gorm.Session{})
	if len(emails) == 0 {
		err = inOrganisation.Where("active AND password_hash = '' AND id NOT IN (SELECT user_id FROM invited_users)").Find(&users).Error
		return users, err
	}
	for _, email := range emails {
		user, err := getActiveUser(inOrganisation, email)
		if err != nil {
			return nil, err
		}
		users = append(users, user)
	}
	return users, nil
}

func (invitation Invitation) toMail(user model.User, organisation model.Organisation) mail.Message {
	language := invitation.Language
	return mail.Message{
		To:       mail.Address{Name: user.DisplayName, Email: user.Email},
		Language: language,
		Subject:  invitationSubject.Translate(language),
		Paragraphs: []string{
			invitationIntroduction.Translate(language, user.DisplayName, organisation.Name),
			invitationSteps.Translate(language),
		},
		Details: []mail.Detail{
			{Label: downloadLabel.Translate(language), Value: invitation.DownloadURL},
			{Label: serverLabel.Translate(language), Value: invitation.ServerURL},
			{Label: emailLabel.Translate(language), Value: user.Email},
		},
	}
}
