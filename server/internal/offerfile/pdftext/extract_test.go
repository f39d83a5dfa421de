package pdftext

import (
	"bytes"
	"compress/zlib"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
	"testing"
)

const (
	catalogObject = "<< /Type /Catalog /Pages 2 0 R >>"
	pagesObject   = "<< /Type /Pages /Kids [3 0 R] /Count 1 /Resources << /Font << /F 5 0 R >> /XObject << /X 6 0 R >> >> >>"
	pageObject    = "<< /Type /Page /Contents 4 0 R >>"
	courierObject = "<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>"
)

func formatStream(dictionary, content string) string {
	var compressed bytes.Buffer
	writer := zlib.NewWriter(&compressed)
	_, _ = writer.Write([]byte(content))
	_ = writer.Close()
	return fmt.Sprintf("<< %s /Filter /FlateDecode /Length %d >>\nstream\n%s\nendstream", dictionary, compressed.Len(), compressed.Bytes())
}

// writeObjects numbers objects from 1.
func writeObjects(objects []string) (file []byte, offsets []int) {
	file = []byte("%PDF-1.6\n")
	for index, object := range objects {
		offsets = append(offsets, len(file))
		file = fmt.Appendf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	return file, offsets
}

// buildFile writes a cross-reference table. In trailer, SELF stands for the table's own offset.
func buildFile(trailer string, objects ...string) []byte {
	file, offsets := writeObjects(objects)
	tableOffset := len(file)
	file = fmt.Appendf(file, "xref\n1 %d\n", len(objects))
	for _, offset := range offsets {
		file = fmt.Appendf(file, "%010d 00000 n \n", offset)
	}
	trailer = strings.ReplaceAll(trailer, "SELF", fmt.Sprint(tableOffset))
	return fmt.Appendf(file, "trailer\n<< /Size %d /Root 1 0 R %s >>\nstartxref\n%d\n%%%%EOF\n", len(objects)+1, trailer, tableOffset)
}

// buildCompressedFile writes a cross-reference stream which places the root, object 1, in object streamNumber.
func buildCompressedFile(rootObject string, streamNumber byte, xrefDictionary string) []byte {
	file, offsets := writeObjects([]string{
		"null", pagesObject, pageObject, formatStream("", "BT /F 10 Tf (Text) Tj ET"), courierObject,
		formatStream("/Type /ObjStm /N 1 /First 4", "1 0 "+rootObject),
	})
	entries := []byte{entryFree, 0, 0, 0, entryInObjectStream, 0, streamNumber, 0}
	for _, offset := range offsets[1:] {
		entries = append(entries, entryAtOffset, byte(offset>>8), byte(offset), 0)
	}
	xref := formatStream("/Type /XRef /Size 7 /W [1 2 1] /Root 1 0 R "+xrefDictionary, string(entries))
	return fmt.Appendf(file, "7 0 obj\n%s\nendobj\nstartxref\n%d\n%%%%EOF\n", xref, len(file))
}

func buildPage(content string, moreObjects ...string) []byte {
	return buildFile("", append([]string{catalogObject, pagesObject, pageObject, formatStream("", content), courierObject}, moreObjects...)...)
}

func extractRuns(t *testing.T, data []byte) []Run {
	t.Helper()
	pages, err := Extract(t.Context(), data)
	if err != nil {
		t.Fatal(err)
	}
	return pages[0].Runs
}

func assertTexts(t *testing.T, data []byte, expected ...string) {
	t.Helper()
	var actual []string
	for _, run := range extractRuns(t, data) {
		actual = append(actual, run.Text)
	}
	if !slices.Equal(expected, actual) {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestExtractJoinsGlyphsIntoRuns(t *testing.T) {
	for name, testCase := range map[string]struct {
		operators string
		expected  []string
	}{
		"kerning stays in the word":             {"[(Sh) -30 (ip)] TJ", []string{"Ship"}},
		"small gap is a space":                  {"[(Sail) -250 (Date)] TJ", []string{"Sail Date"}},
		"wide gap splits":                       {"[(Ship) -2000 (Port)] TJ", []string{"Ship", "Port"}},
		"wide word spacing splits":              {"30 Tw (Ship Port) Tj", []string{"Ship", "Port"}},
		"wide character spacing splits":         {"30 Tc (12) Tj", []string{"1", "2"}},
		"adjacent operators join":               {"(Sh) Tj 12 0 Td (ip) Tj", []string{"Ship"}},
		"small jump splits after a space glyph": {"(A B) Tj 20.5 0 Td (C) Tj", []string{"A B", "C"}},
		"overlapping text splits":               {"(Overflow) Tj 20 0 Td (Next) Tj", []string{"Overflow", "Next"}},
		"new line splits":                       {"12 TL (One) Tj (Two) '", []string{"One", "Two"}},
		"escapes are decoded":                   {`(\(a\)\256 (b)\\) Tj`, []string{`(a)® (b)\`}},
		"hexadecimal string is decoded":         {"<53 68 69 7> Tj", []string{"Ship"}},
		"comment is skipped":                    {"% (Hidden) Tj\n(Ship) Tj", []string{"Ship"}},
		"invisible text is skipped":             {"3 Tr (Hidden) Tj", nil},
		"inline image data is skipped":          {"BI /W 1 ID ((( EI (Ship) Tj", []string{"Ship"}},
		"diagonal watermark is skipped":         {"(A) Tj 50 0 Td (B) Tj .7 .7 -.7 .7 0 0 Tm (DRAFT) Tj", []string{"A", "B"}},
		"marked content properties are inert":   {"/P <</Alt (Hidden)>> BDC (Ship) Tj EMC", []string{"Ship"}},
	} {
		t.Run(name, func(t *testing.T) {
			assertTexts(t, buildPage("BT /F 10 Tf "+testCase.operators+" ET"), testCase.expected...)
		})
	}
}

func TestExtractAppliesTransformations(t *testing.T) {
	actual := extractRuns(t, buildPage("q 9 0 0 9 0 0 cm Q 2 0 0 2 10 20 cm BT /F 10 Tf 5 5 Td (AB) Tj ET"))[0]
	actual.Right = math.Round(actual.Right)
	if expected := (Run{Text: "AB", Left: 20, Right: 44, Y: -30, FontSize: 20}); expected != actual {
		t.Errorf("expected %+v, actual %+v", expected, actual)
	}
}

func TestExtractReadsRotatedTextAlongItsOwnAxes(t *testing.T) {
	runs := extractRuns(t, buildPage("0 1 -1 0 500 0 cm BT /F 10 Tf (A) Tj 100 0 Td (B) Tj 0 -20 Td (C) Tj ET"))
	if runs[1].Left-runs[0].Left != 100 || runs[1].Y != runs[0].Y || runs[2].Y-runs[1].Y != 20 {
		t.Errorf("unexpected positions %+v", runs)
	}
}

func TestExtractReadsTextInForms(t *testing.T) {
	assertTexts(t, buildPage("/X Do", formatStream("/Subtype /Form /Matrix [1 0 0 1 5 5]", "BT /F 10 Tf (Ship) Tj ET")), "Ship")
}

func TestExtractDecodesTextWithTheToUnicodeCMap(t *testing.T) {
	cmap := "1 beginbfchar <01> <00660069> endbfchar 2 beginbfrange <02> <03> <0072> <04> <04> [<0074>] endbfrange"
	assertTexts(t, buildFile("", catalogObject, pagesObject, pageObject, formatStream("", "BT /F 10 Tf <01020304> Tj ET"),
		"<< /Subtype /TrueType /ToUnicode 6 0 R >>", formatStream("", cmap)), "first")
}

func TestExtractReadsFileVariants(t *testing.T) {
	file := buildPage("BT /F 10 Tf (Text) Tj ET")
	for name, data := range map[string][]byte{
		"PDF 2.0":        bytes.Replace(file, []byte("PDF-1.6"), []byte("PDF-2.0"), 1),
		"leading bytes":  slices.Concat([]byte("\n\n"), file),
		"trailing bytes": slices.Concat(file, make([]byte, 200)),
		"object stream":  buildCompressedFile(catalogObject, 6, ""),
	} {
		t.Run(name, func(t *testing.T) { assertTexts(t, data, "Text") })
	}
}

func TestExtractRejectsUnboundedStructures(t *testing.T) {
	for name, testCase := range map[string]struct {
		data     []byte
		expected error
	}{
		"page over 1 MB":              {buildPage(strings.Repeat(" ", maxPageContentBytes+1)), ErrLimitExceeded},
		"form drawn repeatedly":       {buildPage(strings.Repeat("/X Do ", 5000), formatStream("/Subtype /Form", "")), ErrLimitExceeded},
		"form that draws itself":      {buildPage("/X Do", formatStream("/Subtype /Form", "/X Do")), ErrDamaged},
		"page tree cycle":             {buildFile("", catalogObject, "<< /Kids [2 0 R] /Count 1 >>"), ErrDamaged},
		"cross-reference cycle":       {buildFile("/Prev SELF", catalogObject), ErrDamaged},
		"huge table index":            {bytes.Replace(buildPage(""), []byte("xref\n1 "), []byte("xref\n99999999999 "), 1), ErrLimitExceeded},
		"huge stream size":            {buildCompressedFile(catalogObject, 6, "/Size 99999999999"), ErrLimitExceeded},
		"huge stream index":           {buildCompressedFile(catalogObject, 6, "/Index [99999999999 7]"), ErrLimitExceeded},
		"huge field width":            {buildCompressedFile(catalogObject, 6, "/W [1 99999999999 1]"), ErrDamaged},
		"huge predictor":              {buildCompressedFile(catalogObject, 6, "/DecodeParms << /Predictor 12 /Columns 99999999999 >>"), ErrDamaged},
		"object stream inside itself": {buildCompressedFile(catalogObject, 1, ""), ErrDamaged},
		"huge object stream":          {buildCompressedFile(strings.Repeat(" ", maxObjectStreamBytes), 6, ""), ErrDamaged},
		"unterminated string":         {buildCompressedFile("<41", 6, ""), ErrDamaged},
		"missing content":             {buildFile("", catalogObject, pagesObject, pageObject), ErrDamaged},
		"missing font":                {buildPage("BT /Absent 10 Tf ET"), ErrDamaged},
		"AES-256 encryption":          {buildFile("/Encrypt << /Filter /Standard /V 5 /Length 256 >>", catalogObject), ErrEncrypted},
		"text of many pages": {buildFile("", catalogObject,
			strings.Replace(pagesObject, "[3 0 R] /Count 1", "["+strings.Repeat("3 0 R ", 10)+"] /Count 10", 1), pageObject,
			formatStream("", "BT /F 1 Tf 9 Tc ("+strings.Repeat("x", 300_000)+") Tj ET"), courierObject), ErrLimitExceeded},
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := Extract(t.Context(), testCase.data); !errors.Is(err, testCase.expected) {
				t.Errorf("expected %v, actual %v", testCase.expected, err)
			}
		})
	}
}

func TestExtractReturnsTheErrorOfACanceledContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if _, err := Extract(ctx, buildPage("")); !errors.Is(err, context.Canceled) {
		t.Errorf("expected context.Canceled, actual %v", err)
	}
}

func FuzzExtractFile(f *testing.F) {
	f.Add(buildPage("BT /F 10 Tf (Text) Tj ET /X Do", formatStream("/Subtype /Form", "")))
	f.Add(buildCompressedFile(catalogObject, 6, "/Index [0 7]"))
	f.Fuzz(assertClassifiedResult)
}

// FuzzExtractContent reaches the interpreter and the CMap reader, which compression hides from FuzzExtractFile.
func FuzzExtractContent(f *testing.F) {
	f.Add(`q 1 0 0 1 5 5 cm BT /F 9 Tf [(a\051) -300 <0001>] TJ 1 2 (b) " ET Q`, "1 beginbfrange <00> <ff> <0041> endbfrange", "1 [500] 2 9 600")
	f.Fuzz(func(t *testing.T, content, cmap, widths string) {
		assertClassifiedResult(t, buildFile("", catalogObject, pagesObject, pageObject, formatStream("", content),
			"<< /Subtype /Type0 /ToUnicode 6 0 R /DescendantFonts [<< /W ["+widths+"] >>] >>", formatStream("", cmap)))
	})
}

func assertClassifiedResult(t *testing.T, data []byte) {
	_, err := Extract(t.Context(), data)
	isCause := func(sentinel error) bool { return errors.Is(err, sentinel) }
	if err != nil && !slices.ContainsFunc([]error{ErrTruncated, ErrDamaged, ErrEncrypted, ErrLimitExceeded}, isCause) {
		t.Errorf("unclassified error %v", err)
	}
}
