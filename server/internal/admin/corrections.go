package admin

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

const maxClassLength = 40

var correctionNotices = map[string]string{
	"saved":  "Saved. It applies to the sailings already imported too.",
	"undone": "The correction was undone.",
}

type correctionsPage struct {
	Notice string
	// UnknownValues holds the ships, then the ports, then the itineraries.
	UnknownValues  []unknownValue
	Corrections    []postgres.Correction
	ShipClasses    []string
	Regions        []string
	MaxClassLength int
	MaxGuestLimit  int
}

// unknownValue is the form for one value, with what the operator last entered.
type unknownValue struct {
	postgres.Correction
	ErrorMessage string
}

func (c *console) loadCorrectionsPage(ctx context.Context) (correctionsPage, error) {
	page := correctionsPage{Regions: catalog.Regions(), MaxClassLength: maxClassLength, MaxGuestLimit: catalog.MaxGuestLimit}
	reference, err := c.DB.LoadReference(ctx)
	if err != nil {
		return page, err
	}
	for _, ship := range reference.Ships {
		page.ShipClasses = append(page.ShipClasses, ship.Class)
	}
	slices.Sort(page.ShipClasses)
	page.ShipClasses = slices.Compact(page.ShipClasses)

	routes, err := c.DB.ListSailingRoutes(ctx)
	if err != nil {
		return page, err
	}
	addValues := func(kind postgres.CorrectionKind, names []string) {
		for _, name := range names {
			// The resolver matches by slug, so a name without one cannot be corrected.
			if catalog.Slugify(name) != "" {
				correction := postgres.Correction{Kind: kind, Name: name, MaxGuests: catalog.DefaultMaxGuests}
				page.UnknownValues = append(page.UnknownValues, unknownValue{Correction: correction})
			}
		}
	}
	unknown := catalog.NewResolver(reference).FindUnknownValues(routes)
	addValues(postgres.CorrectionKindShip, unknown.Ships)
	addValues(postgres.CorrectionKindPort, unknown.Ports)
	addValues(postgres.CorrectionKindItinerary, unknown.Itineraries)

	page.Corrections, err = c.DB.ListCorrections(ctx)
	return page, err
}

func (c *console) showCorrections(w http.ResponseWriter, r *http.Request) error {
	page, err := c.loadCorrectionsPage(r.Context())
	if err != nil {
		return err
	}
	page.Notice = correctionNotices[r.URL.Query().Get("result")]
	return renderPage(w, r, http.StatusOK, "corrections", page)
}

func (c *console) saveCorrection(w http.ResponseWriter, r *http.Request) error {
	form, err := parseForm(w, r)
	if err != nil {
		return err
	}
	page, err := c.loadCorrectionsPage(r.Context())
	if err != nil {
		return err
	}
	index := slices.IndexFunc(page.UnknownValues, func(value unknownValue) bool {
		return string(value.Kind) == form.Get("kind") && value.Name == form.Get("name")
	})
	if index < 0 {
		return &pageError{
			StatusCode: http.StatusConflict,
			Title:      "Nothing was saved",
			Message:    "This value is no longer unknown. It was corrected already, or its list was removed.",
			RetryPath:  "/admin/corrections",
		}
	}

	entered := &page.UnknownValues[index]
	entered.Value = strings.TrimSpace(form.Get("value"))
	// Text that is not a number gives 0, which validation rejects.
	entered.MaxGuests, _ = strconv.Atoi(form.Get("maxGuests"))
	if entered.ErrorMessage = validateCorrection(entered.Correction); entered.ErrorMessage != "" {
		return renderPage(w, r, http.StatusUnprocessableEntity, "corrections", page)
	}
	// "oasis" beside "Oasis" would be a second class in the app's filter.
	if index := slices.IndexFunc(page.ShipClasses, func(class string) bool { return strings.EqualFold(class, entered.Value) }); index >= 0 {
		entered.Value = page.ShipClasses[index]
	}
	if err := c.DB.SaveCorrection(r.Context(), entered.Correction); err != nil {
		return err
	}
	http.Redirect(w, r, "/admin/corrections?result=saved", http.StatusSeeOther)
	return nil
}

// validateCorrection returns a message for the operator, or "" if correction is valid.
func validateCorrection(correction postgres.Correction) string {
	if correction.Kind != postgres.CorrectionKindShip {
		if !slices.Contains(catalog.Regions(), correction.Value) {
			return "Choose a region."
		}
		return ""
	}
	class := correction.Value
	if class == "" || utf8.RuneCountInString(class) > maxClassLength || !utf8.ValidString(class) || strings.ContainsFunc(class, unicode.IsControl) {
		return fmt.Sprintf("Enter a class of up to %d characters.", maxClassLength)
	}
	if correction.MaxGuests < 1 || correction.MaxGuests > catalog.MaxGuestLimit {
		return fmt.Sprintf("Enter from 1 to %d guests.", catalog.MaxGuestLimit)
	}
	return ""
}

func (c *console) undoCorrection(w http.ResponseWriter, r *http.Request) error {
	form, err := parseForm(w, r)
	if err != nil {
		return err
	}
	if err := c.DB.DeleteCorrection(r.Context(), postgres.CorrectionKind(form.Get("kind")), form.Get("name")); err != nil {
		return err
	}
	http.Redirect(w, r, "/admin/corrections?result=undone", http.StatusSeeOther)
	return nil
}
