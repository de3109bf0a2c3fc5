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

// SearchHosts returns the active users whose name contains text.
func (service *Service) SearchHosts(ctx context.Context, actor model.Actor, text string) ([]model.User, error) {
	text = search.NormalizeText(text)
	if text == "" {
		return nil, nil
	}
	var users []model.User
	err := service.db.Read(ctx).Where("organisation_id = ? AND active AND instr(search_name, ?)", actor.OrganisationID, text).
		Order("search_name").Limit(maxHostCount).Find(&users).Error
	return users, err
}
