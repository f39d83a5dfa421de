package admin

import (
	"net/http"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
	"tierline.app/server/internal/snapshot"
)

const catalogEntryImportCount = 10

// catalogEntry is a chart or an offer: exactly one of Chart and Offer is set.
type catalogEntry struct {
	Code      catalog.OfferCode
	Chart     *postgres.Chart
	Offer     *postgres.OfferSummary
	Inventory postgres.Inventory
	// PDFPath is empty if the entry came from a spreadsheet.
	PDFPath string
	Imports []importRow
}

func (c *console) loadCatalogEntry(r *http.Request) (catalogEntry, error) {
	code, err := catalog.ParseOfferCode(r.PathValue("code"))
	if err != nil {
		return catalogEntry{}, errPageNotFound
	}
	inventory, err := c.DB.LoadInventory(r.Context())
	if err != nil {
		return catalogEntry{}, err
	}
	entry := catalogEntry{Code: code, Chart: inventory.FindChart(code.Code), Offer: inventory.FindOffer(code.Code), Inventory: inventory}
	var pdfName string
	switch {
	case entry.Chart != nil:
		pdfName = entry.Chart.PDFName
	case entry.Offer != nil:
		pdfName = entry.Offer.PDFName
	default:
		return catalogEntry{}, errPageNotFound
	}
	if pdfName != "" {
		entry.PDFPath = snapshot.FilesPath + pdfName
	}
	return entry, nil
}

func (c *console) showCatalogEntry(w http.ResponseWriter, r *http.Request) error {
	entry, err := c.loadCatalogEntry(r)
	if err != nil {
		return err
	}
	imports, err := c.DB.ListImports(r.Context(), postgres.ImportFilter{Code: entry.Code.Code, Limit: catalogEntryImportCount})
	if err != nil {
		return err
	}
	entry.Imports = buildImportRows(imports)
	return renderPage(w, r, http.StatusOK, "catalog_entry", entry)
}

func (c *console) showRemovalConfirmation(w http.ResponseWriter, r *http.Request) error {
	entry, err := c.loadCatalogEntry(r)
	if err != nil {
		return err
	}
	return renderPage(w, r, http.StatusOK, "removal", entry)
}

func (c *console) removeCatalogEntry(w http.ResponseWriter, r *http.Request) error {
	entry, err := c.loadCatalogEntry(r)
	if err != nil {
		return err
	}
	if err := c.DB.DeleteChartOrOffer(r.Context(), entry.Code.Code); err != nil {
		return err
	}
	c.Logger.InfoContext(r.Context(), "removed from catalog", "code", entry.Code.Code, "operator", getSession(r).OperatorEmail)
	http.Redirect(w, r, "/admin/?removed="+entry.Code.Code, http.StatusSeeOther)
	return nil
}
