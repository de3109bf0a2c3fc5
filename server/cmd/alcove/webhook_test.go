package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

const webhookURL = "https://facilities.example.org/alcove"

func TestWebhookCreate_PrintsSecret(t *testing.T) {
	importExampleOffice(t)

	assert.Regexp(t, `(?m)^whsec_\S{44}$`, mustExecuteCommand(t, "webhook", "create", "facilities", webhookURL))
}

func TestWebhookCreate_RefusesRelativeURL(t *testing.T) {
	importExampleOffice(t)

	_, err := executeCommand(t, "webhook", "create", "facilities", "facilities.example.org")

	assert.ErrorContains(t, err, "must be an absolute https or http URL")
}

func TestWebhookList_OmitsSecret(t *testing.T) {
	importExampleOffice(t)
	mustExecuteCommand(t, "webhook", "create", "facilities", webhookURL)

	output := mustExecuteCommand(t, "webhook", "list")

	assert.Equal(t, "NAME        PENDING  URL\nfacilities  0        "+webhookURL+"\n", output)
}

func TestWebhookDelete_RemovesEndpoint(t *testing.T) {
	importExampleOffice(t)
	mustExecuteCommand(t, "webhook", "create", "facilities", webhookURL)

	mustExecuteCommand(t, "webhook", "delete", "facilities")

	assert.NotContains(t, mustExecuteCommand(t, "webhook", "list"), "facilities")
}
