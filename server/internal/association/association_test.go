package association_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/config"
)

const (
	applePath   = "/.well-known/apple-app-site-association"
	androidPath = "/.well-known/assetlinks.json"
)

func TestAppleFile_CoversPasskeysAndStickerLinks(t *testing.T) {
	response := apptest.NewFixture(t, apptest.AppEnvironment).NewClient("").Get(applePath)

	assert.Equal(t, "application/json", response.Header().Get("Content-Type"))
	assert.JSONEq(t, `{
		"webcredentials": {"apps": ["ABCDE12345.org.example.alcove"]},
		"applinks": {"details": [{"appIDs": ["ABCDE12345.org.example.alcove"], "components": [{"/": "/s/*"}]}]}
	}`, response.Body.String())
}

func TestAndroidFile_CoversPasskeysAndLinks(t *testing.T) {
	response := apptest.NewFixture(t, apptest.AppEnvironment).NewClient("").Get(androidPath)

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
		"target": {
			"namespace": "android_app",
			"package_name": "org.example.alcove",
			"sha256_cert_fingerprints": [
				"FB:FF:BF:00:01:02:03:04:05:06:07:08:09:0A:0B:0C:0D:0E:0F:10:11:12:13:14:15:16:17:18:19:1A:1B:1C"
			]
		}
	}]`, response.Body.String())
}

func TestFiles_AreAbsentWithoutConfiguredApps(t *testing.T) {
	client := apptest.NewFixture(t).NewClient("")

	assert.Equal(t, http.StatusNotFound, client.Get(applePath).Code)
	assert.Equal(t, http.StatusNotFound, client.Get(androidPath).Code)
}

func TestConfig_RefusesIncompleteSettings(t *testing.T) {
	for _, test := range []struct{ variable, value, expectedError string }{
		{"ALCOVE_IOS_APP_IDS", "org.example.alcove", "must be the team id and the bundle id"},
		{"ALCOVE_ANDROID_FINGERPRINTS", "FB:FF", "must be a SHA-256 fingerprint"},
		{"ALCOVE_ANDROID_FINGERPRINTS", "", "must be set together"},
		{"ALCOVE_PUBLIC_URL", "", "need ALCOVE_PUBLIC_URL"},
	} {
		environment := maps.Clone(apptest.AppEnvironment)
		environment[test.variable] = test.value

		_, err := config.Load(environment)

		assert.ErrorContains(t, err, test.expectedError)
	}
}
