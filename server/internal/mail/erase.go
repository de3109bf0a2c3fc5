package mail

import "gorm.io/gorm"

// DeleteByAddress removes the queued messages to email and those sent on its behalf. It keeps
// cancellations, without which a visit or a delivery would still take place.
func DeleteByAddress(tx *gorm.DB, email string) error {
	return tx.Where(`status = 'pending' AND ? IN (message ->> '$.To.Email', message ->> '$.ReplyTo.Email')
		AND message ->> '$.IsCancellation' IS NOT TRUE`, email).Delete(&outboxMail{}).Error
}
