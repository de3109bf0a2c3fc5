// Package config reads the server's settings from ALCOVE_* environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/netip"
	"os"
	"slices"

	"github.com/caarlos0/env/v11"

	"alcove/server/internal/association"
	"alcove/server/internal/mail"
	"alcove/server/internal/push"
)

// Config holds the settings. docs/configuration.md describes each of them.
type Config struct {
	DataDirectory        string            `env:"DATA_DIR" envDefault:"data"`
	ListenAddress        string            `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	LogLevel             slog.Level        `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies       []netip.Prefix    `env:"TRUSTED_PROXIES"`
	PublicURL            PublicURL         `env:"PUBLIC_URL"`
	SMTP                 mail.SMTPConfig   `envPrefix:"SMTP_"`
	VisitorRetentionDays DayCount          `env:"VISITOR_RETENTION_DAYS" envDefault:"30"`
	Gorush               push.GorushConfig `envPrefix:"GORUSH_"`
	Apps                 association.Config
}

// Load reads the settings from environment, or from the process environment when it is nil.
func Load(environment map[string]string) (Config, error) {
	if environment == nil {
		environment = env.ToMap(os.Environ())
	}
	if err := validateVariables(environment); err != nil {
		return Config{}, err
	}
	config, err := parseEnvironment(environment)
	if err != nil {
		return Config{}, err
	}
	config.Apps.Domain = config.PublicURL.getHostname()
	return config, config.Apps.Validate()
}

func parseEnvironment(environment map[string]string) (Config, error) {
	return env.ParseAsWithOptions[Config](env.Options{Prefix: "ALCOVE_", Environment: environment})
}

// validateVariables parses each variable alone, because the library's error names the Go field instead.
func validateVariables(environment map[string]string) error {
	var errs []error
	for _, name := range slices.Sorted(maps.Keys(environment)) {
		_, err := parseEnvironment(map[string]string{name: environment[name]})
		if parseError, isInvalid := errors.AsType[env.ParseError](err); isInvalid {
			errs = append(errs, fmt.Errorf("%s: %w", name, parseError.Err))
		}
	}
	return errors.Join(errs...)
}
