package snapshot

import (
	"bytes"
	"fmt"
	"unique"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
)

// page counts every match and keeps the first limit matches past the cursor.
type page struct {
	limit int
	after cursor

	// listings have no offer unless the request names one.
	listings   []listing
	totalCount int
	nextCursor *string
}

func (p *page) addMatch(match listing) {
	p.totalCount++
	switch {
	case p.nextCursor != nil || !p.after.precedes(match.sailing):
	case len(p.listings) == p.limit:
		p.nextCursor = new(encodeCursor(p.listings[p.limit-1].sailing.ID))
	default:
		p.listings = append(p.listings, match)
	}
}

// encode returns an api.SailingPage. It splices each sailing's cached JSON,
// because encoding the offer codes again took over half of a request's time.
func (p *page) encode() fragments {
	const maxFragmentsPerSailing = 3
	document := make(fragments, 0, maxFragmentsPerSailing*len(p.listings)+2)
	document = append(document, fmt.Appendf(nil, `{"totalCount":%d,"nextCursor":%s,"sailings":[`, p.totalCount, encodeJSON(p.nextCursor)))
	// An offer has few distinct rewards.
	suffixesByReward := map[unique.Handle[catalog.Reward]][]byte{}
	comma := []byte(",")
	for index, listing := range p.listings {
		if index > 0 {
			document = append(document, comma)
		}
		sailingJSON := listing.sailing.getJSON()
		if listing.offer == nil {
			document = append(document, sailingJSON)
			continue
		}
		if suffixesByReward[listing.reward] == nil {
			suffixesByReward[listing.reward] = fmt.Appendf(nil, `,"reward":%s}`, encodeJSON(buildReward(listing.reward.Value())))
		}
		document = append(document, bytes.TrimSuffix(sailingJSON, []byte("}")), suffixesByReward[listing.reward])
	}
	return append(document, []byte("]}"))
}

func buildReward(reward catalog.Reward) api.Reward {
	return api.Reward{
		CabinType:         reward.CabinType,
		IsGuaranteeCabin:  reward.IsGuaranteeCabin,
		CoveredGuestCount: reward.CoveredGuestCount,
		FreePlayUSD:       reward.FreePlayUSD,
		OnboardCreditUSD:  reward.OnboardCreditUSD,
		OfferTypeText:     reward.OfferTypeText,
	}
}
