package admin_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"tierline.app/server/internal/admin"
	"tierline.app/server/internal/operator"
)

func TestEveryRouteRequiresSession(t *testing.T) {
	f := newFixture(t)
	for _, path := range []string{"", "catalog/2607C", "catalog/2607C/remove", "uploads", "uploads/live", "history", "corrections", "screen-views"} {
		f.assertSignedOut(f.getPage("/admin/" + path))
	}
	for _, path := range []string{"catalog/2607C/remove", "uploads?name=a.pdf", "corrections", "corrections/undo"} {
		f.assertSignedOut(f.postForm("/admin/"+path, nil))
	}
}

func TestSignInIgnoresLetterCaseOfEmail(t *testing.T) {
	f := newFixture(t)

	f.assertStatusCode(f.signIn(" Operator@Example.com", password), http.StatusSeeOther)
}

func TestSignInGivesOneMessageForAnyInvalidCredentials(t *testing.T) {
	f := newFixture(t)

	for _, credentials := range [][2]string{{email, "wrong"}, {"nobody@example.com", password}, {"\x00\xff", ""}} {
		f.assertText(f.signIn(credentials[0], credentials[1]), "The email or password is wrong.")
	}
	f.assertRowCount("operator_sessions", 0)
}

func TestSessionCookieIsHTTPOnlySecureAndSameSite(t *testing.T) {
	cookie := newFixture(t).getSessionCookie()

	if !cookie.HttpOnly || !cookie.Secure || cookie.SameSite != http.SameSiteLaxMode || cookie.Path != "/admin" {
		t.Errorf("cookie = %q, expected HttpOnly, Secure, SameSite=Lax and Path=/admin", cookie)
	}
}

func TestSessionCookieIsNotSecureOnHTTPPublicURL(t *testing.T) {
	f := newFixture(t)
	f.options.PublicURL = "http://127.0.0.1:8080"
	f.switchToNewReplica()

	if cookie := f.getSessionCookie(); cookie.Secure {
		t.Errorf("cookie = %q, expected no Secure attribute", cookie)
	}
}

func TestSessionIsValidOnAnotherReplica(t *testing.T) {
	f := newSignedInFixture(t)

	f.switchToNewReplica()

	f.assertStatusCode(f.getPage("/admin/"), http.StatusOK)
}

func TestSessionEnds(t *testing.T) {
	for name, endSession := range map[string]func(f *fixture){
		"at sign-out":                  func(f *fixture) { f.postForm("/admin/sign-out", nil) },
		"when the operator is removed": func(f *fixture) { f.requireNoError(operator.Remove(f.t.Context(), f.database.DB, email)) },
		"when the secret changes":      func(f *fixture) { f.options.JWTSecret += "new" },
		"after 12 hours": func(f *fixture) {
			later := f.options.Now().Add(12*time.Hour + time.Second)
			f.options.Now = func() time.Time { return later }
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSignedInFixture(t)

			endSession(f)
			f.switchToNewReplica()

			f.assertSignedOut(f.getPage("/admin/"))
		})
	}
}

func (f *fixture) failSignIn(clientAddress string, attemptCount int) {
	f.header.Set(clientAddressHeader, clientAddress)
	for range attemptCount {
		f.signIn(email, "wrong")
	}
}

func TestSignInLimitOfAddressHoldsAcrossReplicas(t *testing.T) {
	f := newFixture(t)
	f.failSignIn("first", 10)

	f.switchToNewReplica()

	f.assertStatusCode(f.signIn(email, password), http.StatusTooManyRequests)
}

func TestOneAddressCannotLockOutOperator(t *testing.T) {
	f := newFixture(t)
	f.failSignIn("first", 40)

	f.header.Set(clientAddressHeader, "second")

	f.assertStatusCode(f.signIn(email, password), http.StatusSeeOther)
}

func TestSignInLimitOfEmailHoldsAcrossAddresses(t *testing.T) {
	f := newFixture(t)
	for index := range 3 {
		f.failSignIn(strconv.Itoa(index), 10)
	}

	f.header.Set(clientAddressHeader, "unused")

	f.assertStatusCode(f.signIn(email, password), http.StatusTooManyRequests)
}

func TestSignInLimitEndsWithItsWindow(t *testing.T) {
	f := newFixture(t)
	f.failSignIn("first", 10)

	f.database.Exec(t, `UPDATE sign_in_attempts SET expires_at = expires_at - interval '15 minutes'`)

	f.assertStatusCode(f.signIn(email, password), http.StatusSeeOther)
}

func TestSuccessfulSignInDoesNotCountTowardLimit(t *testing.T) {
	f := newFixture(t)
	f.failSignIn("first", 9)

	f.signIn(email, password)

	f.assertStatusCode(f.signIn(email, password), http.StatusSeeOther)
}

func TestCrossOriginWriteIsRejected(t *testing.T) {
	f := newSignedInFixture(t)
	f.header.Set("Origin", "https://other.example")

	f.assertStatusCode(f.postForm("/admin/uploads?name=a.pdf", nil), http.StatusForbidden)
	f.assertRowCount("uploads", 0)
}

func TestPagesForbidCachingAndForeignContent(t *testing.T) {
	header := newSignedInFixture(t).getPage("/admin/").header

	if header.Get("Cache-Control") != "no-store" || !strings.HasPrefix(header.Get("Content-Security-Policy"), "default-src 'none'") {
		t.Errorf("header = %v, expected no-store and a policy that denies by default", header)
	}
}

func TestNewHandlerRejectsShortSecret(t *testing.T) {
	if _, err := admin.NewHandler(admin.Options{JWTSecret: "short"}); err == nil || !strings.Contains(err.Error(), "JWT_SECRET") {
		t.Errorf("error = %v, expected one that names JWT_SECRET", err)
	}
}
