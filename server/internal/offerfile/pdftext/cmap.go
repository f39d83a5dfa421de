package pdftext

import (
	"encoding/binary"
	"unicode/utf16"
)

const maxLigatureLength = 4

// applyCMap sets the font's characters from a ToUnicode CMap. The library's
// own CMap reader ignores it for simple fonts and searches it for every glyph.
func (f *font) applyCMap(cmap []byte) {
	source := lexer{data: cmap}
	for current := source.readToken(); current.kind != tokenEnd; current = source.readToken() {
		if isRange := current.isKeyword("beginbfrange"); isRange || current.isKeyword("beginbfchar") {
			f.applyMappings(&source, isRange)
		}
	}
}

// applyMappings reads entries of the form "code text", "first last text" or "first last [text ...]".
func (f *font) applyMappings(source *lexer, isRange bool) {
	for current := source.readToken(); current.kind.isString(); current = source.readToken() {
		first := decodeCode(current)
		last := first
		if isRange {
			last = decodeCode(source.readToken())
		}
		if target := source.readToken(); target.kind.isString() {
			f.mapRange(first, last, target)
			continue
		}
		for target := source.readToken(); target.kind.isString(); target = source.readToken() {
			f.mapRange(first, first, target)
			first++
		}
	}
}

// mapRange maps first to the UTF-16BE text of target, and each later code to the next character.
func (f *font) mapRange(first, last int, target token) {
	var units []uint16
	for encoded := appendStringBytes(nil, target); len(encoded) >= 2 && len(units) < maxLigatureLength; encoded = encoded[2:] {
		units = append(units, binary.BigEndian.Uint16(encoded))
	}
	characters := utf16.Decode(units)
	if len(characters) == 0 {
		return
	}
	f.assignRange(first, last, func(code int) {
		f.glyphs[code].character = characters[0]
		if len(characters) > 1 {
			if f.ligatures == nil {
				f.ligatures = map[int]string{}
			}
			f.ligatures[code] = string(characters[1:])
		}
		characters[len(characters)-1]++
	})
}

func decodeCode(source token) int { return decodeBigEndian(appendStringBytes(nil, source)) }
