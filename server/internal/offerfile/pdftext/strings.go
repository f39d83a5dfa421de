package pdftext

import "strings"

// appendStringBytes appends the bytes that a string token denotes.
func appendStringBytes(output []byte, source token) []byte {
	if source.kind == tokenHexString {
		return appendHexBytes(output, source.text)
	}
	text := source.text
	for index := 0; index < len(text); index++ {
		if text[index] != '\\' {
			output = append(output, text[index])
		} else if index+1 < len(text) {
			var escapeLength int
			output, escapeLength = appendEscape(output, text[index+1:])
			index += escapeLength
		}
	}
	return output
}

// appendEscape decodes the escape sequence that starts text, after its backslash.
func appendEscape(output, text []byte) (_ []byte, escapeLength int) {
	var octal byte
	for escapeLength < min(3, len(text)) && '0' <= text[escapeLength] && text[escapeLength] <= '7' {
		octal = octal<<3 | (text[escapeLength] - '0')
		escapeLength++
	}
	switch controlIndex := strings.IndexByte("nrtbf", text[0]); {
	case escapeLength > 0:
		return append(output, octal), escapeLength
	case controlIndex >= 0:
		return append(output, "\n\r\t\b\f"[controlIndex]), 1
	case text[0] == '\r' && len(text) > 1 && text[1] == '\n':
		return output, 2
	case text[0] == '\r' || text[0] == '\n':
		return output, 1
	default:
		return append(output, text[0]), 1
	}
}

// appendHexBytes differs from encoding/hex in that it skips whitespace and pads an odd digit count.
func appendHexBytes(output, text []byte) []byte {
	isHighNibble := true
	for _, character := range text {
		var nibble byte
		switch lowerCase := character | 0x20; {
		case '0' <= character && character <= '9':
			nibble = character - '0'
		case 'a' <= lowerCase && lowerCase <= 'f':
			nibble = lowerCase - 'a' + 10
		default:
			continue
		}
		if isHighNibble {
			output = append(output, nibble<<4)
		} else {
			output[len(output)-1] |= nibble
		}
		isHighNibble = !isHighNibble
	}
	return output
}
