package democatalog

import (
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"strings"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

// tier holds one tier's thresholds and the distribution of its rewards.
type tier struct {
	code                               string
	seriesAMinPoints, seriesCMinPoints int
	// The percentages are of the schedule's sailings and of the tier's sailings.
	sailingPercent, twoFarePercent, moneyOffPercent int
	// cabins run from the cabin of the most popular sailings to that of the least popular.
	cabins                        []string
	freePlayUSD, onboardCreditUSD int
}

const (
	interiorGuarantee  = "Interior - GTY"
	oceanViewGuarantee = "Oceanview - GTY"
	balconyGuarantee   = "Balcony - GTY"
	oceanView          = "Oceanview"
	balcony            = "Balcony"
	juniorSuite        = "Junior Suite"
	grandSuite         = "Grand Suite"
)

var tiers = []tier{
	{"VIP2", 30000, 40000, 62, 100, 0, []string{juniorSuite, grandSuite, grandSuite, grandSuite}, 5000, 200},
	{"01", 20000, 25000, 62, 100, 0, []string{juniorSuite, juniorSuite, grandSuite, grandSuite}, 2500, 150},
	{"02", 12000, 15000, 61, 100, 0, []string{balcony, juniorSuite, juniorSuite, grandSuite}, 1500, 100},
	{"02A", 7000, 9000, 61, 100, 0, []string{balcony, balcony, juniorSuite, juniorSuite}, 1000, 75},
	{"03", 5000, 6500, 60, 100, 0, []string{balcony, balcony, balcony, juniorSuite}, 500, 50},
	{"03A", 3200, 4000, 60, 100, 0, []string{oceanView, balcony, balcony, balcony}, 300, 50},
	{"04", 2400, 3000, 59, 80, 0, []string{oceanViewGuarantee, oceanView, balconyGuarantee, balcony}, 200, 50},
	{"05", 1600, 2000, 58, 45, 0, []string{interiorGuarantee, oceanViewGuarantee, balconyGuarantee, balconyGuarantee}, 100, 25},
	{"06", 1200, 1500, 48, 30, 0, []string{interiorGuarantee, interiorGuarantee, oceanViewGuarantee, balconyGuarantee}, 50, 25},
	{"07", 900, 1200, 40, 20, 0, []string{interiorGuarantee, interiorGuarantee, oceanViewGuarantee, oceanViewGuarantee}, 0, 25},
	{"08", 600, 800, 32, 10, 0, []string{interiorGuarantee, interiorGuarantee, interiorGuarantee, oceanViewGuarantee}, 0, 0},
	{"09", 450, 600, 26, 0, 0, []string{interiorGuarantee}, 0, 0},
	{"10", 300, 400, 22, 0, 60, []string{interiorGuarantee}, 0, 0},
}

const (
	// independentPercent of sailings enter a tier regardless of their
	// popularity, which keeps the tiers from being nested.
	independentPercent = 25
	longCruiseNights   = 6
)

func listChartTiers(series string) []offerfiletest.Tier {
	chartTiers := make([]offerfiletest.Tier, len(tiers))
	for index, tier := range tiers {
		chartTiers[index] = offerfiletest.Tier{Code: tier.code, MinPoints: tier.seriesCMinPoints}
		if series == "A" {
			chartTiers[index].MinPoints = tier.seriesAMinPoints
		}
	}
	return chartTiers
}

// selectRows returns the tier's share of sailings, each with its reward.
func (t tier) selectRows(chartCode string, sailings []offerfiletest.Row) []offerfiletest.Row {
	var rows []offerfiletest.Row
	for _, row := range sailings {
		row.OfferCode = chartCode + t.code
		// Sailings of one ship and fortnight are in similar demand, as in the real lists.
		period := fmt.Sprint(row.SailDate.Year(), row.SailDate.YearDay()/14)
		percentile := hashToPercentile(chartCode, row.Ship, period)
		if hashToPercentile("independent", row.OfferCode, row.Ship, period) < independentPercent {
			percentile = hashToPercentile(row.OfferCode, row.Ship, period)
		}
		if percentile < t.sailingPercent {
			t.setReward(&row, hashToPercentile("cabin", row.Ship, period), hashToPercentile("fare", row.Ship, period))
			rows = append(rows, row)
		}
	}
	return rows
}

func (t tier) setReward(row *offerfiletest.Row, cabinPercentile, farePercentile int) {
	row.Cabin = t.cabins[cabinPercentile*len(t.cabins)/100]
	row.FreePlayUSD = t.freePlayUSD
	row.OnboardCreditUSD = t.onboardCreditUSD
	if row.Nights >= longCruiseNights {
		row.OnboardCreditUSD *= 2
	}
	switch {
	case farePercentile < t.twoFarePercent:
		row.OfferType = "Cruise Fare For 2 Guests"
	case farePercentile >= 100-t.moneyOffPercent:
		row.OfferType = "$250 Off Your Choice of Room"
	default:
		row.OfferType = "Cruise Fare For 1 Guest"
	}
}

// hashToPercentile maps keys to a uniformly distributed value in [0, 100).
func hashToPercentile(keys ...string) int {
	digest := sha256.Sum256([]byte(strings.Join(keys, "|")))
	return int(binary.BigEndian.Uint32(digest[:]) % 100)
}
