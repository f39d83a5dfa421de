// Command tierline imports offer files and serves the catalog.
package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/alecthomas/kong"

	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/postgres"
)

type commandLine struct {
	Migrate  migrateCommand  `cmd:"" help:"Apply the database migrations and seed the default reference data."`
	Import   importCommand   `cmd:"" help:"Import charts and offer lists from files or directories."`
	Serve    serveCommand    `cmd:"" help:"Serve the API, and the console if JWT_SECRET is set."`
	Sync     syncCommand     `cmd:"" help:"Download and import this month's and next month's files from OFFER_SOURCE_URL."`
	Worker   workerCommand   `cmd:"" help:"Run scheduled syncs, import uploads and mail the operators."`
	Operator operatorCommand `cmd:"" help:"Manage the console's logins."`
}

// environment holds what every command needs.
type environment struct {
	config config.Config
	db     *postgres.DB
	stdin  io.Reader
	stdout io.Writer
	logger *slog.Logger
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx, os.Args[1:], os.Environ(), os.Stdin, os.Stdout, os.Stderr); err != nil {
		fmt.Fprintln(os.Stderr, "tierline:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments, environ []string, stdin io.Reader, stdout, stderr io.Writer) error {
	parser := kong.Must(&commandLine{},
		kong.Name("tierline"),
		kong.Description("Tierline's server. Settings come from environment variables; only DATABASE_URL is required."),
		kong.Writers(stdout, stderr),
		kong.BindTo(ctx, (*context.Context)(nil)),
	)
	command, err := parser.Parse(arguments)
	if err != nil {
		return fmt.Errorf("%w; see tierline --help", err)
	}
	settings, err := config.Load(environ)
	if err != nil {
		return err
	}
	db, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	return command.Run(&environment{config: settings, db: db, stdin: stdin, stdout: stdout, logger: slog.New(slog.NewTextHandler(stderr, nil))})
}

func (e *environment) openFileStore(ctx context.Context) (filestore.Store, error) {
	if e.config.S3Bucket != "" {
		return filestore.NewS3(ctx, e.config.S3Bucket)
	}
	return filestore.NewDirectory(e.config.StorageDirectory), nil
}
