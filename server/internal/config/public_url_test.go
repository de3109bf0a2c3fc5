package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/config"
)

func TestLoad_RemovesTrailingSlashOfPublicURL(t *testing.T) {
	actual, err := config.Load(map[string]string{"ALCOVE_PUBLIC_URL": "https://alcove.example.org:8443/"})

	require.NoError(t, err)
	assert.Equal(t, config.PublicURL("https://alcove.example.org:8443"), actual.PublicURL)
}

func TestLoad_RefusesInvalidPublicURL(t *testing.T) {
	for _, address := range []string{"alcove.example.org", "http://alcove.example.org", "https://", "https://alcove.example.org/?a=1"} {
		_, err := config.Load(map[string]string{"ALCOVE_PUBLIC_URL": address})

		assert.ErrorContains(t, err, "must be an https address", address)
	}
}
