package importer

import (
	"fmt"
	"strings"

	"tierline.app/server/internal/postgres"
)

// Status is the outcome of importing one file.
type Status string

// The outcomes. Only StatusImported changes the catalog.
const (
	StatusImported  Status = "imported"
	StatusUnchanged Status = "unchanged"
	StatusRejected  Status = "rejected"
)

// Source names the origin of a file in the import history.
type Source string

// The sources.
const (
	SourceCommand Source = "command"
	SourceSync    Source = "sync"
	SourceUpload  Source = "upload"
)

// Report describes the import of one file.
type Report struct {
	FileName string
	Status   Status
	// Codes are the chart and offer codes in the file.
	Codes []string
	// The counts are of an offer's sailings and of a chart's tiers.
	AddedCount   int
	UpdatedCount int
	RemovedCount int
	Warnings     []string
	// RejectionReason is empty unless Status is StatusRejected.
	RejectionReason string
}

// String formats the report as one line.
func (r Report) String() string {
	line := fmt.Sprintf("%s: %s", r.FileName, r.Status)
	switch r.Status {
	case StatusRejected:
		line += ": " + r.RejectionReason
	case StatusUnchanged:
		line += " " + strings.Join(r.Codes, ", ")
	case StatusImported:
		line += fmt.Sprintf(" %s (%d added, %d updated, %d removed)",
			strings.Join(r.Codes, ", "), r.AddedCount, r.UpdatedCount, r.RemovedCount)
	}
	return strings.Join(append([]string{line}, r.Warnings...), "; warning: ")
}

// ToRecord returns the report as an entry of the import history.
func (r Report) ToRecord(source Source) postgres.ImportRecord {
	return postgres.ImportRecord{
		Source:          string(source),
		FileName:        r.FileName,
		Status:          string(r.Status),
		Codes:           r.Codes,
		AddedCount:      r.AddedCount,
		UpdatedCount:    r.UpdatedCount,
		RemovedCount:    r.RemovedCount,
		Warnings:        r.Warnings,
		RejectionReason: r.RejectionReason,
	}
}
