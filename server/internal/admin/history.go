package admin

import (
	"cmp"
	"net/http"
	"strconv"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/postgres"
)

const historyPageSize = 50

type statusStyle struct {
	Label string
	// Tone is a CSS class.
	Tone string
	Icon string
}

var statusStyles = map[importer.Status]statusStyle{
	postgres.UploadStatusQueued:    {"Waiting", "", "clock"},
	postgres.UploadStatusImporting: {"Importing", "accent", "upload"},
	postgres.UploadStatusFailed:    {"Failed", "error", "alert"},
	importer.StatusImported:        {"Imported", "success", "check"},
	importer.StatusUnchanged:       {"Unchanged", "", "file"},
	importer.StatusRejected:        {"Refused", "error", "alert"},
}

var sourceLabels = map[importer.Source]string{
	importer.SourceCommand: "Command line",
	importer.SourceSync:    "Sync",
	importer.SourceUpload:  "Upload",
}

type importRow struct {
	postgres.ImportEntry
	Style       statusStyle
	SourceLabel string
}

func buildImportRows(entries []postgres.ImportEntry) []importRow {
	rows := make([]importRow, len(entries))
	for index, entry := range entries {
		sourceLabel := cmp.Or(sourceLabels[importer.Source(entry.Source)], entry.Source)
		rows[index] = importRow{entry, statusStyles[importer.Status(entry.Status)], sourceLabel}
	}
	return rows
}

type historyPage struct {
	// Filter is "refused", "warnings" or empty.
	Filter  string
	Imports []importRow
	// NextCursor is empty on the last page.
	NextCursor string
}

func (c *console) showHistory(w http.ResponseWriter, r *http.Request) error {
	var page historyPage
	// The extra entry shows whether another page exists.
	filter := postgres.ImportFilter{Limit: historyPageSize + 1}
	switch show := r.URL.Query().Get("show"); show {
	case "refused":
		page.Filter, filter.Status = show, string(importer.StatusRejected)
	case "warnings":
		page.Filter, filter.HasWarnings = show, true
	}
	if cursor := r.URL.Query().Get("before"); cursor != "" {
		var err error
		if filter.BeforeID, err = strconv.ParseInt(cursor, 10, 64); err != nil {
			return errPageNotFound
		}
	}

	entries, err := c.DB.ListImports(r.Context(), filter)
	if err != nil {
		return err
	}
	if len(entries) > historyPageSize {
		entries = entries[:historyPageSize]
		page.NextCursor = entries[historyPageSize-1].ID
	}
	page.Imports = buildImportRows(entries)
	return renderPage(w, r, http.StatusOK, "history", page)
}
