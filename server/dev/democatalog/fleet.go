package democatalog

import "tierline.app/server/internal/catalog"

// route is one itinerary from a departure port.
type route struct {
	nights    int
	itinerary string
}

// deployment is a ship's program for one season: an optional repositioning
// cruise, then the routes in rotation.
type deployment struct {
	port   string
	routes []route
	// repositioning departs from the previous season's port.
	repositioning route
}

type ship struct {
	catalog.Ship
	summer, winter deployment
}

const (
	miami          = "Miami, Florida"
	fortLauderdale = "Fort Lauderdale, Florida"
	portCanaveral  = "Port Canaveral, Florida"
	tampa          = "Tampa, Florida"
	galveston      = "Galveston, Texas"
	losAngeles     = "Los Angeles, California"
	capeLiberty    = "Cape Liberty, New Jersey"
)

var (
	weekCaribbean  = []route{{7, "Western Caribbean Cruise"}, {7, "Eastern Caribbean Cruise"}}
	mixedCaribbean = []route{{6, "Western Caribbean Cruise"}, {8, "Southern Caribbean Cruise"}, {6, "Eastern Caribbean Cruise"}}
	shortCaribbean = []route{{5, "Western Caribbean Cruise"}, {5, "Cozumel & Costa Maya Cruise"}, {4, "Caribbean Getaway Cruise"}}
	shortBahamas   = []route{{3, "Bahamas Getaway Cruise"}, {4, "Nassau & Bimini Cruise"}}
	mixedBahamas   = []route{{4, "Key West & Bahamas Cruise"}, {5, "Eastern Caribbean Cruise"}, {5, "Bahamas Cruise"}}
	shortMexico    = []route{{3, "Ensenada Cruise"}, {4, "Catalina & Ensenada Cruise"}, {7, "Cabo, Vallarta & Mazatlan"}}
	southCaribbean = []route{{7, "Southern Caribbean Cruise"}}
	transatlantic  = route{14, "Transatlantic Cruise"}
)

