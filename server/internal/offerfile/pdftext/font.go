package pdftext

import (
	"bytes"
	"unicode/utf8"

	"github.com/ledongthuc/pdf"
	"golang.org/x/text/encoding/charmap"
)

const (
	// glyphUnitsPerEm is the unit of glyph widths and of TJ adjustments.
	glyphUnitsPerEm = 1000
	glyphBytes      = 8
	// maxAssignmentsPerGlyph bounds the work that overlapping code ranges cause.
	maxAssignmentsPerGlyph = 4
)

type glyph struct {
	character rune
	// width is in ems.
	width float32
}

// font maps character codes to text and widths. It is immutable once loaded.
type font struct {
	// codeLength is 1 for a simple font and 2 for a composite font.
	codeLength int
	glyphs     []glyph
	// ligatures holds the text after the first character, for the codes that have any.
	ligatures       map[int]string
	assignmentCount int
}

// getFont returns the font called name in resources. Resolving a font is slow,
// so it is cached by the dictionary that refers to it as well as by its own.
func (f *fileState) getFont(resources pdf.Value, name string) (*font, error) {
	fonts := resources.Key("Font")
	referenceKey := name + fonts.String()
	f.fontMutex.Lock()
	defer f.fontMutex.Unlock()
	if cached := f.fonts[referenceKey]; cached != nil {
		return cached, nil
	}
	dictionary := fonts.Key(name)
	if dictionary.Kind() != pdf.Dict {
		return nil, newDamagedError("font %s is missing", name)
	}
	dictionaryKey := dictionary.String()
	if f.fonts[dictionaryKey] == nil {
		loaded, err := loadFont(dictionary, f)
		if err != nil {
			return nil, err
		}
		f.fonts[dictionaryKey] = loaded
		f.retainedBytes.Add(int64(len(dictionaryKey) + glyphBytes*(len(loaded.glyphs)+4*len(loaded.ligatures))))
	}
	f.fonts[referenceKey] = f.fonts[dictionaryKey]
	f.retainedBytes.Add(int64(len(referenceKey)))
	return f.fonts[referenceKey], f.checkLimits()
}

func loadFont(dictionary pdf.Value, file *fileState) (*font, error) {
	var loaded *font
	if dictionary.Key("Subtype").Name() == "Type0" {
		loaded = loadCompositeFont(dictionary.Key("DescendantFonts").Index(0))
	} else {
		loaded = loadSimpleFont(dictionary)
	}
	if toUnicode := dictionary.Key("ToUnicode"); toUnicode.Kind() == pdf.Stream {
		var cmap bytes.Buffer
		byteCount, err := decodeStream(&cmap, toUnicode, maxPageContentBytes)
		if err != nil {
			return nil, err
		}
		file.contentBytes.Add(byteCount)
		loaded.applyCMap(cmap.Bytes())
	}
	return loaded, nil
}

func loadSimpleFont(dictionary pdf.Value) *font {
	loaded := &font{codeLength: 1, glyphs: make([]glyph, 1<<8)}
	widths, firstCode := dictionary.Key("Widths"), int(dictionary.Key("FirstChar").Int64())
	baseFont := dictionary.Key("BaseFont").Name()
	for code, character := range decodeAllCodes(dictionary) {
		width := widths.Index(code - firstCode).Float64()
		if widths.IsNull() {
			width = getStandardWidth(baseFont, code)
		}
		loaded.glyphs[code] = glyph{character, float32(width / glyphUnitsPerEm)}
	}
	return loaded
}

// decodeAllCodes returns the character of each of a simple font's 256 codes.
func decodeAllCodes(dictionary pdf.Value) []rune {
	codes := make([]byte, 1<<8)
	for code := range codes {
		codes[code] = byte(code)
	}
	encoding := dictionary.Key("Encoding")
	if encoding.Kind() == pdf.Dict || encoding.Name() == "MacRomanEncoding" {
		return []rune((&pdf.Font{V: dictionary}).Encoder().Decode(string(codes)))
	}
	characters := make([]rune, len(codes))
	for _, code := range codes {
		characters[code] = charmap.Windows1252.DecodeByte(code)
	}
	return characters
}

// loadCompositeFont assumes the Identity-H encoding, in which a code is its own CID.
func loadCompositeFont(descendant pdf.Value) *font {
	loaded := &font{codeLength: 2, glyphs: make([]glyph, 1<<16)}
	defaultWidth := float32(1)
	if declared := descendant.Key("DW"); !declared.IsNull() {
		defaultWidth = float32(declared.Float64() / glyphUnitsPerEm)
	}
	for code := range loaded.glyphs {
		loaded.glyphs[code] = glyph{utf8.RuneError, defaultWidth}
	}
	setWidth := func(code int, width pdf.Value) {
		loaded.glyphs[code].width = float32(width.Float64() / glyphUnitsPerEm)
	}
	// An entry of W is "first [width ...]" or "first last width".
	entries := descendant.Key("W")
	for index := 0; index+1 < entries.Len(); index += 2 {
		first, second := int(entries.Index(index).Int64()), entries.Index(index+1)
		if second.Kind() == pdf.Array {
			loaded.assignRange(first, first+second.Len()-1, func(code int) { setWidth(code, second.Index(code-first)) })
			continue
		}
		index++
		width := entries.Index(index + 1)
		loaded.assignRange(first, int(second.Int64()), func(code int) { setWidth(code, width) })
	}
	return loaded
}

// assignRange calls assign for each of the font's codes from first to last.
func (f *font) assignRange(first, last int, assign func(code int)) {
	for code := max(first, 0); code <= min(last, len(f.glyphs)-1); code++ {
		if f.assignmentCount++; f.assignmentCount > maxAssignmentsPerGlyph*len(f.glyphs) {
			return
		}
		assign(code)
	}
}
