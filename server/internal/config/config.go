// Package config reads the server's settings from ALCOVE_* environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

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
	config, err := env.ParseAsWithOptions[Config](env.Options{Prefix: "ALCOVE_", Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read ALCOVE_* environment variables: %w", err)
	}
	config.Apps.Domain = config.PublicURL.getHostname()
	return config, config.Apps.Validate()
}
