package offerfile

import (
	"strings"
	"testing"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

// readCell returns the only row of a list in which the column called header holds text.
func readCell(t *testing.T, header, text string) Row {
	t.Helper()
	return readTable(t, newListTable(1).WithoutColumn("Next Cruise OBC").WithColumn(header, text)).Offers[0].Rows[0]
}

func TestDateSpellingsGiveTheSameDate(t *testing.T) {
	for _, text := range []string{
		"September 23, 2026", "09/23/26", "9-23-2026", "23.09.2026", "23-SEP-2026", "2026-09-23", "2026/9/23",
		"20260923", "2026-09-23T00:00:00Z", "9/23/2026 12:00 AM", "Wed, Sept. 23rd, 2026", "23 September 26",
	} {
		assertEqual(t, "2026-09-23", readCell(t, "Sail Date", text).Sailing.SailDate)
	}
}

func TestOneUnambiguousDateSettlesTheColumnsOrder(t *testing.T) {
	for settlingDate, expected := range map[string]string{"07/23/26": "2026-08-09", "23/07/26": "2026-09-08"} {
		assertEqual(t, expected, listSailings(readTable(t, newListTable(2).WithColumn("Sail Date", "08/09/26", settlingDate)))[0].SailDate)
	}
}

func TestUnsettledDateOrderIsRejected(t *testing.T) {
	for _, dates := range [][]string{{"08/09/26", "01/02/26"}, {"08/09/26", "2026-07-23"}, {"07/23/26", "23/07/26"}} {
		data := offerfiletest.WriteCSV(newListTable(2).WithColumn("Sail Date", dates...))
		assertRejected(t, "list.csv", data, CauseAmbiguousDates, `column "Sail Date"`)
		assertRejected(t, "list.csv", data, CauseAmbiguousDates, "use ISO dates")
	}
}

func TestShipSpellingsGiveTheSameName(t *testing.T) {
	for _, text := range []string{"Lark Of The Isles®", "LARK OF THE ISLES", " Lark of  the\u00a0Isles™"} {
		assertEqual(t, "Lark of the Isles", readCell(t, "Ship", text).Sailing.Ship)
	}
}

func TestItineraryLosesItsNightsPrefixAndCruiseSuffix(t *testing.T) {
	for _, text := range []string{"12 Night Cabo Overnight Cruise", "12 NIGHT CABO OVERNIGHT", "12n Cabo Overnight", "12-Nights Cabo Overnight Cruis"} {
		sailing := readCell(t, "Itinerary", text).Sailing
		assertEqual(t, "Cabo Overnight", sailing.Itinerary)
		assertEqual(t, 12, sailing.Nights)
	}
}

func TestMaxGuestsColumnSetsTheGuestLimit(t *testing.T) {
	assertEqual(t, 3, readCell(t, "Max Guests", "3").Sailing.MaxGuests)
}

func TestCabinSpellingsGiveStandardTypes(t *testing.T) {
	for text, expected := range map[string][]any{
		"Interior - GTY": {"Interior", true}, "INTERIOR GTY": {"Interior", true}, "Oceanview": {"Ocean View", false},
		"Ocean View (Guarantee)": {"Ocean View", true}, "Veranda": {"Balcony", false}, "Jr. Suite": {"Junior Suite", false},
		"Grand Suite": {"Grand Suite", false}, "Sky Loft - GTY": {"Sky Loft", true},
	} {
		reward := readCell(t, "Stateroom Type", text).Reward
		assertEqual(t, expected, []any{reward.CabinType, reward.IsGuaranteeCabin})
	}
}

func TestUnknownCabinIsNamedInAWarning(t *testing.T) {
	assertEqual(t, []string{`unknown cabin type "Sky Loft" is kept as written`}, readTable(t, newListTable(3).WithColumn("Stateroom Type", "Sky Loft")).Warnings)
}

func TestMoneyOffNeedsNoCabin(t *testing.T) {
	table := newListTable(1).WithColumn("Stateroom Type", "").WithColumn("Offer Type", "$250 Off")
	assertEqual(t, "Any Cabin", readTable(t, table).Offers[0].Rows[0].Reward.CabinType)
}

func TestOfferTypeGivesTheCoveredGuestCount(t *testing.T) {
	for text, expected := range map[string]int{
		"Cruise Fare For 1 Guest": 1, "Cruise fare for 2 guests": 2, "2 Guests": 2, "2": 2, "Room for Two": 2,
		"Cruise Fare for One + Discounted Guest": 1, "$250 Off Your Choice of Room": 0, "$250 Off Cruise Fare For 2": 0,
		"1,000 Off Your Choice of Room": 0, "Save $250 For 2 Guests": 0, "Reduced Fare For Two": 0,
	} {
		if actual := readCell(t, "Offer Type", text).Reward.CoveredGuestCount; expected != actual {
			t.Errorf("%q: expected %d, actual %d", text, expected, actual)
		}
	}
}

func TestBonusGivesFreePlayAndOnboardCredit(t *testing.T) {
	for text, expected := range map[string][2]int{
		"$1,500 FreePlay": {1500, 0}, "Bonus FP $100": {100, 0}, "1.500,00": {1500, 0}, "-": {}, "N/A": {},
		"$50 OBC": {0, 50}, "$100 Free Play + $50 Onboard Credit": {100, 50}, "Beach Club": {}, "$40 Spa Credit": {},
	} {
		reward := readCell(t, "Next Cruise Bonus", text).Reward
		if actual := [2]int{reward.FreePlayUSD, reward.OnboardCreditUSD}; expected != actual {
			t.Errorf("%q: expected %v, actual %v", text, expected, actual)
		}
	}
}

func TestUnreadableCellRejectsTheFileAndNamesItsColumn(t *testing.T) {
	for header, texts := range map[string][]string{
		"Offer Code":        {"26-07", "2607C"},
		"Ship":              {"", "???", strings.Repeat("a", maxCellLength+1)},
		"Departure Port":    {""},
		"Sail Date":         {"February 30, 2026", "July 2026", "13/13/26", "1926-07-13"},
		"Itinerary":         {"Cabo Overnight", "0 Night Bermuda", "7 Night"},
		"Nights":            {"8", "seven"},
		"Max Guests":        {"0"},
		"Stateroom Type":    {""},
		"Offer Type":        {"", "Special"},
		"Next Cruise Bonus": {"FreePlay", "$1.5 FreePlay", "$5K FreePlay", "-50"},
		"Next Cruise OBC":   {"$5O"},
	} {
		for _, text := range texts {
			assertRejected(t, "list.csv", offerfiletest.WriteCSV(newListTable(1).WithColumn(header, text)), CauseInvalidValue, `row 2, column "`+header+`"`)
		}
	}
}
