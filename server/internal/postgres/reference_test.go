package postgres_test

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres/postgrestest"
)

func reseedReference(t *testing.T, database *postgrestest.Database, reference catalog.Reference) catalog.Reference {
	t.Helper()
	if err := database.SeedReference(t.Context(), reference); err != nil {
		t.Fatal(err)
	}
	loaded, err := database.LoadReference(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	return loaded
}

func TestLoadReferenceReturnsTheSeededDefaults(t *testing.T) {
	t.Parallel()
	expected := catalog.DefaultReference()

	actual := reseedReference(t, postgrestest.New(t), expected)

	if diff := cmp.Diff(expected, actual, cmpopts.EquateEmpty(),
		cmpopts.SortSlices(func(a, b catalog.Ship) bool { return a.Name < b.Name }),
		cmpopts.SortSlices(func(a, b catalog.Port) bool { return a.Name < b.Name }),
	); diff != "" {
		t.Errorf("reference (-expected +actual):\n%s", diff)
	}
}

func TestSeedReferenceKeepsACorrectedRow(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)
	database.Exec(t, `UPDATE ships SET max_guests = 6; UPDATE program SET facts = facts || '{"bookingWindowDays": 14}'`)

	actual := reseedReference(t, database, catalog.DefaultReference())

	if actual.Ships[0].MaxGuests != 6 || actual.Program.BookingWindowDays != 14 {
		t.Errorf("MaxGuests = %d and BookingWindowDays = %d, expected 6 and 14", actual.Ships[0].MaxGuests, actual.Program.BookingWindowDays)
	}
}

func TestSeedReferenceDoesNotRestoreADeletedRow(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)
	database.Exec(t, `DELETE FROM region_rules`)

	if actual := reseedReference(t, database, catalog.DefaultReference()).RegionRules; len(actual) != 0 {
		t.Errorf("RegionRules = %v, expected none", actual)
	}
}

func TestSeedReferenceAddsANewDefault(t *testing.T) {
	t.Parallel()
	ship := catalog.Ship{Name: "Ocean Star", Class: "Vista", MaxGuests: 4}

	actual := reseedReference(t, postgrestest.New(t), catalog.Reference{Ships: []catalog.Ship{ship}})

	if !slices.Contains(actual.Ships, ship) {
		t.Errorf("Ships = %v, expected them to include %v", actual.Ships, ship)
	}
}
