package snapshot

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"time"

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
	document := fragments{fmt.Appendf(nil, `{"totalCount":%d,"nextCursor":%s,"sailings":[`, p.totalCount, encodeJSON(p.nextCursor))}
	for index, listing := range p.listings {
		if index > 0 {
			document = append(document, []byte(","))
		}
		sailingJSON := listing.sailing.getJSON()
		if listing.offer == nil {
			document = append(document, sailingJSON)
			continue
		}
		document = append(document, bytes.TrimSuffix(sailingJSON, []byte("}")),
			fmt.Appendf(nil, `,"reward":%s}`, encodeJSON(buildReward(listing.reward.Value()))))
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

// cursor is the sort key of a page's last sailing. Unlike an offset, it stays
// valid when an import adds or removes sailings. The zero value precedes every sailing.
type cursor struct {
	sailDate  string
	sailingID string
}

func (c cursor) precedes(s *sailing) bool {
	return c.sailDate < s.SailDate || c.sailDate == s.SailDate && c.sailingID < s.ID
}

func encodeCursor(sailingID string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(sailingID))
}

func decodeCursor(text string) (cursor, error) {
	sailingID, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return cursor{}, ErrInvalidCursor
	}
	// A sailing's id ends with its sail date.
	sailDate := string(sailingID[max(0, len(sailingID)-len(time.DateOnly)):])
	if _, err := time.Parse(time.DateOnly, sailDate); err != nil {
		return cursor{}, ErrInvalidCursor
	}
	return cursor{sailDate: sailDate, sailingID: string(sailingID)}, nil
}
