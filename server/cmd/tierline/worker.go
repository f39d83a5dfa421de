package main

import (
	"context"
	"errors"

	"tierline.app/server/internal/jobs"
)

type workerCommand struct{}

func (workerCommand) Run(ctx context.Context, env *environment) error {
	if env.config.RedisURL == "" {
		return errors.New("worker needs REDIS_URL")
	}
	files, err := env.openFileStore(ctx)
	if err != nil {
		return err
	}
	worker, err := jobs.NewWorker(env.config, env.db, files, env.logger)
	if err != nil {
		return err
	}
	env.logger.Info("starting worker", "sync", worker.Syncer != nil, "mail", worker.Mailer != nil)
	return worker.Run(ctx)
}
