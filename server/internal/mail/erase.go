package mail

import "gorm.io/gorm"

// DeleteByAddress removes the queued messages to email and those sent on its behalf. It keeps
// calendar cancellations, without which their recipients would still come.
func DeleteByAddress(tx *gorm.DB, email string) error {
	return tx.Where(`status = 'pending' AND ? IN (message ->> '$.To.Email', message ->> '$.ReplyTo.Email')
		AND message ->> '$.Calendar.Method' IS NOT 'CANCEL'`, email).Delete(&outboxMail{}).Error
}
