package admin

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tierline.app/server/internal/postgres"
)

const (
	sessionCookieName = "tierline_session"
	sessionLifetime   = 12 * time.Hour
)

type sessionContextKey struct{}

// getSession returns the zero Session on a route that requires none.
func getSession(r *http.Request) postgres.Session {
	session, _ := r.Context().Value(sessionContextKey{}).(postgres.Session)
	return session
}

func (c *console) requireSession(next http.Handler) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		session, err := c.findSession(r)
		if err != nil {
			return err
		}
		if session == nil {
			http.Redirect(w, r, "/admin/sign-in", http.StatusSeeOther)
			return nil
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionContextKey{}, *session)))
		return nil
	}
}

// findSession returns nil unless r has a valid token whose session still exists.
func (c *console) findSession(r *http.Request) (*postgres.Session, error) {
	cookie, err := r.Cookie(sessionCookieName)
	if err != nil {
		return nil, nil
	}
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(cookie.Value, &claims, func(*jwt.Token) (any, error) { return []byte(c.JWTSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(c.Now))
	if err != nil {
		return nil, nil
	}
	return c.DB.FindSession(r.Context(), claims.ID)
}

func (c *console) startSession(w http.ResponseWriter, r *http.Request, operatorID int64) error {
	claims := jwt.RegisteredClaims{ID: rand.Text(), ExpiresAt: jwt.NewNumericDate(c.Now().Add(sessionLifetime))}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(c.JWTSecret))
	if err != nil {
		return fmt.Errorf("sign session token: %w", err)
	}
	if err := c.DB.CreateSession(r.Context(), claims.ID, operatorID, sessionLifetime); err != nil {
		return err
	}
	c.setSessionCookie(w, token, int(sessionLifetime.Seconds()))
	return nil
}

func (c *console) signOut(w http.ResponseWriter, r *http.Request) error {
	if err := c.DB.DeleteSession(r.Context(), getSession(r).ID); err != nil {
		return err
	}
	c.setSessionCookie(w, "", -1)
	http.Redirect(w, r, "/admin/sign-in", http.StatusSeeOther)
	return nil
}

func (c *console) setSessionCookie(w http.ResponseWriter, token string, maxAgeSeconds int) {
	http.SetCookie(w, &http.Cookie{ //nolint:gosec // Secure is off only for an http PUBLIC_URL.
		Name:     sessionCookieName,
		Value:    token,
		Path:     "/admin",
		MaxAge:   maxAgeSeconds,
		HttpOnly: true,
		Secure:   c.isCookieSecure,
		// Strict would show the sign-in page for every link in a mail.
		SameSite: http.SameSiteLaxMode,
	})
}
