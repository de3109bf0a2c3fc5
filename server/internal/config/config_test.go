package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/config"
)

func TestLoad_ListensOnLoopbackByDefault(t *testing.T) {
	actual, err := config.Load(map[string]string{})

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}

func TestLoad_NamesInvalidValue(t *testing.T) {
	_, err := config.Load(map[string]string{"ALCOVE_TRUSTED_PROXIES": "proxy.example.org"})

	assert.ErrorContains(t, err, "proxy.example.org")
}
