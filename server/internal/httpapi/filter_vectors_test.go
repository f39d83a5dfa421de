package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/url"
	"os"
	"testing"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/importer"
)

// filterVectors is shared with the app, which filters the same bundle on the phone.
type filterVectors struct {
	Bundle json.RawMessage
	Cases  []struct {
		Name        string
		Query       map[string]any
		ExpectedIDs []string
	}
}

// newVectorFixture imports the files from which the vectors' bundle was built.
func newVectorFixture(t *testing.T) (*fixture, filterVectors) {
	t.Helper()
	f := newFixture(t)
	requireNoError(t, f.database.SeedReference(t.Context(), catalog.Reference{Ships: []catalog.Ship{
		{Name: "Ocean Star II", Class: "Vista Plus", MaxGuests: 5},
	}}))
	files, err := importer.FindFiles([]string{"../../testdata/sailing-filter-catalog"})
	requireNoError(t, err)
	f.importFiles(files...)

	encoded, err := os.ReadFile("../../testdata/sailing-filter-vectors.json")
	requireNoError(t, err)
	var vectors filterVectors
	requireNoError(t, json.Unmarshal(encoded, &vectors))
	return f, vectors
}

func TestTheVectorsBundleIsTheOneThatTheAPIReturns(t *testing.T) {
	f, vectors := newVectorFixture(t)
	var expected any
	requireNoError(t, json.Unmarshal(vectors.Bundle, &expected))

	assertEqual(t, expected, getJSON[any](f, "/offer-bundles/2701C"))
}

func TestSailingFiltersMatchTheVectors(t *testing.T) {
	f, vectors := newVectorFixture(t)

	for _, testCase := range vectors.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			query := url.Values{}
			for name, value := range testCase.Query {
				query.Set(name, fmt.Sprint(value))
			}

			assertEqual(t, testCase.ExpectedIDs, listIDs(getJSON[api.SailingPage](f, "/sailings?"+query.Encode())))
		})
	}
}
