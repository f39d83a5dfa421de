// Package mailer sends plain-text mail over SMTP.
package mailer

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

// Message is a plain-text mail.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTP is a Sender that requires TLS.
type SMTP struct {
	client      *mail.Client
	fromAddress string
}

// NewSMTP returns a Sender for a serverURL of the form
// smtp://user:password@host:587 (STARTTLS) or smtps://user:password@host:465 (TLS).
func NewSMTP(serverURL, fromAddress string, extraOptions ...mail.Option) (*SMTP, error) {
	if _, err := netmail.ParseAddress(fromAddress); err != nil {
		return nil, fmt.Errorf("sender address %q: %w", fromAddress, err)
	}
	parsedURL, err := url.Parse(serverURL)
	// The parser's error would repeat the URL, including its password.
	if err != nil || parsedURL.Hostname() == "" || (parsedURL.Scheme != "smtp" && parsedURL.Scheme != "smtps") {
		return nil, errors.New("SMTP URL must have the form smtp://user:password@host:port or smtps://user:password@host:port")
	}

	var options []mail.Option
	defaultPort := "587"
	if parsedURL.Scheme == "smtps" {
		defaultPort = "465"
		options = append(options, mail.WithSSL())
	}
	port, err := strconv.Atoi(cmp.Or(parsedURL.Port(), defaultPort))
	if err != nil {
		return nil, fmt.Errorf("SMTP port: %w", err)
	}
	options = append(options, mail.WithPort(port))
	if password, hasPassword := parsedURL.User.Password(); hasPassword {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(parsedURL.User.Username()),
			mail.WithPassword(password),
		)
	}

	client, err := mail.NewClient(parsedURL.Hostname(), append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for %q: %w", parsedURL.Host, err)
	}
	return &SMTP{client: client, fromAddress: fromAddress}, nil
}

// Send implements Sender.
func (s *SMTP) Send(ctx context.Context, message Message) error {
	outgoing := mail.NewMsg()
	if err := errors.Join(outgoing.From(s.fromAddress), outgoing.To(message.Recipient)); err != nil {
		return fmt.Errorf("address mail to %q: %w", message.Recipient, err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(mail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, outgoing); err != nil {
		return fmt.Errorf("send mail to %q: %w", message.Recipient, err)
	}
	return nil
}
