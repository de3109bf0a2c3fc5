package account

import (
	"context"
	"net/http"
	"sync"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

const mailedCodeLifetime = 30 * time.Minute

// ErrMailUnavailable means that the server has no SMTP settings.
var ErrMailUnavailable = apperror.NewCode("mail_unavailable", http.StatusConflict)

// codeRequestQueue holds the requests for a mailed code until the next run of MailRequestedCodes.
type codeRequestQueue struct {
	mutex            sync.Mutex
	languagesByEmail map[string]model.Language
}

func (queue *codeRequestQueue) addRequest(email string, language model.Language) {
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	if queue.languagesByEmail == nil {
		queue.languagesByEmail = map[string]model.Language{}
	}
	queue.languagesByEmail[email] = language
}

func (queue *codeRequestQueue) takeRequests() map[string]model.Language {
	queue.mutex.Lock()
	defer queue.mutex.Unlock()
	requests := queue.languagesByEmail
	queue.languagesByEmail = nil
	return requests
}

// RequestCode queues a request for a mailed code. It does not look the account up, so neither
// its result nor its duration reveals whether one exists.
func (service *Service) RequestCode(email string, language model.Language, clientAddress string) error {
	if err := service.requireMail(); err != nil {
		return err
	}
	email = model.NormalizeEmail(email)
	if err := service.countAttempt(service.requestAccountThrottle, service.requestAddressThrottle, email, clientAddress); err != nil {
		return err
	}
	service.codeRequests.addRequest(email, language)
	return nil
}

// MailRequestedCodes issues a code for each queued request that names an active user.
func (service *Service) MailRequestedCodes(ctx context.Context) error {
	requests := service.codeRequests.takeRequests()
	if len(requests) == 0 {
		return nil
	}
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		for email, language := range requests {
			if err := service.mailCode(tx, email, language); err != nil {
				return err
			}
		}
		return nil
	})
}

func (service *Service) mailCode(tx *gorm.DB, email string, language model.Language) error {
	var user model.User
	if err := tx.Where("email = ? AND active", email).Find(&user).Error; err != nil || user.ID == "" {
		return err
	}
	expiresAt := service.clock.Now().Add(mailedCodeLifetime)
	code, err := createCode(tx, user.ID, channelMail, expiresAt)
	if err != nil {
		return err
	}
	return service.outbox.Enqueue(tx, mail.Message{
		To:         mail.Address{Name: user.DisplayName, Email: user.Email},
		Language:   language,
		Subject:    codeSubject.Translate(language),
		Paragraphs: []string{codeInstruction.Translate(language, int(mailedCodeLifetime.Minutes()))},
		Code:       code,
		Footnote:   codeFootnote.Translate(language),
		Key:        getCodeMailKey(user.ID),
		ExpiresAt:  expiresAt,
	})
}

func (service *Service) requireMail() error {
	if !service.outbox.IsConfigured() {
		return ErrMailUnavailable.Errorf("ALCOVE_SMTP_HOST is not set; issue a code with `alcove user issue-code`")
	}
	return nil
}

func getCodeMailKey(userID string) string { return "password-code/" + userID }
