package webhook

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"alcove/server/internal/httpurl"
)

const (
	deliveryTimeout = 10 * time.Second
	// endpointTimeBudget bounds one run for an endpoint, so a slow one cannot delay the next run for the others.
	endpointTimeBudget = 5 * time.Second
	batchSize          = 500
	maxResponseBytes   = 64 << 10
)

// retryDelays follow the failed attempts in turn, and add up to about three days.
var retryDelays = []time.Duration{
	10 * time.Second, time.Minute, 5 * time.Minute, 30 * time.Minute, 2 * time.Hour,
	5 * time.Hour, 10 * time.Hour, 14 * time.Hour, 20 * time.Hour, 24 * time.Hour,
}

var httpClient = &http.Client{
	Timeout:       deliveryTimeout,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

type webhookDelivery struct {
	EndpointID    string `gorm:"primaryKey"`
	EventID       string `gorm:"primaryKey"`
	Payload       string
	AttemptCount  int
	NextAttemptAt time.Time
}

// DeliverDueEvents sends the due events, to all endpoints concurrently. Calls must not overlap.
func (service *Service) DeliverDueEvents(ctx context.Context) error {
	var endpoints []Endpoint
	err := service.db.Read(ctx).
		Where("EXISTS (SELECT 1 FROM webhook_deliveries WHERE endpoint_id = webhook_endpoints.id AND next_attempt_at <= ?)", service.clock.Now()).
		Find(&endpoints).Error
	var group errgroup.Group
	for _, endpoint := range endpoints {
		group.Go(func() error { return service.deliverToEndpoint(ctx, endpoint) })
	}
	return errors.Join(err, group.Wait())
}

// deliverToEndpoint sends the due events, oldest first, until one fails.
func (service *Service) deliverToEndpoint(ctx context.Context, endpoint Endpoint) error {
	var due []webhookDelivery
	err := service.db.Read(ctx).Where("endpoint_id = ? AND next_attempt_at <= ?", endpoint.ID, service.clock.Now()).
		Order("next_attempt_at, event_id").Limit(batchSize).Find(&due).Error
	if err != nil {
		return err
	}

	var sentIDs []string
	var failed *webhookDelivery
	startedAt := time.Now()
	for _, delivery := range due {
		if err := sendDelivery(ctx, endpoint, delivery); err != nil {
			service.logger.WarnContext(ctx, "webhook not delivered", "webhook", endpoint.Name, "attempt", delivery.AttemptCount+1, "error", err)
			failed = &delivery
			break
		}
		sentIDs = append(sentIDs, delivery.EventID)
		if time.Since(startedAt) > endpointTimeBudget {
			break
		}
	}

	// A shutdown must not lose the outcome, or the events would be sent twice.
	return service.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		err := tx.Where("endpoint_id = ? AND event_id IN ?", endpoint.ID, sentIDs).Delete(&webhookDelivery{}).Error
		if err != nil || failed == nil {
			return err
		}
		return service.scheduleRetry(tx, *failed)
	})
}

func (service *Service) scheduleRetry(tx *gorm.DB, delivery webhookDelivery) error {
	if delivery.AttemptCount == len(retryDelays) {
		return tx.Delete(&delivery).Error
	}
	return tx.Model(&delivery).Updates(webhookDelivery{
		AttemptCount: delivery.AttemptCount + 1, NextAttemptAt: service.clock.Now().Add(retryDelays[delivery.AttemptCount]),
	}).Error
}

func sendDelivery(ctx context.Context, endpoint Endpoint, delivery webhookDelivery) error {
	request, err := newSignedRequest(ctx, endpoint, delivery)
	if err != nil {
		return err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return httpurl.StripFromError(err)
	}
	defer response.Body.Close()
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes) // Reading the body keeps the connection reusable.
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("status %d", response.StatusCode)
	}
	return nil
}

func newSignedRequest(ctx context.Context, endpoint Endpoint, delivery webhookDelivery) (*http.Request, error) {
	signer, err := standardwebhooks.NewWebhook(endpoint.Secret)
	if err != nil {
		return nil, err
	}
	// The receiver compares this timestamp with its own clock, so it is the system time.
	sentAt := time.Now()
	signature, err := signer.Sign(delivery.EventID, sentAt, []byte(delivery.Payload))
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint.URL, strings.NewReader(delivery.Payload))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(standardwebhooks.HeaderWebhookID, delivery.EventID)
	request.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(sentAt.Unix(), 10))
	request.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return request, nil
}
