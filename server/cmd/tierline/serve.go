package main

import (
	"context"
	"fmt"
	"net"

	"tierline.app/server/internal/httpapi"
	"tierline.app/server/internal/httpserver"
	"tierline.app/server/internal/snapshot"
)

type serveCommand struct{}

func (serveCommand) Run(ctx context.Context, env *environment) error {
	files, err := env.openFileStore(ctx)
	if err != nil {
		return err
	}
	console, err := env.newConsole()
	if err != nil {
		return err
	}
	watcher, err := snapshot.StartWatcher(ctx, env.db, env.config.PublicURL, env.logger)
	if err != nil {
		return err
	}
	defer watcher.Stop()
	handler, err := httpapi.NewHandler(httpapi.Options{
		Config: env.config, DB: env.db, Files: files, Catalog: watcher, Logger: env.logger, Console: console,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", env.config.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS %q: %w", env.config.ListenAddress, err)
	}
	return httpserver.Serve(ctx, listener, handler, env.logger)
}
