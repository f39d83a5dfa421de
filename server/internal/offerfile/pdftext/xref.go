package pdftext

import (
	"bytes"
	"fmt"

	"github.com/ledongthuc/pdf"
)

const (
	maxObjectCount      = 1_000_000
	maxXrefSectionCount = 64
	maxXrefStreamBytes  = 16 << 20
	maxXrefFieldBytes   = 8
)

// The types of an entry in a cross-reference stream.
const (
	entryFree = iota
	entryAtOffset
	entryInObjectStream
)

// xrefEntry locates an object by its file offset or by its object stream's number.
type xrefEntry struct {
	isDefined bool
	entryType int
	value     int
}

// xrefValidator checks a file's cross-reference sections before the library
// reads them. The library allocates whatever they declare and recurses without
// a bound, and Go can recover neither from out of memory nor from a stack overflow.
type xrefValidator struct {
	data []byte
	// entries are indexed by object number, and hold only those of cross-reference streams.
	entries []xrefEntry
}

// validateXref returns the file offsets of the object streams.
func validateXref(data []byte) (objectStreamOffsets []int, err error) {
	defer recoverAsDamaged(&err)
	const startKeyword = "startxref"
	source := lexer{data: data, offset: bytes.LastIndex(data, []byte(startKeyword)) + len(startKeyword)}
	validator := &xrefValidator{data: data}
	offset := int64(source.readToken().number)
	for range maxXrefSectionCount {
		if offset <= 0 || offset >= int64(len(data)) {
			return nil, newDamagedError("cross-reference offset %d is outside the file", offset)
		}
		trailer, err := validator.validateSection(int(offset))
		if err != nil {
			return nil, err
		}
		if trailer.Key("Prev").IsNull() {
			return validator.listObjectStreams()
		}
		offset = trailer.Key("Prev").Int64()
	}
	return nil, newDamagedError("the cross-reference sections form a cycle")
}

func (v *xrefValidator) validateSection(offset int) (trailer pdf.Value, err error) {
	source := lexer{data: v.data, offset: offset}
	if !source.readToken().isKeyword("xref") {
		stream, _, _ := bytes.Cut(skipObjectHeader(v.data[offset:]), []byte("endstream"))
		if trailer, err = parseDetachedObject(stream); err != nil {
			return trailer, err
		}
		return trailer, v.readStreamEntries(trailer)
	}
	for first := source.readToken(); !first.isKeyword("trailer"); first = source.readToken() {
		count := source.readToken()
		if first.kind != tokenNumber || count.kind != tokenNumber {
			return trailer, newDamagedError("the cross-reference table is malformed")
		}
		if err := validateObjectRange(first.number, count.number); err != nil {
			return trailer, err
		}
		const tokensPerEntry = 3
		for range tokensPerEntry * int(count.number) {
			source.readToken()
		}
	}
	dictionary, _, _ := bytes.Cut(v.data[source.offset:], []byte("startxref"))
	return parseDetachedObject(dictionary)
}

func validateObjectRange(first, count float64) error {
	if first < 0 || count < 0 || first+count > maxObjectCount {
		return fmt.Errorf("%w: it declares more than %d objects", ErrLimitExceeded, maxObjectCount)
	}
	return nil
}

func (v *xrefValidator) readStreamEntries(stream pdf.Value) error {
	size := stream.Key("Size").Float64()
	if err := validateObjectRange(0, size); err != nil {
		return err
	}
	widths := listIntegers(stream.Key("W"))
	if len(widths) != 3 || min(widths[0], widths[1]-1, widths[2]) < 0 || max(widths[0], widths[1], widths[2]) > maxXrefFieldBytes {
		return newDamagedError("the cross-reference stream has field widths %v", widths)
	}
	var rows bytes.Buffer
	if _, err := decodeStream(&rows, stream, maxXrefStreamBytes); err != nil {
		return err
	}
	ranges := []int{0, int(size)}
	if index := stream.Key("Index"); index.Kind() == pdf.Array {
		ranges = listIntegers(index)
	}
	for ; len(ranges) >= 2; ranges = ranges[2:] {
		first, count := ranges[0], ranges[1]
		if err := validateObjectRange(float64(first), float64(count)); err != nil {
			return err
		}
		if count*(widths[0]+widths[1]+widths[2]) > rows.Len() {
			return newDamagedError("the cross-reference stream is too short")
		}
		v.entries = append(v.entries, make([]xrefEntry, max(first+count-len(v.entries), 0))...)
		for number := first; number < first+count; number++ {
			entry := readEntry(&rows, widths)
			// Sections are read from the newest to the oldest.
			if !v.entries[number].isDefined {
				v.entries[number] = entry
			}
		}
	}
	return nil
}

func readEntry(rows *bytes.Buffer, widths []int) xrefEntry {
	entryType := decodeBigEndian(rows.Next(widths[0]))
	if widths[0] == 0 {
		entryType = entryAtOffset
	}
	value := decodeBigEndian(rows.Next(widths[1]))
	rows.Next(widths[2])
	return xrefEntry{isDefined: entryFree <= entryType && entryType <= entryInObjectStream, entryType: entryType, value: value}
}

func (v *xrefValidator) listObjectStreams() ([]int, error) {
	var offsets []int
	isListed := map[int]bool{}
	for _, entry := range v.entries {
		if !entry.isDefined || entry.entryType != entryInObjectStream || isListed[entry.value] {
			continue
		}
		if entry.value < 0 || entry.value >= len(v.entries) || v.entries[entry.value].entryType != entryAtOffset {
			return nil, newDamagedError("object stream %d is missing or inside an object stream", entry.value)
		}
		isListed[entry.value] = true
		offsets = append(offsets, v.entries[entry.value].value)
	}
	return offsets, nil
}

func listIntegers(array pdf.Value) []int {
	integers := make([]int, array.Len())
	for index := range integers {
		integers[index] = int(array.Index(index).Int64())
	}
	return integers
}

func decodeBigEndian(encoded []byte) int {
	number := 0
	for _, encodedByte := range encoded {
		number = number<<8 | int(encodedByte)
	}
	return number
}
