package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

// runDispatcher turns due work into tasks until ctx ends. Every worker does so,
// and the task ids make Redis keep one copy of each.
func (w *Worker) runDispatcher(ctx context.Context, client *asynq.Client) {
	for {
		delay := w.PollInterval
		if err := w.enqueueDueTasks(ctx, client); err != nil && ctx.Err() == nil {
			w.Logger.ErrorContext(ctx, "cannot enqueue tasks", "error", err)
			delay = w.RetryDelay
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(delay):
		}
	}
}

func (w *Worker) enqueueDueTasks(ctx context.Context, client *asynq.Client) error {
	enqueueTasks := func(taskType string, ids []string, options ...asynq.Option) error {
		for _, id := range ids {
			task := asynq.NewTask(taskType, []byte(id), options...)
			_, err := client.EnqueueContext(ctx, task, asynq.Queue(w.QueueName), asynq.TaskID(taskType+":"+id))
			if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
				return fmt.Errorf("enqueue %s task %s: %w", taskType, id, err)
			}
		}
		return nil
	}

	// Retention keeps a finished sync's id reserved beyond the end of its interval.
	intervalStart := w.Now().UTC().Truncate(w.SyncInterval).Format(time.RFC3339)
	err := enqueueTasks(taskTypeSync, []string{intervalStart}, asynq.Retention(2*w.SyncInterval), asynq.MaxRetry(maxSyncRetryCount))
	if err != nil {
		return err
	}

	uploadIDs, err := w.DB.ListUnfinishedUploadIDs(ctx)
	if err != nil {
		return err
	}
	if err := enqueueTasks(taskTypeUpload, uploadIDs); err != nil || w.Mailer == nil {
		return err
	}

	mailIDs, err := w.DB.ListUnsentMailIDs(ctx)
	if err != nil {
		return err
	}
	return enqueueTasks(taskTypeMail, mailIDs)
}
