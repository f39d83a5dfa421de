package pdftext

import "bytes"

type tokenKind uint8

const (
	tokenEnd tokenKind = iota
	tokenNumber
	tokenName
	tokenLiteralString
	tokenHexString
	// tokenDelimiter is one of [ ] << >> { }.
	tokenDelimiter
	tokenKeyword
)

// token refers to the lexer's data. Its text excludes a name's slash and a string's delimiters.
type token struct {
	kind   tokenKind
	number float64
	text   []byte
}

func (k tokenKind) isString() bool { return k == tokenLiteralString || k == tokenHexString }

func (t token) isKeyword(keyword string) bool {
	return t.kind == tokenKeyword && string(t.text) == keyword
}

const (
	classRegular uint8 = iota
	classWhitespace
	classDelimiter
)

var byteClasses = [256]uint8{
	0: classWhitespace, '\t': classWhitespace, '\n': classWhitespace, '\f': classWhitespace, '\r': classWhitespace, ' ': classWhitespace,
	'(': classDelimiter, ')': classDelimiter, '<': classDelimiter, '>': classDelimiter, '[': classDelimiter,
	']': classDelimiter, '{': classDelimiter, '}': classDelimiter, '/': classDelimiter, '%': classDelimiter,
}

// lexer splits PDF syntax into tokens without allocating.
type lexer struct {
	data   []byte
	offset int
}

func (l *lexer) readToken() (next token) {
	l.scanToken(&next)
	return next
}

// scanToken fills the zero token at next. The interpreter scans directly into
// its operand stack, because copying tokens dominated its profile.
func (l *lexer) scanToken(next *token) {
	for l.offset < len(l.data) {
		first := l.data[l.offset]
		if byteClasses[first] == classRegular {
			text := l.readRegularBytes()
			if number, isNumber := parseNumber(text); isNumber {
				next.kind, next.number = tokenNumber, number
			} else {
				next.kind, next.text = tokenKeyword, text
			}
			return
		}
		l.offset++
		switch {
		case byteClasses[first] == classWhitespace:
			continue
		case first == '(':
			next.kind, next.text = tokenLiteralString, l.readLiteralString()
		case first == '/':
			next.kind, next.text = tokenName, l.readRegularBytes()
		case first == '%':
			l.readUntil("\r\n")
			continue
		case (first == '<' || first == '>') && l.offset < len(l.data) && l.data[l.offset] == first:
			l.offset++
			next.kind, next.text = tokenDelimiter, l.data[l.offset-2:l.offset]
		case first == '<':
			next.kind, next.text = tokenHexString, l.readUntil(">")
		default:
			next.kind, next.text = tokenDelimiter, l.data[l.offset-1:l.offset]
		}
		return
	}
}

func (l *lexer) readRegularBytes() []byte {
	start, end := l.offset, l.offset
	for end < len(l.data) && byteClasses[l.data[end]] == classRegular {
		end++
	}
	l.offset = end
	return l.data[start:end]
}

// readUntil returns the bytes before the first of terminators, and consumes the terminator.
func (l *lexer) readUntil(terminators string) []byte {
	rest := l.data[l.offset:]
	length := bytes.IndexAny(rest, terminators)
	if length < 0 {
		l.offset = len(l.data)
		return rest
	}
	l.offset += length + 1
	return rest[:length]
}

func (l *lexer) readLiteralString() []byte {
	start, depth := l.offset, 1
	for end := start; end < len(l.data); end++ {
		switch l.data[end] {
		case '\\':
			end++
		case '(':
			depth++
		case ')':
			if depth--; depth == 0 {
				l.offset = end + 1
				return l.data[start:end]
			}
		}
	}
	l.offset = len(l.data)
	return l.data[start:]
}

// skipInlineImage consumes the binary data after an ID operator, through the EI operator.
func (l *lexer) skipInlineImage() {
	for ; l.offset+3 < len(l.data); l.offset++ {
		window := l.data[l.offset : l.offset+4]
		if byteClasses[window[0]] == classWhitespace && string(window[1:3]) == "EI" && byteClasses[window[3]] == classWhitespace {
			l.offset += 3
			return
		}
	}
	l.offset = len(l.data)
}

// parseNumber parses non-empty text as a PDF number, which has no exponent.
func parseNumber(text []byte) (number float64, isNumber bool) {
	sign, divisor, hasPoint := 1.0, 1.0, false
	for index, character := range text {
		switch {
		case '0' <= character && character <= '9':
			number = number*10 + float64(character-'0')
			if hasPoint {
				divisor *= 10
			}
		case character == '.' && !hasPoint:
			hasPoint = true
		case character == '-' && index == 0:
			sign = -1
		case character != '+' || index > 0:
			return 0, false
		}
	}
	return sign * number / divisor, true
}
