package admin

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"

	"tierline.app/server/internal/operator"
)

const (
	signInWindow          = 15 * time.Minute
	maxFailuresPerAddress = 10
	// Higher than the limit per address, so that one client cannot lock an operator out.
	maxFailuresPerEmail = 30
)

type signInPage struct {
	Email        string
	ErrorMessage string
}

type attemptLimit struct {
	key      []byte
	maxCount int
}

func (c *console) showSignIn(w http.ResponseWriter, r *http.Request) error {
	return renderPage(w, r, http.StatusOK, "sign_in", signInPage{})
}

func (c *console) signIn(w http.ResponseWriter, r *http.Request) error {
	form, err := parseForm(w, r)
	if err != nil {
		return err
	}
	email := operator.NormalizeEmail(form.Get("email"))
	limits := []attemptLimit{
		{c.hashLimitKey("address:" + c.ResolveClientAddress(r)), maxFailuresPerAddress},
		{c.hashLimitKey("email:" + email), maxFailuresPerEmail},
	}

	// An attempt is counted before the password check, so that concurrent requests cannot exceed a limit.
	for _, limit := range limits {
		attemptCount, err := c.DB.RecordSignInAttempt(r.Context(), limit.key, signInWindow)
		if err != nil {
			return err
		}
		if attemptCount > limit.maxCount {
			w.Header().Set("Retry-After", strconv.Itoa(int(signInWindow.Seconds())))
			message := fmt.Sprintf("Too many failed attempts. Try again in %.0f minutes.", signInWindow.Minutes())
			return renderPage(w, r, http.StatusTooManyRequests, "sign_in", signInPage{email, message})
		}
	}

	operatorID, err := operator.Authenticate(r.Context(), c.DB, email, form.Get("password"))
	if errors.Is(err, operator.ErrInvalidCredentials) {
		return renderPage(w, r, http.StatusUnprocessableEntity, "sign_in", signInPage{email, "The email or password is wrong."})
	}
	if err != nil {
		return err
	}

	for _, limit := range limits {
		if err := c.DB.RevertSignInAttempt(r.Context(), limit.key); err != nil {
			return err
		}
	}
	if err := c.startSession(w, r, operatorID); err != nil {
		return err
	}
	http.Redirect(w, r, "/admin/", http.StatusSeeOther)
	return nil
}

// hashLimitKey keeps client addresses and mistyped emails out of the database.
func (c *console) hashLimitKey(text string) []byte {
	hash := hmac.New(sha256.New, []byte(c.JWTSecret))
	hash.Write([]byte(text))
	return hash.Sum(nil)
}
