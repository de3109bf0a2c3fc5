package mail

import "gorm.io/gorm"

// DeleteByRecipient removes the queued messages to email.
func DeleteByRecipient(tx *gorm.DB, email string) error {
	return tx.Where("status = 'pending' AND message ->> '$.To.Email' = ?", email).Delete(&outboxMail{}).Error
}
