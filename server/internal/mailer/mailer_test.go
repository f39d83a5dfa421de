package mailer_test

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/wneessen/go-mail"

	"tierline.app/server/internal/mailer"
)

var message = mailer.Message{Recipient: "operator@example.com", Subject: "July has arrived", Body: "13 tiers"}

// fakeSession accepts mail from the user "tierline" with the password "p@ss".
type fakeSession struct {
	inbox           chan<- string
	isAuthenticated bool
}

func (*fakeSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*fakeSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*fakeSession) Reset()                               {}
func (*fakeSession) Logout() error                        { return nil }

func (s *fakeSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == "tierline" && password == "p@ss"
		return s.Mail("", nil)
	}), nil
}

func (s *fakeSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return errors.New("not authenticated")
	}
	return nil
}

func (s *fakeSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.inbox <- string(content)
	return err
}

// startServer starts an SMTP server whose encryption is "starttls", "tls" or "none".
func startServer(t *testing.T, encryption string) (*mailer.SMTP, <-chan string) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLS := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())

	inbox := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &fakeSession{inbox: inbox}, nil
	}))
	server.AllowInsecureAuth = true
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	scheme := "smtp"
	switch encryption {
	case "starttls":
		server.TLSConfig = serverTLS
	case "tls":
		scheme, listener = "smtps", tls.NewListener(listener, serverTLS)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := mailer.NewSMTP(scheme+"://tierline:p%40ss@"+listener.Addr().String(), "Tierline <tierline@example.com>",
		mail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}))
	if err != nil {
		t.Fatal(err)
	}
	return sender, inbox
}

func TestSendDeliversOverTLS(t *testing.T) {
	for _, encryption := range []string{"starttls", "tls"} {
		t.Run(encryption, func(t *testing.T) {
			sender, inbox := startServer(t, encryption)

			if err := sender.Send(t.Context(), message); err != nil {
				t.Fatal(err)
			}

			actual := <-inbox
			for _, expected := range []string{"To: <operator@example.com>", "<tierline@example.com>", "Subject: July has arrived", "13 tiers"} {
				if !strings.Contains(actual, expected) {
					t.Errorf("mail lacks %q:\n%s", expected, actual)
				}
			}
		})
	}
}

func TestSendRejectsServerWithoutTLS(t *testing.T) {
	sender, _ := startServer(t, "none")

	if err := sender.Send(t.Context(), message); err == nil || !strings.Contains(err.Error(), "STARTTLS") {
		t.Errorf("error = %v, expected one that names STARTTLS", err)
	}
}

func TestSendKeepsLineBreakInSubjectOutOfHeaders(t *testing.T) {
	sender, inbox := startServer(t, "starttls")

	err := sender.Send(t.Context(), mailer.Message{Recipient: message.Recipient, Subject: "a.pdf\r\nX-Extra: 1", Body: "text"})
	if err != nil {
		t.Fatal(err)
	}

	received, err := netmail.ReadMessage(strings.NewReader(<-inbox))
	if err != nil {
		t.Fatal(err)
	}
	if actual := received.Header.Get("X-Extra"); actual != "" {
		t.Errorf("X-Extra = %q, expected no such header", actual)
	}
}

func TestNewSMTPOmitsPasswordFromError(t *testing.T) {
	_, err := mailer.NewSMTP("smtp://user:secret@127.0.0.1:port", "tierline@example.com")

	if err == nil || strings.Contains(err.Error(), "secret") {
		t.Errorf("error = %v, expected one without the password", err)
	}
}
