package visitor

import (
	"context"

	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

const (
	maxContactCount = 100
	maxHostCount    = 20
)

// ListContacts returns the distinct people whom actor has registered, latest first.
func (service *Service) ListContacts(ctx context.Context, actor model.Actor) ([]model.Contact, error) {
	var rows []struct {
		model.Contact
		LatestID string
	}
	// With max(), SQLite takes the other columns from the row that has the maximum: the latest registration.
	err := service.db.Read(ctx).Model(&model.Visitor{}).Select("name, company, email, max(id) AS latest_id").
		Where("host_id = ? AND NOT anonymised", actor.UserID).
		Group("lower(name), iif(email = '', lower(company), email)").
		Order("latest_id DESC").Limit(maxContactCount).Find(&rows).Error
	contacts := make([]model.Contact, len(rows))
	for index, row := range rows {
		contacts[index] = row.Contact
	}
	return contacts, err
}

// SearchHosts returns, by name, active users with a name that has a word starting with each word of text.
func (service *Service) SearchHosts(ctx context.Context, actor model.Actor, text string) ([]model.User, error) {
	matchExpression, hasWords := search.BuildUserMatch(actor.OrganisationID, text)
	if !hasWords {
		return nil, nil
	}
	var users []model.User
	err := service.db.Read(ctx).Raw(`
		SELECT * FROM (SELECT users.* FROM `+search.IndexedUsers+` WHERE user_search MATCH ? AND active LIMIT ?)
		ORDER BY search_name`, matchExpression, maxHostCount).Find(&users).Error
	return users, err
}
