package config

import (
	"fmt"
	"net/url"
	"strings"
)

// PublicURL is the https address under which phones reach the server, without a trailing slash.
// It is empty when the setting is absent.
type PublicURL string

// UnmarshalText validates and normalises the address.
func (publicURL *PublicURL) UnmarshalText(text []byte) error {
	address := strings.TrimRight(string(text), "/")
	parsed, err := url.Parse(address)
	if err != nil || parsed.Scheme != "https" || parsed.Hostname() == "" || strings.ContainsAny(address, "@?#") {
		return fmt.Errorf("%q must be an https address without credentials, query or fragment", text)
	}
	*publicURL = PublicURL(parsed.String())
	return nil
}

func (publicURL PublicURL) getHostname() string {
	parsed, _ := url.Parse(string(publicURL)) // UnmarshalText has validated it.
	return strings.ToLower(parsed.Hostname())
}
