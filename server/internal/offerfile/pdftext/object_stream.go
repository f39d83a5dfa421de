package pdftext

import (
	"bytes"
	"compress/zlib"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/ledongthuc/pdf"
)

const maxObjectStreamBytes = 4 << 20

// validateObjectStream checks the object stream that starts data for what the
// library cannot survive: unbounded decoded size, and an unterminated
// hexadecimal string, on which it loops forever.
func validateObjectStream(data []byte) (decodedBytes int, err error) {
	dictionaryText, encoded, _ := bytes.Cut(skipObjectHeader(data), []byte("stream"))
	dictionary, err := parseDetachedObject(dictionaryText)
	if err != nil {
		return 0, err
	}
	encoded = bytes.TrimPrefix(bytes.TrimPrefix(encoded, []byte("\r")), []byte("\n"))
	keys, filters := dictionary.Keys(), listElements(dictionary.Key("Filter"))
	var decoded io.Reader
	switch {
	case slices.Contains(keys, "DecodeParms"), slices.Contains(keys, "Extends"):
	case len(filters) == 1 && filters[0].Name() == "FlateDecode":
		if decoded, err = zlib.NewReader(bytes.NewReader(encoded)); err != nil {
			return 0, fmt.Errorf("decode object stream: %w", err)
		}
	case !slices.Contains(keys, "Filter") && dictionary.Key("Length").Kind() == pdf.Integer:
		decoded = io.LimitReader(bytes.NewReader(encoded), dictionary.Key("Length").Int64())
	}
	if decoded == nil {
		return 0, errors.New("an object stream has an unsupported encoding")
	}
	objects, err := io.ReadAll(io.LimitReader(decoded, maxObjectStreamBytes+1))
	switch {
	case err != nil:
		return 0, fmt.Errorf("decode object stream: %w", err)
	case len(objects) > maxObjectStreamBytes:
		return 0, fmt.Errorf("an object stream is larger than %d MB", maxObjectStreamBytes>>20)
	case bytes.LastIndexByte(objects, '<') > bytes.LastIndexByte(objects, '>'):
		return 0, errors.New("an object stream ends inside a string")
	}
	return len(objects), nil
}

// skipObjectHeader returns data after its leading "number generation obj".
func skipObjectHeader(data []byte) []byte {
	source := lexer{data: data}
	for range 3 {
		source.readToken()
	}
	return data[source.offset:]
}

// parseDetachedObject parses the text of one dictionary or stream. The library
// parses only whole files, so the object becomes the root of a minimal one.
func parseDetachedObject(object []byte) (pdf.Value, error) {
	// The unusual generation keeps the object's own references from resolving to the root.
	const rootID = "1 65534"
	file := fmt.Appendf(nil, "%s%s obj\n%s\nendobj\n", supportedHeader, rootID, object)
	file = fmt.Appendf(file, "xref\n1 1\n%010d 65534 n \ntrailer\n<< /Size 2 /Root %s R >>\nstartxref\n%d\n%s", len(supportedHeader), rootID, len(file), endMarker)
	reader, err := pdf.NewReader(&guardedFile{ctx: context.Background(), data: file}, int64(len(file)))
	if err != nil {
		return pdf.Value{}, newDamagedError("%v", err)
	}
	return reader.Trailer().Key("Root"), nil
}