var fleet = []ship{
	newYearRoundShip("Ocean Star", "Vista", 4, miami, weekCaribbean),
	newYearRoundShip("Aurora Bay", "Vista", 4, portCanaveral, shortBahamas),
	newYearRoundShip("Coral Empress", "Empress", 3, galveston, shortCaribbean),
	newYearRoundShip("Meridian Sky", "Meridian", 4, fortLauderdale, mixedCaribbean),
	newYearRoundShip("Azure Crown", "Crown", 4, miami, shortBahamas),
	newYearRoundShip("Sapphire Crown", "Crown", 4, portCanaveral, weekCaribbean),
	newYearRoundShip("Golden Crown", "Crown", 4, galveston, mixedCaribbean),
	newYearRoundShip("Island Lark", "Harbor", 2, fortLauderdale, shortBahamas),
	newYearRoundShip("Harbor Light", "Harbor", 2, tampa, shortCaribbean),
	newYearRoundShip("Pearl Empress", "Empress", 3, miami, mixedBahamas),
	newYearRoundShip("Amber Tide", "Tide", 4, portCanaveral, mixedBahamas),
	newYearRoundShip("Emerald Tide", "Tide", 3, "New Orleans, Louisiana", shortCaribbean),
	newYearRoundShip("Sunset Vista", "Vista", 4, losAngeles, shortMexico),
	newYearRoundShip("Trade Wind", "Harbor", 2, "San Juan, Puerto Rico", southCaribbean),
	{
		Ship:   catalog.Ship{Name: "Meridian Dawn", Class: "Meridian", MaxGuests: 4},
		summer: deployment{port: capeLiberty, routes: []route{{5, "Bermuda Cruise"}, {9, "Canada & New England Cruise"}, {5, "Bermuda Cruise"}}},
		winter: deployment{port: capeLiberty, routes: []route{{7, "Bahamas Cruise"}, {11, "Southern Caribbean Cruise"}}},
	},
	{
		Ship:   catalog.Ship{Name: "Northern Aria", Class: "Aria", MaxGuests: 4},
		summer: deployment{"Seattle, Washington", []route{{7, "Alaska Glacier Cruise"}, {7, "Alaska Inside Passage Cruise"}}, route{6, "Pacific Coastal Cruise"}},
		winter: deployment{losAngeles, []route{{7, "Mexican Riviera Cruise"}, {14, "Hawaii Cruise"}, {5, "Cabo Overnight Cruise"}}, route{10, "Hawaii Cruise"}},
	},
	{
		Ship:   catalog.Ship{Name: "Southern Aria", Class: "Aria", MaxGuests: 3},
		summer: deployment{"Vancouver, British Columbia", []route{{7, "Alaska & Hubbard Glacier Cruise"}}, route{18, "Transpacific Cruise"}},
		winter: deployment{"Sydney, Australia", []route{{8, "South Pacific Cruise"}, {3, "Sydney Getaway Cruise"}, {10, "New Zealand Cruise"}}, route{18, "Transpacific Cruise"}},
	},
	{
		Ship:   catalog.Ship{Name: "Riviera Muse", Class: "Muse", MaxGuests: 4},
		summer: deployment{"Barcelona, Spain", []route{{7, "Western Mediterranean Cruise"}, {7, "Italy & France Cruise"}}, transatlantic},
		winter: deployment{fortLauderdale, shortCaribbean, transatlantic},
	},
	{
		Ship:   catalog.Ship{Name: "Aegean Muse", Class: "Muse", MaxGuests: 3},
		summer: deployment{"Rome (Civitavecchia), Italy", []route{{7, "Greek Isles Cruise"}, {9, "Greece & Adriatic Cruise"}}, transatlantic},
		winter: deployment{tampa, weekCaribbean, transatlantic},
	},
	{
		Ship:   catalog.Ship{Name: "Nordic Tide", Class: "Tide", MaxGuests: 4},
		summer: deployment{"Southampton, England", []route{{7, "Norwegian Fjords Cruise"}, {5, "Hamburg & Bruges Cruise"}, {9, "British Isles Cruise"}}, transatlantic},
		winter: deployment{miami, mixedBahamas, transatlantic},
	},
	{
		Ship:   catalog.Ship{Name: "Jade Empress", Class: "Empress", MaxGuests: 4},
		summer: deployment{port: "Tokyo (Yokohama), Japan", routes: []route{{7, "Best Of Japan Cruise"}, {5, "Japan & South Korea Cruise"}}},
		winter: deployment{port: "Singapore", routes: []route{{3, "Penang Cruise"}, {4, "Penang & Phuket Cruise"}}},
	},
}

func newYearRoundShip(name, class string, maxGuests int, port string, routes []route) ship {
	allYear := deployment{port: port, routes: routes}
	return ship{Ship: catalog.Ship{Name: name, Class: class, MaxGuests: maxGuests}, summer: allYear, winter: allYear}
}

// NewReference returns the default reference data with the fictional fleet and
// fictional reservations numbers in place of the real ones.
func NewReference() catalog.Reference {
	reference := catalog.DefaultReference()
	reference.Ships = nil
	for _, ship := range fleet {
		reference.Ships = append(reference.Ships, ship.Ship)
	}
	reference.Program.ReservationsNumbers = []catalog.ReservationsNumber{
		{Region: "US & Canada", CountryCodes: []string{"US", "CA"}, Phone: "1 800 555 0142", Hours: "Mon–Fri 8 AM–10 PM, Sat–Sun 9 AM–8 PM ET"},
		{Region: "United Kingdom", CountryCodes: []string{"GB"}, Phone: "020 7946 0555", Hours: "Mon–Fri 9 AM–8 PM, Sat 9 AM–6 PM GMT"},
		{Region: "Australia", CountryCodes: []string{"AU"}, Phone: "02 5550 0142", Hours: "Mon–Fri 9 AM–8 PM AEST"},
	}
	return reference
}
