package snapshot

import (
	"tierline.app/server/internal/api"
	"tierline.app/server/internal/postgres"
)

func (s *Snapshot) addChartResources(stored *postgres.Catalog) {
	summaries := []api.OfferChartSummary{}
	for _, chart := range stored.Charts {
		summaries = append(summaries, api.OfferChartSummary{Code: chart.Code, Month: chart.Month, Series: chart.Series})

		resource := newCachedResource(func() any { return s.buildChart(chart) })
		s.resources[FormatChartURI(chart.Month, chart.Series)] = resource
		defaultURI := FormatChartURI(chart.Month, "")
		if s.resources[defaultURI] == nil || chart.Series == stored.Reference.Program.DefaultSeries {
			s.resources[defaultURI] = resource
		}

		s.addResource(FormatBundleURI(chart.Code), func() any {
			var offers []*offer
			for _, tier := range chart.Tiers {
				offers = append(offers, s.offersByCode[tier.OfferCode])
			}
			return s.buildBundle(chart.Code, new(s.buildChart(chart)), offers)
		})
	}
	s.addResource(ChartsURI, func() any { return api.OfferChartList{Charts: summaries} })
}

func (s *Snapshot) buildChart(chart postgres.Chart) api.OfferChart {
	built := api.OfferChart{Code: chart.Code, Month: chart.Month, Series: chart.Series, PDFURL: s.formatPDFURL(chart.PDFName)}
	for _, tier := range chart.Tiers {
		offer := s.buildOffer(s.offersByCode[tier.OfferCode])
		built.Tiers = append(built.Tiers, api.Tier{
			Code:         tier.Code,
			Name:         tier.Name(),
			Rank:         tier.Rank,
			MinPoints:    tier.MinPoints,
			OfferCode:    tier.OfferCode,
			CabinTypes:   offer.CabinTypes,
			SailingCount: offer.SailingCount,
		})
	}
	return built
}
