package postgres

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"
	"unique"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
)

// Offer is a stored offer list.
type Offer struct {
	Code string
	// PDFName is empty if the offer came from a spreadsheet.
	PDFName string
	// Revision changes whenever the offer is saved.
	Revision string
	Rows     []Row `db:"-"`
}

// IsPartial reports whether the offer came from a spreadsheet and may lack sailings.
func (o Offer) IsPartial() bool { return o.PDFName == "" }

// Row is one sailing of an offer. Its fields are interned because a catalog
// repeats each of them hundreds of times.
type Row struct {
	Sailing unique.Handle[catalog.SailingVersion]
	Reward  unique.Handle[catalog.Reward]
}

// NewRow interns sailing and reward.
func NewRow(sailing catalog.SailingVersion, reward catalog.Reward) Row {
	return Row{Sailing: unique.Make(sailing), Reward: unique.Make(reward)}
}

// SailingID returns the id that identifies the row within its offer.
func (r Row) SailingID() string { return r.Sailing.Value().SailingID }

const selectOffers = `SELECT code, coalesce(pdf_name, ''), revision::text FROM offers`

// FindOffer returns the offer with code, or nil if there is none.
func (tx *ImportTx) FindOffer(ctx context.Context, code string) (*Offer, error) {
	offer, err := findStruct[Offer](ctx, tx.tx, selectOffers+` WHERE code = $1`, code)
	if offer != nil {
		err = loadRows(ctx, tx.tx, map[string]*Offer{code: offer})
	}
	if err != nil {
		return nil, fmt.Errorf("find offer %s: %w", code, err)
	}
	return offer, nil
}

// SaveOffer creates or replaces offer with its rows, under a new revision.
func (tx *ImportTx) SaveOffer(ctx context.Context, offer Offer) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM offers WHERE code = $1`, offer.Code)
	batch.Queue(`INSERT INTO offers (code, pdf_name) VALUES ($1, nullif($2, ''))`, offer.Code, offer.PDFName)
	if err := tx.tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save offer %s: %w", offer.Code, err)
	}
	columns := []string{
		"offer_code", "sailing_id", "ship", "departure_port", "sail_date", "nights", "itinerary", "max_guests",
		"cabin_type", "is_guarantee_cabin", "covered_guest_count", "free_play_usd", "onboard_credit_usd", "offer_type_text",
	}
	values := pgx.CopyFromSlice(len(offer.Rows), func(index int) ([]any, error) {
		sailing, reward := offer.Rows[index].Sailing.Value(), offer.Rows[index].Reward.Value()
		sailDate, err := time.Parse(time.DateOnly, sailing.SailDate)
		return []any{
			offer.Code, sailing.SailingID, sailing.Ship, sailing.DeparturePort, sailDate, sailing.Nights,
			sailing.Itinerary, sailing.MaxGuests, reward.CabinType, reward.IsGuaranteeCabin,
			reward.CoveredGuestCount, reward.FreePlayUSD, reward.OnboardCreditUSD, reward.OfferTypeText,
		}, err
	})
	if _, err := tx.tx.CopyFrom(ctx, pgx.Identifier{"rewards"}, columns, values); err != nil {
		return fmt.Errorf("save rows of offer %s: %w", offer.Code, err)
	}
	return nil
}

// loadRows appends its stored rows to each of offersByCode, in no particular order.
func loadRows(ctx context.Context, tx pgx.Tx, offersByCode map[string]*Offer) error {
	rows, err := tx.Query(ctx, `
		SELECT offer_code, sailing_id, ship, departure_port, to_char(sail_date::timestamp, 'YYYY-MM-DD'), nights,
			itinerary, max_guests, cabin_type, is_guarantee_cabin, covered_guest_count, free_play_usd,
			onboard_credit_usd, offer_type_text
		FROM rewards WHERE offer_code = ANY($1)`, slices.Collect(maps.Keys(offersByCode)))
	if err != nil {
		return err
	}
	var (
		code    string
		sailing catalog.SailingVersion
		reward  catalog.Reward
	)
	_, err = pgx.ForEachRow(rows, []any{
		&code, &sailing.SailingID, &sailing.Ship, &sailing.DeparturePort, &sailing.SailDate, &sailing.Nights,
		&sailing.Itinerary, &sailing.MaxGuests, &reward.CabinType, &reward.IsGuaranteeCabin,
		&reward.CoveredGuestCount, &reward.FreePlayUSD, &reward.OnboardCreditUSD, &reward.OfferTypeText,
	}, func() error {
		offer := offersByCode[code]
		offer.Rows = append(offer.Rows, NewRow(sailing, reward))
		return nil
	})
	return err
}
