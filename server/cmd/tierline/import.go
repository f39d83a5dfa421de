package main

import (
	"context"
	"fmt"

	"tierline.app/server/internal/importer"
)

type importCommand struct {
	DryRun bool     `help:"Report what would change, and store nothing."`
	Paths  []string `arg:"" name:"path" help:"A PDF, CSV or XLSX file, or a directory of them."`
}

func (c importCommand) Run(ctx context.Context, env *environment) error {
	files, err := importer.FindFiles(c.Paths)
	if err != nil {
		return err
	}
	fileStore, err := env.openFileStore(ctx)
	if err != nil {
		return err
	}
	linePrefix := ""
	if c.DryRun {
		linePrefix = "[dry run] "
	}
	rejectedCount := 0
	options := importer.Options{Source: importer.SourceCommand, DryRun: c.DryRun}
	err = importer.New(env.db, fileStore).ImportAll(ctx, files, options, func(report importer.Report) {
		fmt.Fprintf(env.stdout, "%s%s\n", linePrefix, report)
		if report.Status == importer.StatusRejected {
			rejectedCount++
		}
	})
	if err == nil && rejectedCount > 0 {
		return fmt.Errorf("%d of %d files rejected", rejectedCount, len(files))
	}
	return err
}
