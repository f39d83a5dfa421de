package postgres

import (
	"context"
	"fmt"
)

// SourceFile is the last version of a file that sync downloaded.
type SourceFile struct {
	URL          string
	ETag         string
	LastModified string
	SHA256       []byte
	// RejectionReason is empty unless the importer rejected this version.
	RejectionReason string
}

// GetSourceFile returns the stored version of url. Only URL is set if there is none.
func (db *DB) GetSourceFile(ctx context.Context, url string) (SourceFile, error) {
	file, err := findStruct[SourceFile](ctx, db.pool,
		`SELECT url, etag, last_modified, sha256, rejection_reason FROM source_files WHERE url = $1`, url)
	if err != nil {
		return SourceFile{}, fmt.Errorf("get source file %q: %w", url, err)
	}
	if file == nil {
		return SourceFile{URL: url}, nil
	}
	return *file, nil
}

// SaveSourceFile creates or replaces the stored version of file.URL.
func (db *DB) SaveSourceFile(ctx context.Context, file SourceFile) error {
	_, err := db.pool.Exec(ctx, `
		INSERT INTO source_files (url, etag, last_modified, sha256, rejection_reason) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (url) DO UPDATE SET etag = $2, last_modified = $3, sha256 = $4, rejection_reason = $5`,
		file.URL, sanitizeText(file.ETag), sanitizeText(file.LastModified), file.SHA256, sanitizeText(file.RejectionReason))
	if err != nil {
		return fmt.Errorf("save source file %q: %w", file.URL, err)
	}
	return nil
}
