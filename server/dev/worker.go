package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/alicebob/miniredis/v2"

	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/jobs"
	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/postgres"
)

// loggingMailer logs each message instead of sending it.
type loggingMailer struct {
	logger *slog.Logger
}

func (m loggingMailer) Send(ctx context.Context, message mailer.Message) error {
	m.logger.InfoContext(ctx, "mail", "to", message.Recipient, "subject", message.Subject, "body", message.Body)
	return nil
}

// runWorker runs the worker on an in-process Redis until ctx ends. It ignores
// REDIS_URL and SMTP_URL, so that it never takes real tasks or sends real mail.
func runWorker(
	ctx context.Context, settings config.Config, db *postgres.DB, files filestore.Store, now func() time.Time, logger *slog.Logger,
) error {
	redis, err := miniredis.Run()
	if err != nil {
		return fmt.Errorf("start in-process Redis: %w", err)
	}
	defer redis.Close()
	worker, err := jobs.NewWorker(settings, db, files, logger)
	if err != nil {
		return err
	}
	worker.RedisURL, worker.Mailer, worker.Now = "redis://"+redis.Addr(), loggingMailer{logger}, now
	return worker.Run(ctx)
}
