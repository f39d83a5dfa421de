package snapshot

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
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

// A gzip.Writer allocates about 1 MB, so writers are reused.
var (
	fastCompressors = newCompressorPool(gzip.BestSpeed)
	bestCompressors = newCompressorPool(gzip.BestCompression)
)

// NewResource returns a Resource that serves one request, so it favors speed over size.
func NewResource(value any) *Resource {
	return newResource(func() any { return value }, fastCompressors)
}

func newCachedResource(build func() any) *Resource {
	return newResource(build, bestCompressors)
}

func newResource(build func() any, compressors *sync.Pool) *Resource {
	getJSON := sync.OnceValue(func() []byte { return encodeJSON(build()) })
	return &Resource{
		GetJSON: getJSON,
		GetGzip: sync.OnceValue(func() []byte { return compress(getJSON(), compressors) }),
		GetETag: sync.OnceValue(func() string {
			digest := sha256.Sum256(getJSON())
			return fmt.Sprintf(`W/"%x"`, digest[:12])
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

func compress(content []byte, compressors *sync.Pool) []byte {
	writer := compressors.Get().(*gzip.Writer)
	defer compressors.Put(writer)
	var compressed bytes.Buffer
	writer.Reset(&compressed)
	// Writing to a bytes.Buffer cannot fail.
	_, _ = writer.Write(content)
	_ = writer.Close()
	return compressed.Bytes()
}
