package snapshot

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"sync"

	"github.com/cespare/xxhash/v2"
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

// compressor is reused, because a gzip.Writer allocates about 1 MB and a
// growing buffer several times its final size.
type compressor struct {
	writer *gzip.Writer
	output bytes.Buffer
}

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
			digest := xxhash.New()
			getDocument().writeTo(digest)
			return fmt.Sprintf(`W/"%016x"`, digest.Sum64())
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
		return &compressor{writer: writer}
	}}
}

func (f fragments) compress(compressors *sync.Pool) []byte {
	c := compressors.Get().(*compressor)
	defer compressors.Put(c)
	c.output.Reset()
	c.writer.Reset(&c.output)
	f.writeTo(c.writer)
	_ = c.writer.Close()
	return bytes.Clone(c.output.Bytes())
}

// writeTo is for writers that work in memory and cannot fail.
func (f fragments) writeTo(writer io.Writer) {
	for _, fragment := range f {
		_, _ = writer.Write(fragment)
	}
}
