package snapshot

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"io"
	"sync"

	"github.com/klauspost/compress/gzip"
)

// Resource is a JSON response body. Each of its forms is computed once, on first use.
type Resource struct {
	GetJSON func() []byte
	GetGzip func() []byte
	// GetETag returns a weak ETag, which both encodings share. It depends on the
	// content alone, so it is equal on every replica and survives unrelated imports.
	GetETag func() string
}

// fragments are the consecutive parts of one JSON document. Hashing and
// compressing them in turn avoids allocating the whole document.
type fragments [][]byte

// A gzip.Writer allocates about 1 MB, so writers are reused.
var (
	fastCompressors = newCompressorPool(gzip.BestSpeed)
	bestCompressors = newCompressorPool(gzip.BestCompression)
)

// newCachedResource serves many requests, so it favors size over speed.
func newCachedResource(build func() any) *Resource {
	return newResource(sync.OnceValue(func() fragments { return fragments{encodeJSON(build())} }), bestCompressors)
}

// newTransientResource serves one request, so it favors speed over size.
func newTransientResource(document fragments) *Resource {
	return newResource(func() fragments { return document }, fastCompressors)
}

func newResource(getDocument func() fragments, compressors *sync.Pool) *Resource {
	return &Resource{
		GetJSON: sync.OnceValue(func() []byte { return bytes.Join(getDocument(), nil) }),
		GetGzip: sync.OnceValue(func() []byte { return getDocument().compress(compressors) }),
		GetETag: sync.OnceValue(func() string {
			digest := sha256.New()
			getDocument().writeTo(digest)
			return fmt.Sprintf(`W/"%.12x"`, digest.Sum(nil))
		}),
	}
}

func encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(fmt.Errorf("encode %T: %w", value, err))
	}
	return encoded
}

func newCompressorPool(level int) *sync.Pool {
	return &sync.Pool{New: func() any {
		// The only possible error is an invalid level.
		writer, _ := gzip.NewWriterLevel(nil, level)
		return writer
	}}
}

func (f fragments) compress(compressors *sync.Pool) []byte {
	writer := compressors.Get().(*gzip.Writer)
	defer compressors.Put(writer)
	var compressed bytes.Buffer
	writer.Reset(&compressed)
	f.writeTo(writer)
	_ = writer.Close()
	return compressed.Bytes()
}

// writeTo is for writers that work in memory and cannot fail.
func (f fragments) writeTo(writer io.Writer) {
	for _, fragment := range f {
		_, _ = writer.Write(fragment)
	}
}
