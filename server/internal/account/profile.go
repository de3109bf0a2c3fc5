package account

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// Profile is a user with their organisation and its active licences.
type Profile struct {
	User         model.User
	Organisation model.Organisation
	Licences     model.Licences
}

// PreferenceChanges holds the preferences to change. A nil field keeps its value.
type PreferenceChanges struct {
	ShareLocation   *bool
	ReminderMinutes *int
	Language        *model.Language
}

// GetProfile returns the profile of a user.
func (service *Service) GetProfile(ctx context.Context, userID string) (Profile, error) {
	db := service.db.Read(ctx)
	user, err := database.GetOne[model.User](db.Where("id = ?", userID), "user")
	if err != nil {
		return Profile{}, err
	}
	organisation, err := database.GetOne[model.Organisation](db.Where("id = ?", user.OrganisationID), "organisation")
	if err != nil {
		return Profile{}, err
	}
	licences, err := GetActiveLicences(db, organisation, service.clock.Now())
	return Profile{User: user, Organisation: organisation, Licences: licences}, err
}

// UpdatePreferences changes the preferences of actor.
func (service *Service) UpdatePreferences(ctx context.Context, actor model.Actor, changes PreferenceChanges) (Profile, error) {
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&model.User{ID: actor.UserID}).Updates(changes).Error
	})
	if err != nil {
		return Profile{}, err
	}
	return service.GetProfile(ctx, actor.UserID)
}
