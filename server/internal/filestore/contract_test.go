package filestore_test

import (
	"bytes"
	"errors"
	"path/filepath"
	"sync"
	"testing"

	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/filestore/filestoretest"
)

const key = "offers/2607C05.pdf"

func TestDirectory(t *testing.T) {
	runContract(t, func(t *testing.T) filestore.Store {
		return filestore.NewDirectory(filepath.Join(t.TempDir(), "absent"))
	})
}

func TestS3(t *testing.T) {
	runContract(t, func(t *testing.T) filestore.Store {
		store, err := filestore.NewS3(t.Context(), filestoretest.StartS3(t))
		if err != nil {
			t.Fatal(err)
		}
		return store
	})
}

func runContract(t *testing.T, newStore func(*testing.T) filestore.Store) {
	t.Run("returns the stored bytes", func(t *testing.T) {
		store := newStore(t)
		expected := []byte("%PDF\x00\xff\r\n")
		putFile(t, store, expected)

		if actual := getFile(t, store); !bytes.Equal(actual, expected) {
			t.Errorf("content = %q, expected %q", actual, expected)
		}
	})

	t.Run("replaces an existing file", func(t *testing.T) {
		store := newStore(t)
		putFile(t, store, []byte("the first and longer version"))
		putFile(t, store, []byte("second"))

		if actual := getFile(t, store); string(actual) != "second" {
			t.Errorf("content = %q, expected %q", actual, "second")
		}
	})

	t.Run("reports a missing file as not found", func(t *testing.T) {
		if _, err := newStore(t).Get(t.Context(), key); !errors.Is(err, filestore.ErrNotFound) {
			t.Errorf("error = %v, expected ErrNotFound", err)
		}
	})

	t.Run("rejects a key that is not a clean relative path", func(t *testing.T) {
		store := newStore(t)
		for _, invalidKey := range []string{"", ".", "../outside.pdf", "/absolute.pdf", "offers//a.pdf"} {
			if err := store.Put(t.Context(), invalidKey, nil); err == nil {
				t.Errorf("Put(%q) succeeded, expected an error", invalidKey)
			}
		}
	})

	t.Run("never returns partial content during a write", func(t *testing.T) {
		store := newStore(t)
		versions := [][]byte{bytes.Repeat([]byte("a"), 1<<18), bytes.Repeat([]byte("b"), 1<<17)}
		putFile(t, store, versions[0])
		var writer sync.WaitGroup
		defer writer.Wait()
		writer.Go(func() {
			for index := range 10 {
				putFile(t, store, versions[index%2])
			}
		})

		for range 50 {
			if actual := getFile(t, store); !bytes.Equal(actual, versions[0]) && !bytes.Equal(actual, versions[1]) {
				t.Fatalf("read %d bytes that match neither version", len(actual))
			}
		}
	})
}

func putFile(t *testing.T, store filestore.Store, content []byte) {
	t.Helper()
	if err := store.Put(t.Context(), key, content); err != nil {
		t.Error(err)
	}
}

func getFile(t *testing.T, store filestore.Store) []byte {
	t.Helper()
	content, err := store.Get(t.Context(), key)
	if err != nil {
		t.Fatal(err)
	}
	return content
}
