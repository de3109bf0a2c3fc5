// Package httpurl validates the URLs of other systems, and keeps them out of errors.
package httpurl

import (
	"errors"
	"net/url"
)

// IsValid reports whether text is an absolute http or https URL.
func IsValid(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// StripFromError returns the cause of a failed request without its URL, which can hold a secret.
func StripFromError(err error) error {
	if urlError, hasURL := errors.AsType[*url.Error](err); hasURL {
		return urlError.Err
	}
	return err
}
