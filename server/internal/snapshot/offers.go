package snapshot

import (
	"unique"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

// offer is known from its chart's tier, from its imported list, or from both.
type offer struct {
	code catalog.OfferCode
	// tier is nil unless a chart lists the offer.
	tier *catalog.Tier
	// list is nil until the offer's list is imported.
	list *postgres.Offer
	// listings are sorted by sail date, then sailing id.
	listings []listing
}

// listing pairs an offer with one of its sailings.
type listing struct {
	offer   *offer
	sailing *sailing
	reward  unique.Handle[catalog.Reward]
}

func (s *Snapshot) indexOffers(stored *postgres.Catalog) {
	for _, chart := range stored.Charts {
		for _, tier := range chart.Tiers {
			s.findOrAddOffer(tier.OfferCode).tier = &tier
		}
	}
	for _, list := range stored.Offers {
		offer := s.findOrAddOffer(list.Code)
		offer.list = &list
		offer.listings = make([]listing, 0, len(list.Rows))
	}
}

func (s *Snapshot) findOrAddOffer(code string) *offer {
	if s.offersByCode[code] == nil {
		// The importer stores only codes that it has parsed.
		parsed, _ := catalog.ParseOfferCode(code)
		s.offersByCode[code] = &offer{code: parsed}
	}
	return s.offersByCode[code]
}

func (s *Snapshot) addOfferResources() {
	for code, current := range s.offersByCode {
		s.addResource(FormatOfferURI(code), func() any { return s.buildOffer(current) })
		if current.tier == nil {
			s.addResource(FormatBundleURI(code), func() any { return s.buildBundle(code, nil, []*offer{current}) })
		}
	}
}

func (s *Snapshot) buildOffer(o *offer) api.Offer {
	built := api.Offer{Code: o.code.Code, BundleCode: o.code.Code, CabinTypes: o.listCabinTypes()}
	if !o.code.IsPromotional() {
		built.Month, built.Series, built.TierCode = &o.code.Month, &o.code.Series, &o.code.TierCode
	}
	if o.tier != nil {
		built.MinPoints = &o.tier.MinPoints
		built.BundleCode = o.code.ChartCode()
	}
	if o.list != nil {
		built.SailingCount = new(len(o.listings))
		built.PDFURL = s.formatPDFURL(o.list.PDFName)
		built.IsPartial = o.list.IsPartial()
	}
	return built
}

func (o *offer) listCabinTypes() []string {
	var cabinTypes []string
	for reward := range o.groupSailingIDsByReward() {
		cabinTypes = append(cabinTypes, reward.Value().CabinType)
	}
	return catalog.SortCabinTypes(cabinTypes)
}

func (o *offer) groupSailingIDsByReward() map[unique.Handle[catalog.Reward]][]string {
	idsByReward := map[unique.Handle[catalog.Reward]][]string{}
	for _, listing := range o.listings {
		idsByReward[listing.reward] = append(idsByReward[listing.reward], listing.sailing.ID)
	}
	return idsByReward
}

func (o *offer) getVersionSource() catalog.VersionSource {
	return catalog.VersionSource{OfferCode: o.code.Code, Month: o.code.Month, IsPartial: o.list.IsPartial()}
}
