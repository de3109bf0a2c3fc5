package importer

import (
	"maps"
	"slices"

	"alcove/server/internal/colleague"
	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

func (run *importRun) importUsers(entries []userEntry) error {
	users, err := loadChangeset(run, "user", run.selectInOrganisation(),
		func(user model.User) string { return user.Email })
	if err != nil {
		return err
	}
	if err := run.validateUsers(entries); err != nil || len(run.problems) > 0 {
		return err
	}

	for _, entry := range entries {
		newRow := model.NewUser(run.organisationID, entry.email, entry.displayName, entry.role)
		users.put(entry.email, newRow, func(user *model.User) {
			user.DisplayName = entry.displayName
			user.SearchName = search.NormalizeText(entry.displayName)
			user.Role = entry.role
			user.Active = entry.isActive
		})
	}
	maps.DeleteFunc(users.unmatched, func(_ string, user model.User) bool { return !user.Active })
	if run.options.DeactivateMissing {
		for _, email := range users.listUnmatchedKeys() {
			users.put(email, model.User{}, func(user *model.User) { user.Active = false })
		}
	}
	if err := users.save(); err != nil {
		return err
	}
	if err := run.endAccess(users.deactivated); err != nil {
		return err
	}
	return colleague.OptimizeSearchIndex(run.tx)
}

func (run *importRun) endAccess(users []model.User) error {
	userIDs := make([]string, len(users))
	for index, user := range users {
		userIDs[index] = user.ID
	}
	for batch := range slices.Chunk(userIDs, batchSize) {
		if err := run.offboarding.EndAccess(run.tx, batch...); err != nil {
			return err
		}
	}
	return nil
}

// validateUsers reports the conflicts of entries with stored users.
func (run *importRun) validateUsers(entries []userEntry) error {
	if run.options.DeactivateMissing && len(entries) == 0 {
		run.problems.addf(Location{File: usersSchema.file}, "file has no rows, so every user would be deactivated")
	}

	emails := make([]string, len(entries))
	for index, entry := range entries {
		emails[index] = entry.email
	}
	otherUsers := run.tx.Model(&model.User{}).Where("organisation_id <> ?", run.organisationID)
	usedEmails, err := findExistingValues(otherUsers, "email", emails)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if usedEmails[entry.email] {
			run.problems.addf(entry.location.withColumn("email"), "%q belongs to another organisation", entry.email)
		}
	}
	return nil
}
