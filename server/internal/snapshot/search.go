package snapshot

import (
	"encoding/base64"
	"errors"
	"strings"
	"time"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
)

const defaultPageSize = 50

// The errors of ListSailings.
var (
	ErrUnknownOffer  = errors.New("unknown offer")
	ErrInvalidCursor = errors.New("invalid cursor")
)

// ListSailings returns one page of the sailings that match params.
func (s *Snapshot) ListSailings(params api.ListSailingsParams) (api.SailingPage, error) {
	builder := pageBuilder{page: api.SailingPage{Sailings: []api.Sailing{}}, limit: defaultPageSize}
	if params.Limit != nil {
		builder.limit = *params.Limit
	}
	if params.Cursor != nil {
		var err error
		if builder.after, err = decodeCursor(*params.Cursor); err != nil {
			return api.SailingPage{}, err
		}
	}
	if params.Offer == nil {
		for _, sailing := range s.sailings {
			if sailing.matchesFilters(&params) {
				builder.addMatch(listing{sailing: sailing})
			}
		}
		return builder.page, nil
	}
	offer := s.offersByCode[strings.ToUpper(*params.Offer)]
	if offer == nil {
		return api.SailingPage{}, ErrUnknownOffer
	}
	for _, listing := range offer.listings {
		if listing.sailing.matchesFilters(&params) {
			builder.addMatch(listing)
		}
	}
	return builder.page, nil
}

func (s *sailing) matchesFilters(params *api.ListSailingsParams) bool {
	return (params.Nights == nil || s.Nights == *params.Nights) &&
		(params.Guests == nil || s.MaxGuests >= *params.Guests) &&
		(params.Month == nil || strings.HasPrefix(s.SailDate, *params.Month)) &&
		matchesText(params.Region, s.Region) &&
		matchesText(params.Ship, s.Ship) &&
		matchesText(params.Class, s.ShipClass) &&
		matchesText(params.Port, s.DeparturePort)
}

func matchesText(filter *string, value string) bool {
	return filter == nil || strings.EqualFold(*filter, value)
}

// pageBuilder counts every match and keeps the first limit matches past the cursor.
type pageBuilder struct {
	page  api.SailingPage
	limit int
	after cursor
}

func (b *pageBuilder) addMatch(match listing) {
	b.page.TotalCount++
	if b.page.NextCursor != nil || !b.after.precedes(match.sailing) {
		return
	}
	if len(b.page.Sailings) == b.limit {
		b.page.NextCursor = new(encodeCursor(b.page.Sailings[b.limit-1].ID))
		return
	}
	built := match.sailing.buildSailing()
	if match.offer != nil {
		built.Reward = buildReward(match.reward.Value())
	}
	b.page.Sailings = append(b.page.Sailings, built)
}

func buildReward(reward catalog.Reward) *api.Reward {
	return &api.Reward{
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
