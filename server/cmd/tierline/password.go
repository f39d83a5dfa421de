package main

import (
	"bufio"
	"errors"
	"io"
	"os"

	"golang.org/x/term"
)

// readPassword prompts twice on a terminal, and otherwise returns the first line of stdin.
func readPassword(stdin io.Reader, stdout io.Writer) (string, error) {
	if file, isFile := stdin.(*os.File); isFile && term.IsTerminal(int(file.Fd())) {
		return promptForPassword(file, stdout)
	}
	lines := bufio.NewScanner(stdin)
	lines.Scan()
	return lines.Text(), lines.Err()
}

// promptForPassword uses raw mode, in which Ctrl-C ends the prompt with an
// error. A signal would end the process and leave the terminal without echo.
func promptForPassword(input *os.File, output io.Writer) (password string, err error) {
	previousState, err := term.MakeRaw(int(input.Fd()))
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, term.Restore(int(input.Fd()), previousState)) }()

	terminal := term.NewTerminal(struct {
		io.Reader
		io.Writer
	}{input, output}, "")
	if password, err = terminal.ReadPassword("Password: "); err != nil {
		return "", err
	}
	repetition, err := terminal.ReadPassword("Repeat the password: ")
	if err == nil && repetition != password {
		return "", errors.New("the two entries differ")
	}
	return password, err
}
