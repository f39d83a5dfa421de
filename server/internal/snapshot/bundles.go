package snapshot

import (
	"maps"
	"slices"
	"unique"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
)

func (s *Snapshot) buildBundle(code string, chart *api.OfferChart, offers []*offer) api.OfferBundle {
	bundle := api.OfferBundle{Code: code, Chart: chart, Sailings: []api.SailingDetails{}}
	isListed := map[*sailing]bool{}
	for _, offer := range offers {
		bundle.Offers = append(bundle.Offers, s.buildBundleOffer(offer))
		for _, listing := range offer.listings {
			isListed[listing.sailing] = true
		}
	}
	for _, sailing := range s.sailings {
		if isListed[sailing] {
			bundle.Sailings = append(bundle.Sailings, sailing.buildDetails())
		}
	}
	return bundle
}

func (s *Snapshot) buildBundleOffer(o *offer) api.BundleOffer {
	built := s.buildOffer(o)
	return api.BundleOffer{
		Code:         built.Code,
		Month:        built.Month,
		Series:       built.Series,
		TierCode:     built.TierCode,
		MinPoints:    built.MinPoints,
		CabinTypes:   built.CabinTypes,
		SailingCount: built.SailingCount,
		PDFURL:       built.PDFURL,
		BundleCode:   built.BundleCode,
		IsPartial:    built.IsPartial,
		Rewards:      o.buildBundleRewards(),
	}
}

func (o *offer) buildBundleRewards() []api.BundleReward {
	idsByReward := o.groupSailingIDsByReward()
	handles := slices.SortedFunc(maps.Keys(idsByReward), func(a, b unique.Handle[catalog.Reward]) int {
		return catalog.CompareRewards(a.Value(), b.Value())
	})
	rewards := []api.BundleReward{}
	for _, handle := range handles {
		reward, sailingIDs := handle.Value(), idsByReward[handle]
		// Sorting by id groups each ship's sailings, which compresses better than date order.
		slices.Sort(sailingIDs)
		rewards = append(rewards, api.BundleReward{
			CabinType:         reward.CabinType,
			IsGuaranteeCabin:  reward.IsGuaranteeCabin,
			CoveredGuestCount: reward.CoveredGuestCount,
			FreePlayUSD:       reward.FreePlayUSD,
			OnboardCreditUSD:  reward.OnboardCreditUSD,
			OfferTypeText:     reward.OfferTypeText,
			SailingIds:        sailingIDs,
		})
	}
	return rewards
}
