// Package association describes the app builds that may use the server's domain for passkeys and sticker links.
package association

import (
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"regexp"
	"strings"

	"alcove/server/internal/apperror"
)

const fingerprintBytes = 32

var iosAppIDPattern = regexp.MustCompile(`^[A-Z0-9]{10}\.[\w.-]+$`)

// Config holds the settings that identify the app builds.
type Config struct {
	// Domain is the host name of ALCOVE_PUBLIC_URL.
	Domain              string        `env:"-"`
	IOSAppIDs           []string      `env:"IOS_APP_IDS"`
	AndroidPackage      string        `env:"ANDROID_PACKAGE"`
	AndroidFingerprints []Fingerprint `env:"ANDROID_FINGERPRINTS"`
}

// Fingerprint is the SHA-256 hash of an Android signing certificate.
type Fingerprint [fingerprintBytes]byte

// UnmarshalText reads the form that keytool prints, such as 14:6D:E9 and so on.
func (fingerprint *Fingerprint) UnmarshalText(text []byte) error {
	decoded, err := hex.DecodeString(strings.ReplaceAll(strings.TrimSpace(string(text)), ":", ""))
	if err != nil || len(decoded) != fingerprintBytes {
		return fmt.Errorf("%q must be a SHA-256 fingerprint: %d hexadecimal bytes", text, fingerprintBytes)
	}
	*fingerprint = Fingerprint(decoded)
	return nil
}

// MarshalText returns the form that assetlinks.json requires.
func (fingerprint Fingerprint) MarshalText() ([]byte, error) {
	return []byte(strings.ReplaceAll(fmt.Sprintf("% X", fingerprint[:]), " ", ":")), nil
}

// HasApps reports whether a build is configured for either platform.
func (config Config) HasApps() bool { return len(config.IOSAppIDs) > 0 || config.AndroidPackage != "" }

// Validate refuses incomplete settings, which phones would ignore without a message.
func (config Config) Validate() error {
	for _, appID := range config.IOSAppIDs {
		if !iosAppIDPattern.MatchString(appID) {
			return fmt.Errorf("ALCOVE_IOS_APP_IDS %q must be the team id and the bundle id, such as ABCDE12345.com.example.alcove", appID)
		}
	}
	if (config.AndroidPackage == "") != (len(config.AndroidFingerprints) == 0) {
		return errors.New("ALCOVE_ANDROID_PACKAGE and ALCOVE_ANDROID_FINGERPRINTS must be set together")
	}
	if config.HasApps() && config.Domain == "" {
		return errors.New("ALCOVE_IOS_APP_IDS and ALCOVE_ANDROID_PACKAGE need ALCOVE_PUBLIC_URL")
	}
	return nil
}

// ListAndroidOrigins returns the WebAuthn origins of the Android builds.
func (config Config) ListAndroidOrigins() []string {
	var origins []string
	for _, fingerprint := range config.AndroidFingerprints {
		origins = append(origins, "android:apk-key-hash:"+base64.RawURLEncoding.EncodeToString(fingerprint[:]))
	}
	return origins
}

type object = map[string]any

// BuildAppleFile returns the content of apple-app-site-association.
func (config Config) BuildAppleFile() (map[string]any, error) {
	if len(config.IOSAppIDs) == 0 {
		return nil, apperror.NotFound.Errorf("ALCOVE_IOS_APP_IDS is not set")
	}
	return object{
		"webcredentials": object{"apps": config.IOSAppIDs},
		"applinks":       object{"details": []object{{"appIDs": config.IOSAppIDs, "components": []object{{"/": "/s/*"}}}}},
	}, nil
}

// BuildAndroidFile returns the content of assetlinks.json. The app's manifest limits the links to /s/.
func (config Config) BuildAndroidFile() ([]map[string]any, error) {
	if config.AndroidPackage == "" {
		return nil, apperror.NotFound.Errorf("ALCOVE_ANDROID_PACKAGE is not set")
	}
	return []object{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": object{
			"namespace":                "android_app",
			"package_name":             config.AndroidPackage,
			"sha256_cert_fingerprints": config.AndroidFingerprints,
		},
	}}, nil
}
