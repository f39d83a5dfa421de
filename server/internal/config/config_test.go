package config_test

import (
	"strings"
	"testing"

	"tierline.app/server/internal/config"
)

func loadConfig(t *testing.T, environ ...string) config.Config {
	t.Helper()
	loaded, err := config.Load(append([]string{"DATABASE_URL=postgres://127.0.0.1/tierline"}, environ...))
	if err != nil {
		t.Fatal(err)
	}
	return loaded
}

func TestRateLimitIsOnByDefault(t *testing.T) {
	if actual := loadConfig(t).RateLimitPerMinute; actual <= 0 {
		t.Errorf("RateLimitPerMinute = %d, expected a positive limit", actual)
	}
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	if actual := loadConfig(t).TrustedProxies; len(actual) != 0 {
		t.Errorf("TrustedProxies = %v, expected none", actual)
	}
}

func TestTrustedProxiesAreAddressesOrNetworks(t *testing.T) {
	actual := loadConfig(t, "TRUSTED_PROXIES=10.0.0.0/8, 192.0.2.1,::1").TrustedProxies

	if len(actual) != 3 || actual[0].String() != "10.0.0.0/8" || actual[1].String() != "192.0.2.1/32" || actual[2].String() != "::1/128" {
		t.Errorf("TrustedProxies = %v, expected [10.0.0.0/8 192.0.2.1/32 ::1/128]", actual)
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	if actual := loadConfig(t, "PUBLIC_URL=https://tierline.example/").PublicURL; actual != "https://tierline.example" {
		t.Errorf("PublicURL = %q, expected no trailing slash", actual)
	}
}

func TestAnInvalidSettingIsNamedByItsVariable(t *testing.T) {
	for _, setting := range []string{
		"DATABASE_URL=",
		"RATE_LIMIT_PER_MINUTE=many",
		"RATE_LIMIT_PER_MINUTE=-1",
		"TRUSTED_PROXIES=proxy.example",
		"PUBLIC_URL=tierline.example",
		"SYNC_INTERVAL=hourly",
		"SYNC_INTERVAL=0s",
		"SMTP_URL=smtp://127.0.0.1",
		"APP_STORE_URL=javascript:void",
		"ANDROID_PACKAGE_NAME=app.tierline",
	} {
		t.Run(setting, func(t *testing.T) {
			variable, _, _ := strings.Cut(setting, "=")

			_, err := config.Load([]string{"DATABASE_URL=postgres://127.0.0.1/tierline", setting})

			if err == nil || !strings.Contains(err.Error(), variable) {
				t.Errorf("error = %v, expected it to name %s", err, variable)
			}
		})
	}
}
