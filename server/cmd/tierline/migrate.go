package main

import (
	"context"
	"fmt"

	"tierline.app/server/internal/catalog"
)

type migrateCommand struct{}

func (migrateCommand) Run(ctx context.Context, env *environment) error {
	if err := env.db.Migrate(ctx, catalog.DefaultReference()); err != nil {
		return err
	}
	fmt.Fprintln(env.stdout, "The database is up to date.")
	return nil
}
