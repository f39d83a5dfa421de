package snapshot

import (
	"errors"
	"strings"

	"tierline.app/server/internal/api"
)

const defaultPageSize = 50

// The errors of ListSailings.
var (
	ErrUnknownOffer  = errors.New("unknown offer")
	ErrInvalidCursor = errors.New("invalid cursor")
)

// ListSailings returns an api.SailingPage of the sailings that match params.
func (s *Snapshot) ListSailings(params api.ListSailingsParams) (*Resource, error) {
	result := page{limit: defaultPageSize}
	if params.Limit != nil {
		result.limit = *params.Limit
	}
	result.listings = make([]listing, 0, result.limit)
	if params.Cursor != nil {
		var err error
		if result.after, err = decodeCursor(*params.Cursor); err != nil {
			return nil, err
		}
	}
	if params.Offer == nil {
		for _, sailing := range s.sailings {
			if sailing.matchesFilters(&params) {
				result.addMatch(listing{sailing: sailing})
			}
		}
		return newTransientResource(result.encode()), nil
	}
	offer := s.offersByCode[strings.ToUpper(*params.Offer)]
	if offer == nil {
		return nil, ErrUnknownOffer
	}
	for _, listing := range offer.listings {
		if listing.sailing.matchesFilters(&params) {
			result.addMatch(listing)
		}
	}
	return newTransientResource(result.encode()), nil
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
