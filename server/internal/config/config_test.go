package config_test

import (
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/config"
)

func TestLoad_ListensOnLoopbackByDefault(t *testing.T) {
	actual, err := config.Load(map[string]string{})

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
}

func TestLoad_NamesInvalidVariableAndValue(t *testing.T) {
	for name, value := range map[string]string{
		"ALCOVE_TRUSTED_PROXIES": "proxy.example.org", "ALCOVE_SMTP_PORT": "submission", "ALCOVE_SMTP_TIMEOUT": "20",
		"ALCOVE_LOG_LEVEL": "verbose", "ALCOVE_ANDROID_FINGERPRINTS": "14:6D", "ALCOVE_VISITOR_RETENTION_DAYS": "0",
	} {
		_, err := config.Load(map[string]string{name: value})

		assert.ErrorContains(t, err, name+": ")
		assert.ErrorContains(t, err, `"`+value+`"`)
	}
}

func TestConfig_HasEveryVariableDocumented(t *testing.T) {
	documentation, err := os.ReadFile("../../../docs/configuration.md")
	require.NoError(t, err)
	variables, err := env.GetFieldParamsWithOptions(&config.Config{}, env.Options{Prefix: "ALCOVE_"})
	require.NoError(t, err)

	require.NotEmpty(t, variables)
	for _, variable := range variables {
		assert.Contains(t, string(documentation), "| `"+variable.Key+"`")
	}
}

func TestLoad_RefusesRetentionOutOfRange(t *testing.T) {
	for _, dayCount := range []string{"0", "-1", "999999"} {
		_, err := config.Load(map[string]string{"ALCOVE_VISITOR_RETENTION_DAYS": dayCount})

		assert.ErrorContains(t, err, "from 1 to 3650", dayCount)
	}
}
