package offerfile

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"tierline.app/server/internal/catalog"
)

var sampleListCodes = []string{"2604A08", "2607C03", "2607C05", "2607C06", "2608C07"}

func loadSample(t testing.TB, path string) []byte {
	t.Helper()
	directory := os.Getenv("OFFER_SAMPLES_DIRECTORY")
	if directory == "" {
		t.Skip("OFFER_SAMPLES_DIRECTORY is not set")
	}
	data, err := os.ReadFile(filepath.Join(directory, path))
	if err != nil {
		t.Fatal(err)
	}
	return data
}

func readSample(t testing.TB, path string) *Document {
	t.Helper()
	return readDocument(t, path, loadSample(t, path))
}

func TestSampleListsMatchCellForCell(t *testing.T) {
	expected := strings.Split(strings.Trim(string(loadSample(t, "expected_rows.tsv")), "\n"), "\n")[1:]
	columns := []field{fieldOfferCode, fieldShip, fieldPort, fieldSailDate, fieldItinerary, fieldCabin, fieldOfferType, fieldBonus, fieldOnboardCredit}
	var actual []string
	for _, code := range sampleListCodes {
		found, err := extractPDFContent(t.Context(), loadSample(t, "pdf/"+code+".pdf"))
		if err != nil {
			t.Fatalf("%s: %v", code, err)
		}
		for _, row := range found.listRecords {
			var cells []string
			for _, column := range columns {
				cells = append(cells, row.cells[column])
			}
			actual = append(actual, strings.Join(cells, "\t"))
		}
	}
	assertEqual(t, expected, actual)
}

func TestSampleFilesKeepEveryRow(t *testing.T) {
	for path, expectedCount := range map[string]int{
		"pdf/2604A08.pdf": 411, "pdf/2607C03.pdf": 1125, "pdf/2607C05.pdf": 1104,
		"pdf/2607C06.pdf": 801, "pdf/2608C07.pdf": 546, "csv/player_export.csv": 604,
	} {
		t.Run(path, func(t *testing.T) {
			document := readSample(t, path)
			assertEqual(t, expectedCount, len(listSailings(document)))
			assertEqual(t, nil, document.Warnings)
		})
	}
}

func TestSampleChartHasThirteenThresholds(t *testing.T) {
	expected := map[string]int{
		"VIP2": 40000, "01": 25000, "02": 15000, "02A": 9000, "03": 6500, "03A": 4000, "04": 3000,
		"05": 2000, "06": 1500, "07": 1200, "08": 800, "09": 600, "10": 400,
	}
	actual := map[string]int{}
	for _, tier := range readSample(t, "pdf/2607C.pdf").Charts[0].Tiers {
		actual[tier.Code] = tier.MinPoints
	}
	assertEqual(t, expected, actual)
}

func TestDefaultReferenceCoversEverySample(t *testing.T) {
	sailings := listSailings(readSample(t, "csv/player_export.csv"))
	for _, code := range sampleListCodes {
		sailings = append(sailings, listSailings(readSample(t, "pdf/"+code+".pdf"))...)
	}
	assertEqual(t, catalog.UnknownValues{}, catalog.NewResolver(catalog.DefaultReference()).FindUnknownValues(sailings))
}

func BenchmarkReadSamplePDFs(b *testing.B) {
	files := [][]byte{loadSample(b, "pdf/2607C.pdf")}
	for _, code := range sampleListCodes {
		files = append(files, loadSample(b, "pdf/"+code+".pdf"))
	}
	b.ReportAllocs()
	for b.Loop() {
		for _, data := range files {
			readDocument(b, "sample.pdf", data)
		}
	}
}
