package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// OperatorMail is an unsent mail to one operator.
type OperatorMail struct {
	Recipient string
	Subject   string
	Body      string
}

// QueueOperatorMails queues a mail for each operator who has had none for eventKey.
func (db *DB) QueueOperatorMails(ctx context.Context, eventKey, subject, body string) error {
	_, err := db.pool.Exec(ctx, `
		INSERT INTO operator_mails (event_key, operator_id, subject, body)
		SELECT $1, id, $2, $3 FROM operators ON CONFLICT DO NOTHING`, eventKey, sanitizeText(subject), sanitizeText(body))
	if err != nil {
		return fmt.Errorf("queue mails for event %q: %w", eventKey, err)
	}
	return nil
}

// ListUnsentMailIDs returns the unsent mails, oldest first. It omits those
// older than three days, whose content is out of date.
func (db *DB) ListUnsentMailIDs(ctx context.Context) ([]string, error) {
	ids, err := queryRows(ctx, db.pool, pgx.RowTo[string], `
		SELECT id::text FROM operator_mails WHERE sent_at IS NULL AND created_at > now() - interval '3 days' ORDER BY created_at`)
	if err != nil {
		return nil, fmt.Errorf("list unsent mails: %w", err)
	}
	return ids, nil
}

// FindUnsentMail returns the mail with id, or nil if it was sent or its operator was removed.
func (db *DB) FindUnsentMail(ctx context.Context, id string) (*OperatorMail, error) {
	mail, err := findStruct[OperatorMail](ctx, db.pool, `
		SELECT email, subject, body FROM operator_mails JOIN operators ON operators.id = operator_id
		WHERE operator_mails.id = $1 AND sent_at IS NULL`, id)
	if err != nil {
		return nil, fmt.Errorf("find mail %s: %w", id, err)
	}
	return mail, nil
}

// MarkMailSent records that the mail server accepted the mail with id.
func (db *DB) MarkMailSent(ctx context.Context, id string) error {
	if _, err := db.pool.Exec(ctx, `UPDATE operator_mails SET sent_at = now() WHERE id = $1`, id); err != nil {
		return fmt.Errorf("mark mail %s as sent: %w", id, err)
	}
	return nil
}
