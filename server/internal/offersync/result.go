package offersync

import (
	"fmt"

	"tierline.app/server/internal/importer"
)

// The outcomes that a file can have besides the importer's.
const (
	// StatusNotPublished is normal: a chart appears at most two weeks before its month.
	StatusNotPublished importer.Status = "not published"
	// StatusFailed means that the download failed. The next sync tries again.
	StatusFailed importer.Status = "failed"
)

// Result is the outcome for one file. A rejected file keeps
// importer.StatusRejected for as long as the source serves the same version.
type Result struct {
	importer.Report
	// DownloadError is nil unless Status is StatusFailed.
	DownloadError error
}

// String formats the result as one line.
func (r Result) String() string {
	if r.DownloadError != nil {
		return fmt.Sprintf("%s: %s: %v", r.FileName, r.Status, r.DownloadError)
	}
	return r.Report.String()
}
