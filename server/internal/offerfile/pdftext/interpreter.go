package pdftext

import (
	"bytes"
	"fmt"
	"net/url"
	"strings"

	"github.com/ledongthuc/pdf"
)

const (
	maxFormDepth      = 8
	maxSavedStates    = 256
	invisibleTextMode = 3
	// streamCostBytes counts against the page's limit for each stream, so that
	// a page cannot open an unbounded number of empty ones.
	streamCostBytes = 256
)

// matrix is the affine transformation [a b c d e f].
type matrix [6]float64

var identityMatrix = matrix{1, 0, 0, 1, 0, 0}

// multiply returns the transformation that applies m, then n.
func (m matrix) multiply(n matrix) matrix {
	return matrix{
		m[0]*n[0] + m[1]*n[2], m[0]*n[1] + m[1]*n[3],
		m[2]*n[0] + m[3]*n[2], m[2]*n[1] + m[3]*n[3],
		m[4]*n[0] + m[5]*n[2] + n[4], m[4]*n[1] + m[5]*n[3] + n[5],
	}
}

func (m matrix) translate(x, y float64) matrix {
	m[4] += x*m[0] + y*m[2]
	m[5] += x*m[1] + y*m[3]
	return m
}

// graphicsState holds the parameters that the q and Q operators save and restore.
type graphicsState struct {
	transform        matrix
	font             *font
	fontSize         float64
	characterSpacing float64
	wordSpacing      float64
	horizontalScale  float64
	leading          float64
	renderMode       float64
}

// interpreter executes the text operators of one page at a time, reusing its buffers.
type interpreter struct {
	file                   *fileState
	content                bytes.Buffer
	operands               []token
	codes                  []byte
	runs                   runBuilder
	state                  graphicsState
	savedStates            []graphicsState
	textMatrix, lineMatrix matrix
	contentBytes           int64
	hasImage               bool
}

// scope is the resource dictionary of a page or form, with the fonts resolved so far.
type scope struct {
	resources pdf.Value
	fonts     map[string]*font
	formDepth int
}

func (in *interpreter) extractPage(node pageNode) (page Page, err error) {
	defer recoverAsDamaged(&err)
	in.state = graphicsState{transform: identityMatrix, horizontalScale: 1}
	in.savedStates, in.contentBytes, in.hasImage = in.savedStates[:0], 0, false
	in.content.Reset()
	for _, stream := range node.listContentStreams() {
		if err := in.decodeContent(&in.content, stream); err != nil {
			return Page{}, err
		}
	}
	if err := in.executeContent(in.content.Bytes(), scope{node.resources, map[string]*font{}, 0}); err != nil {
		return Page{}, err
	}
	runs, retainedBytes := in.runs.takeRuns()
	in.file.retainedBytes.Add(retainedBytes)
	return Page{Runs: runs, HasImage: in.hasImage}, nil
}

func (in *interpreter) decodeContent(output *bytes.Buffer, stream pdf.Value) error {
	byteCount, err := decodeStream(output, stream, maxPageContentBytes-in.contentBytes)
	if err != nil {
		return err
	}
	output.WriteByte('\n')
	byteCount = max(byteCount, streamCostBytes)
	in.file.contentBytes.Add(byteCount)
	if in.contentBytes += byteCount; in.contentBytes > maxPageContentBytes {
		return fmt.Errorf("%w: the page has more than %d MB of decoded content", ErrLimitExceeded, maxPageContentBytes>>20)
	}
	return nil
}

func (in *interpreter) executeContent(content []byte, current scope) error {
	source := lexer{data: content}
	in.operands = in.operands[:0]
	for {
		count := len(in.operands)
		in.operands = append(in.operands, token{})
		next := &in.operands[count]
		source.scanToken(next)
		switch next.kind {
		case tokenEnd:
			return nil
		case tokenDelimiter:
			// Only TJ takes an array that matters here, so its elements are its operands.
			in.operands = in.operands[:count]
		case tokenKeyword:
			in.operands = in.operands[:count]
			if string(next.text) == "ID" {
				source.skipInlineImage()
				in.hasImage = true
			} else if err := in.executeOperator(next.text, current); err != nil {
				return err
			}
			in.operands = in.operands[:0]
		default:
			// An operand stays on the stack.
		}
	}
}

func (in *interpreter) executeOperator(operator []byte, current scope) error {
	switch string(operator) {
	case "q":
		if len(in.savedStates) == maxSavedStates {
			return newDamagedError("graphics states are nested more than %d deep", maxSavedStates)
		}
		in.savedStates = append(in.savedStates, in.state)
	case "Q":
		if last := len(in.savedStates) - 1; last >= 0 {
			in.state, in.savedStates = in.savedStates[last], in.savedStates[:last]
		}
	case "cm":
		in.state.transform = in.getMatrix().multiply(in.state.transform)
	case "Do":
		return in.drawXObject(current)
	case "Tf":
		return in.selectFont(current)
	default:
		in.executeTextOperator(operator)
	}
	return nil
}

func (in *interpreter) selectFont(current scope) (err error) {
	name := in.getName()
	if current.fonts[name] == nil {
		current.fonts[name], err = in.file.getFont(current.resources, name)
	}
	in.state.font, in.state.fontSize = current.fonts[name], in.getNumber(1)
	return err
}

func (in *interpreter) drawXObject(current scope) error {
	name := in.getName()
	object := current.resources.Key("XObject").Key(name)
	if object.IsNull() {
		return newDamagedError("XObject %s is missing", name)
	}
	if object.Key("Subtype").Name() != "Form" {
		in.hasImage = true
		return nil
	}
	if current.formDepth == maxFormDepth {
		return newDamagedError("forms are nested more than %d deep", maxFormDepth)
	}
	var content bytes.Buffer
	if err := in.decodeContent(&content, object); err != nil {
		return err
	}
	outerState := in.state
	defer func() { in.state = outerState }()
	if elements := object.Key("Matrix"); elements.Len() == len(matrix{}) {
		var formMatrix matrix
		for index := range formMatrix {
			formMatrix[index] = elements.Index(index).Float64()
		}
		in.state.transform = formMatrix.multiply(in.state.transform)
	}
	if resources := object.Key("Resources"); !resources.IsNull() {
		current.resources, current.fonts = resources, map[string]*font{}
	}
	current.formDepth++
	return in.executeContent(content.Bytes(), current)
}

// getNumber returns the operand at index, or 0 if it is absent.
func (in *interpreter) getNumber(index int) float64 {
	if index >= len(in.operands) {
		return 0
	}
	return in.operands[index].number
}

func (in *interpreter) getMatrix() (operands matrix) {
	for index := range operands {
		operands[index] = in.getNumber(index)
	}
	return operands
}

// getName returns the first operand with its #xx escapes decoded.
func (in *interpreter) getName() string {
	if len(in.operands) == 0 {
		return ""
	}
	name := string(in.operands[0].text)
	if decoded, err := url.PathUnescape(strings.ReplaceAll(name, "#", "%")); err == nil {
		return decoded
	}
	return name
}
