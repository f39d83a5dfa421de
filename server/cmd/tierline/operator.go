package main

import (
	"context"
	"fmt"

	"tierline.app/server/internal/operator"
)

type operatorCommand struct {
	Add    operatorAddCommand    `cmd:"" help:"Create a console login. The password is read from the terminal or from standard input."`
	Remove operatorRemoveCommand `cmd:"" help:"Delete a console login and end its sessions."`
	List   operatorListCommand   `cmd:"" help:"Print each operator's email."`
}

type operatorAddCommand struct {
	Email string `arg:"" help:"The login, and the address for mail from the worker."`
}

func (c operatorAddCommand) Run(ctx context.Context, env *environment) error {
	password, err := readPassword(env.stdin, env.stdout)
	if err != nil {
		return fmt.Errorf("read password: %w", err)
	}
	if err := operator.Add(ctx, env.db, c.Email, password); err != nil {
		return err
	}
	fmt.Fprintf(env.stdout, "Added %s.\n", c.Email)
	return nil
}

type operatorRemoveCommand struct {
	Email string `arg:"" help:"The login to delete."`
}

func (c operatorRemoveCommand) Run(ctx context.Context, env *environment) error {
	if err := operator.Remove(ctx, env.db, c.Email); err != nil {
		return err
	}
	fmt.Fprintf(env.stdout, "Removed %s.\n", c.Email)
	return nil
}

type operatorListCommand struct{}

func (operatorListCommand) Run(ctx context.Context, env *environment) error {
	emails, err := env.db.ListOperatorEmails(ctx)
	for _, email := range emails {
		fmt.Fprintln(env.stdout, email)
	}
	return err
}
