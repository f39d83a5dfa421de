package pdftext

import "math"

// executeTextOperator ignores every operator that does not affect text.
func (in *interpreter) executeTextOperator(operator []byte) {
	switch string(operator) {
	case "BT":
		in.startLine(identityMatrix)
	case "Tm":
		in.startLine(in.getMatrix())
	case "Td":
		in.startLine(in.lineMatrix.translate(in.getNumber(0), in.getNumber(1)))
	case "TD":
		in.state.leading = -in.getNumber(1)
		in.startLine(in.lineMatrix.translate(in.getNumber(0), in.getNumber(1)))
	case "T*":
		in.startNextLine()
	case "TL":
		in.state.leading = in.getNumber(0)
	case "Tc":
		in.state.characterSpacing = in.getNumber(0)
	case "Tw":
		in.state.wordSpacing = in.getNumber(0)
	case "Tz":
		in.state.horizontalScale = in.getNumber(0) / 100
	case "Tr":
		in.state.renderMode = in.getNumber(0)
	case "Tj", "TJ":
		in.showText(in.operands)
	case "'":
		in.startNextLine()
		in.showText(in.operands)
	case `"`:
		in.state.wordSpacing, in.state.characterSpacing = in.getNumber(0), in.getNumber(1)
		in.startNextLine()
		in.showText(in.operands[min(2, len(in.operands)):])
	}
}

func (in *interpreter) startLine(lineMatrix matrix) {
	in.textMatrix, in.lineMatrix = lineMatrix, lineMatrix
}

func (in *interpreter) startNextLine() {
	in.startLine(in.lineMatrix.translate(0, -in.state.leading))
}

// showText draws operands, which are strings and position adjustments.
// Invisible text is skipped: it is the unreliable OCR layer of a scan.
func (in *interpreter) showText(operands []token) {
	state := &in.state
	toPage := in.textMatrix.multiply(state.transform)
	unitLength := math.Hypot(toPage[0], toPage[1])
	fontSize := state.fontSize * math.Hypot(toPage[2], toPage[3])
	if state.font == nil || state.renderMode == invisibleTextMode || !(unitLength > 0 && fontSize > 0) {
		return
	}
	// Projecting onto the text's own axes makes a rotated page read like an upright one.
	cosine, sine := toPage[0]/unitLength, toPage[1]/unitLength
	originX := toPage[4]*cosine + toPage[5]*sine
	in.runs.setBaseline(toPage[4]*sine-toPage[5]*cosine, fontSize, direction{int8(math.Round(cosine * 8)), int8(math.Round(sine * 8))})

	scale := unitLength * state.horizontalScale
	advance := 0.0
	for index := range operands {
		operand := &operands[index]
		if !operand.kind.isString() {
			advance -= operand.number / glyphUnitsPerEm * state.fontSize
			continue
		}
		in.codes = appendStringBytes(in.codes[:0], *operand)
		for codes := in.codes; len(codes) >= state.font.codeLength; codes = codes[state.font.codeLength:] {
			code := int(codes[0])
			if state.font.codeLength == 2 {
				code = code<<8 | int(codes[1])
			}
			current := state.font.glyphs[code]
			width := float64(current.width) * state.fontSize
			in.runs.addGlyph(current.character, originX+advance*scale, width*scale)
			if state.font.ligatures != nil {
				in.runs.addLigatureText(state.font.ligatures[code])
			}
			advance += width + state.characterSpacing
			if code == ' ' && state.font.codeLength == 1 {
				advance += state.wordSpacing
			}
		}
	}
	in.textMatrix = in.textMatrix.translate(advance*state.horizontalScale, 0)
}
