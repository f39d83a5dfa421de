// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings. Only DatabaseURL is required.
type Config struct {
	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	// PublicURL is the address at which clients reach the server, without a trailing slash.
	PublicURL        string `env:"PUBLIC_URL"`
	StorageDirectory string `env:"STORAGE_DIRECTORY" envDefault:"data"`
	// S3Bucket, if set, replaces StorageDirectory.
	S3Bucket string `env:"S3_BUCKET"`

	// RateLimitPerMinute applies to each client address; 0 turns it off. A
	// ship's passengers share one address, so the default allows 500 of them
	// 24 requests a minute each.
	RateLimitPerMinute int `env:"RATE_LIMIT_PER_MINUTE" envDefault:"12000"`
	// TrustedProxies are the only peers whose X-Forwarded-For header counts.
	TrustedProxies Networks `env:"TRUSTED_PROXIES"`

	OfferSourceURL string        `env:"OFFER_SOURCE_URL"`
	SyncInterval   time.Duration `env:"SYNC_INTERVAL" envDefault:"1h"`
	RedisURL       string        `env:"REDIS_URL"`
	SMTPURL        string        `env:"SMTP_URL"`
	MailFrom       string        `env:"MAIL_FROM"`
	// JWTSecret, if set, turns the console on.
	JWTSecret string `env:"JWT_SECRET"`

	AppLinks AppLinks
}

// AppLinks identifies the store builds of the app.
type AppLinks struct {
	// AppleAppIDs have the form TEAM_ID.BUNDLE_ID.
	AppleAppIDs        []string `env:"APPLE_APP_IDS"`
	AndroidPackageName string   `env:"ANDROID_PACKAGE_NAME"`
	// AndroidFingerprints are the SHA-256 fingerprints of the signing certificates.
	AndroidFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL         string   `env:"APP_STORE_URL"`
	PlayStoreURL        string   `env:"PLAY_STORE_URL"`
}

// Load parses environ, which has the form of os.Environ. The last entry for a variable applies.
func Load(environ []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{
		Environment: env.ToMap(environ),
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[Networks](): parseNetworks},
	})
	if err != nil {
		return Config{}, nameVariable(err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for _, values := range [][]string{config.AppLinks.AppleAppIDs, config.AppLinks.AndroidFingerprints} {
		for index, value := range values {
			values[index] = strings.TrimSpace(value)
		}
	}
	return config, config.validate()
}

// Networks is a comma-separated list of IP addresses and CIDR networks.
type Networks []netip.Prefix

func parseNetworks(text string) (any, error) {
	var networks Networks
	for entry := range strings.SplitSeq(text, ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = fmt.Sprintf("%s/%d", address, address.BitLen())
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("%q is not an IP address or a CIDR network", entry)
		}
		networks = append(networks, network)
	}
	return networks, nil
}

// nameVariable restates a parse error, which names a struct field, with the field's variable.
func nameVariable(err error) error {
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		if field, exists := reflect.TypeFor[Config]().FieldByName(parseErr.Name); exists {
			return fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseErr.Err)
		}
	}
	return err
}

func (c Config) validate() error {
	if c.RateLimitPerMinute < 0 {
		return fmt.Errorf("RATE_LIMIT_PER_MINUTE is %d; expected 0 or more", c.RateLimitPerMinute)
	}
	if c.SyncInterval < time.Minute {
		return fmt.Errorf("SYNC_INTERVAL is %s; expected 1m or more", c.SyncInterval)
	}
	if c.SMTPURL != "" && c.MailFrom == "" {
		return errors.New("SMTP_URL requires MAIL_FROM")
	}
	if (c.AppLinks.AndroidPackageName == "") != (len(c.AppLinks.AndroidFingerprints) == 0) {
		return errors.New("ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together")
	}
	return errors.Join(
		validateHTTPURL("PUBLIC_URL", c.PublicURL),
		validateHTTPURL("APP_STORE_URL", c.AppLinks.AppStoreURL),
		validateHTTPURL("PLAY_STORE_URL", c.AppLinks.PlayStoreURL),
	)
}

// validateHTTPURL accepts an empty value.
func validateHTTPURL(variable, value string) error {
	if value == "" {
		return nil
	}
	if parsed, err := url.Parse(value); err != nil || parsed.Host == "" || parsed.Scheme != "http" && parsed.Scheme != "https" {
		return fmt.Errorf("%s is %q; expected an http:// or https:// URL", variable, value)
	}
	return nil
}
