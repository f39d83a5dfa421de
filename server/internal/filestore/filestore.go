// Package filestore keeps offer files in a directory or an S3-compatible bucket.
package filestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
)

// ErrNotFound reports that no file is stored under a key.
var ErrNotFound = errors.New("file not found")

// Store maps keys to file contents. A key is a relative, slash-separated path
// such as "offers/2607C05.pdf". Implementations are safe for concurrent use.
type Store interface {
	// Put creates or replaces a file atomically: readers never see partial content.
	Put(ctx context.Context, key string, content []byte) error
	// Get returns a file's content, or an error that wraps ErrNotFound.
	Get(ctx context.Context, key string) ([]byte, error)
}

func validateKey(key string) error {
	if key == "." || !fs.ValidPath(key) {
		return fmt.Errorf("key %q is not a relative path without . or .. elements", key)
	}
	return nil
}
