// Package jobs runs the background work: scheduled syncs, uploaded imports and mail to operators.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/offersync"
	"tierline.app/server/internal/postgres"
)

const (
	taskTypeSync   = "sync"
	taskTypeUpload = "upload"
	taskTypeMail   = "mail"

	maxConcurrentTasks = 4
	maxSyncRetryCount  = 3
	maxRetryDelay      = time.Hour
)

// Worker runs tasks from a Redis queue. Any number of workers can share one
// queue, and each task runs on one of them.
type Worker struct {
	DB       *postgres.DB
	Importer *importer.Importer
	// Syncer is nil if there is no source. The scheduled task then only checks the catalog's months.
	Syncer *offersync.Syncer
	// Mailer is nil if mail is off.
	Mailer mailer.Sender
	// PublicURL, if set, is the origin of the console links in mails.
	PublicURL string
	Logger    *slog.Logger
	Now       func() time.Time

	RedisURL  string
	QueueName string
	// SyncInterval is the time between scheduled syncs.
	SyncInterval time.Duration
	// PollInterval is the time between checks for new work.
	PollInterval time.Duration
	// RetryDelay precedes a task's first retry, and doubles for each further one.
	RetryDelay time.Duration
}

// Run processes tasks until ctx ends. Tasks that are still running then get a
// few seconds to finish, and otherwise return to the queue.
func (w *Worker) Run(ctx context.Context) error {
	connection, err := asynq.ParseRedisURI(w.RedisURL)
	if err != nil {
		// The parser's error would repeat the URL, including its password.
		return errors.New("REDIS_URL must have the form redis://:password@host:port/database, or rediss:// for TLS")
	}
	client := asynq.NewClient(connection)
	defer client.Close()
	if err := client.Ping(); err != nil {
		return fmt.Errorf("cannot connect to Redis (%w); check that it is running and that REDIS_URL is correct", err)
	}

	server := asynq.NewServer(connection, asynq.Config{
		Concurrency:              maxConcurrentTasks,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        w.PollInterval,
		DelayedTaskCheckInterval: w.PollInterval,
		RetryDelayFunc:           w.computeRetryDelay,
		Logger:                   asynqLogger{w.Logger},
		LogLevel:                 asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			w.Logger.ErrorContext(ctx, "task failed", "type", task.Type(), "id", string(task.Payload()), "error", err)
		}),
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(taskTypeSync, w.runSync)
	mux.HandleFunc(taskTypeUpload, w.importUpload)
	mux.HandleFunc(taskTypeMail, w.sendMail)
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()

	w.runDispatcher(ctx, client)
	return nil
}

func (w *Worker) computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxDoublingCount = 16
	return min(w.RetryDelay<<min(retryCount, maxDoublingCount), maxRetryDelay)
}
