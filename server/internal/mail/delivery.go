package mail

import (
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"
)

const (
	// Microsoft 365 accepts three connections per mailbox.
	maxConnectionCount = 3
	pollInterval       = time.Second
	firstRetryDelay    = 30 * time.Second
	maxRetryDoublings  = 6
)

var errExpired = errors.New("mail expired before it could be sent")

type deliveryResult struct {
	mailID string
	err    error
}

// SendDueMail sends messages until none is due or ctx ends. While a delivery stalls, it keeps
// starting others, including messages that were queued meanwhile. Calls must not overlap.
func (outbox *Outbox) SendDueMail(ctx context.Context) (err error) {
	if !outbox.IsConfigured() {
		return nil
	}
	runningIDs := map[string]bool{}
	results := make(chan deliveryResult)
	for {
		if err == nil && ctx.Err() == nil {
			err = outbox.startDeliveries(ctx, runningIDs, results)
		}
		if len(runningIDs) == 0 {
			return err
		}
		select {
		case result := <-results:
			delete(runningIDs, result.mailID)
			err = errors.Join(err, result.err)
		case <-time.After(pollInterval):
		}
	}
}

func (outbox *Outbox) startDeliveries(ctx context.Context, runningIDs map[string]bool, results chan<- deliveryResult) error {
	var dueMails []outboxMail
	err := outbox.db.Read(ctx).
		Where("status = 'pending' AND next_attempt_at <= ?", outbox.clock.Now()).
		Not(map[string]any{"id": slices.AppendSeq([]string{""}, maps.Keys(runningIDs))}). // NOT IN needs one value.
		Order("next_attempt_at, id").Limit(maxConnectionCount - len(runningIDs)).Find(&dueMails).Error
	for _, row := range dueMails {
		runningIDs[row.ID] = true
		go func() { results <- deliveryResult{mailID: row.ID, err: outbox.deliverMail(ctx, row)} }()
	}
	return err
}

// deliverMail makes one attempt. It returns an error only when the outcome cannot be stored.
func (outbox *Outbox) deliverMail(ctx context.Context, row outboxMail) error {
	sendErr := errExpired
	if outbox.clock.Now().Before(row.Message.ExpiresAt) {
		sendErr = outbox.sender.Send(ctx, *row.Message)
	}
	if sendErr != nil {
		outbox.logger.WarnContext(ctx, "mail not sent", "mail_id", row.ID, "attempt", row.AttemptCount+1, "error", sendErr)
	}
	// A shutdown must not lose the outcome, or the message would be sent twice.
	return outbox.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		switch {
		case sendErr == nil:
			return outbox.finishMail(tx, row, StatusSent)
		case errors.Is(sendErr, ErrRejected), errors.Is(sendErr, errExpired):
			return outbox.finishMail(tx, row, StatusFailed)
		default:
			retryAt := outbox.clock.Now().Add(firstRetryDelay << min(row.AttemptCount, maxRetryDoublings))
			return tx.Model(&row).Updates(map[string]any{"attempt_count": row.AttemptCount + 1, "next_attempt_at": retryAt}).Error
		}
	})
}

func (outbox *Outbox) finishMail(tx *gorm.DB, row outboxMail, status Status) error {
	if row.Key == "" {
		return tx.Delete(&row).Error
	}
	for _, listener := range outbox.statusListeners {
		if err := listener(tx, row.Key); err != nil {
			return err
		}
	}
	return tx.Model(&row).Updates(map[string]any{"status": status, "message": gorm.Expr("NULL")}).Error
}
