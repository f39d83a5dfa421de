package jobs

import (
	"fmt"
	"log/slog"
	"time"

	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/offersync"
	"tierline.app/server/internal/postgres"
)

// NewWorker returns a Worker that syncs and sends mail as far as settings configure them.
func NewWorker(settings config.Config, db *postgres.DB, files filestore.Store, logger *slog.Logger) (*Worker, error) {
	worker := &Worker{
		DB:           db,
		Importer:     importer.New(db, files),
		PublicURL:    settings.PublicURL,
		Logger:       logger,
		Now:          time.Now,
		RedisURL:     settings.RedisURL,
		QueueName:    "tierline",
		SyncInterval: settings.SyncInterval,
		PollInterval: 500 * time.Millisecond,
		RetryDelay:   10 * time.Second,
	}
	if settings.OfferSourceURL != "" {
		source, err := offersync.NewSource(settings.OfferSourceURL, offersync.DefaultDownloadTimeout)
		if err != nil {
			return nil, fmt.Errorf("OFFER_SOURCE_URL: %w", err)
		}
		worker.Syncer = offersync.New(db, worker.Importer, source)
	}
	if settings.SMTPURL != "" {
		sender, err := mailer.NewSMTP(settings.SMTPURL, settings.MailFrom)
		if err != nil {
			return nil, fmt.Errorf("SMTP_URL or MAIL_FROM: %w", err)
		}
		worker.Mailer = sender
	}
	return worker, nil
}
