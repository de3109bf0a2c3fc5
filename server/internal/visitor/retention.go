package visitor

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

// anonymisationBatchSize keeps a backlog from holding the write connection for long.
const anonymisationBatchSize = 500

// AnonymiseOldVisits erases who came, and their mail, from the visits that are past the retention
// period. An anonymised visit appears in no list.
func (service *Service) AnonymiseOldVisits(ctx context.Context) error {
	for {
		var visitors []model.Visitor
		err := service.db.Read(ctx).Select("id").
			Where("NOT anonymised AND expected_at <= ?", service.clock.Now().Add(-service.retention)).
			Limit(anonymisationBatchSize).Find(&visitors).Error
		if err != nil || len(visitors) == 0 {
			return err
		}
		if err := service.db.Write(ctx, func(tx *gorm.DB) error { return anonymiseVisitors(tx, visitors) }); err != nil {
			return err
		}
	}
}

func anonymiseVisitors(tx *gorm.DB, visitors []model.Visitor) error {
	if err := mail.DeleteByKeys(tx, listInvitationKeys(visitors)...); err != nil {
		return err
	}
	return tx.Model(&visitors).Updates(map[string]any{
		"name": "", "company": "", "email": "", "request_checksum": "", "anonymised": true,
		"status": gorm.Expr("iif(status = 'arrived', 'left', status)"),
	}).Error
}
