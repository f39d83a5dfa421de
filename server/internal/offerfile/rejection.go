package offerfile

import (
	"fmt"
	"strings"
)

// Cause classifies a RejectionError.
type Cause string

// The causes of a rejection.
const (
	CauseEmpty             Cause = "empty"
	CauseUnsupportedFormat Cause = "unsupported_format"
	CauseLimitExceeded     Cause = "limit_exceeded"
	CauseTruncated         Cause = "truncated"
	CauseDamaged           Cause = "damaged"
	CausePasswordProtected Cause = "password_protected"
	CauseScanned           Cause = "scanned"
	CauseUnrelated         Cause = "unrelated"
	CauseMissingColumn     Cause = "missing_column"
	CauseInvalidValue      Cause = "invalid_value"
	CauseAmbiguousDates    Cause = "ambiguous_dates"
)

// RejectionError reports why a file's content cannot be imported. Reading the
// same bytes again gives the same error. Its text is safe to show to an
// operator and does not include the file's name.
type RejectionError struct {
	Cause Cause
	// Sheet is the XLSX worksheet's name, if one applies.
	Sheet string
	// Page and Row count from 1, and are 0 where they do not apply.
	Page int
	Row  int
	// Column is the header as the file spells it, and Value is the cell's text.
	Column string
	Value  string
	Detail string
}

func (e *RejectionError) Error() string {
	var location []string
	if e.Sheet != "" {
		location = append(location, fmt.Sprintf("sheet %q", e.Sheet))
	}
	if e.Page > 0 {
		location = append(location, fmt.Sprintf("page %d", e.Page))
	}
	if e.Row > 0 {
		location = append(location, fmt.Sprintf("row %d", e.Row))
	}
	if e.Column != "" {
		location = append(location, fmt.Sprintf("column %q", e.Column))
	}
	if e.Value != "" {
		location = append(location, fmt.Sprintf("value %.80q", e.Value))
	}
	if len(location) == 0 {
		return e.Detail
	}
	return strings.Join(location, ", ") + ": " + e.Detail
}

func newRejection(cause Cause, format string, arguments ...any) *RejectionError {
	return &RejectionError{Cause: cause, Detail: fmt.Sprintf(format, arguments...)}
}
