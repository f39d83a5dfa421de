package filestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// Directory is a Store on the local file system.
type Directory struct {
	root string
}

// NewDirectory returns a Store that keeps its files under root. The first Put
// creates root, so a process that only reads needs no write permission.
func NewDirectory(root string) *Directory { return &Directory{root: root} }

// Put implements Store.
func (d *Directory) Put(_ context.Context, key string, content []byte) error {
	path, err := d.resolvePath(key)
	if err != nil {
		return err
	}
	if err := writeAtomically(path, content); err != nil {
		return fmt.Errorf("put file %q: %w", key, err)
	}
	return nil
}

// Get implements Store.
func (d *Directory) Get(_ context.Context, key string) ([]byte, error) {
	path, err := d.resolvePath(key)
	if err != nil {
		return nil, err
	}
	content, err := os.ReadFile(path) //nolint:gosec // resolvePath confines path to the root.
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get file %q: %w", key, err)
	}
	return content, nil
}

func (d *Directory) resolvePath(key string) (string, error) {
	if err := validateKey(key); err != nil {
		return "", err
	}
	return filepath.Join(d.root, filepath.FromSlash(key)), nil
}

func writeAtomically(path string, content []byte) error {
	parent := filepath.Dir(path)
	if err := os.MkdirAll(parent, 0o750); err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(parent, ".partial-*")
	if err != nil {
		return err
	}
	_, err = temporaryFile.Write(content)
	// Sync precedes the rename so that a power failure cannot publish an empty file.
	if err = errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err == nil {
		err = os.Rename(temporaryFile.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(temporaryFile.Name()))
	}
	return nil
}
