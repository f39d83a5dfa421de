package snapshot

import (
	"encoding/base64"
	"time"
)

// cursor is the sort key of a page's last sailing. Unlike an offset, it stays
// valid when an import adds or removes sailings. The zero value precedes every sailing.
type cursor struct {
	sailDate  string
	sailingID string
}

func (c cursor) precedes(s *sailing) bool {
	return c.sailDate < s.SailDate || c.sailDate == s.SailDate && c.sailingID < s.ID
}

func encodeCursor(sailingID string) string {
	return base64.RawURLEncoding.EncodeToString([]byte(sailingID))
}

func decodeCursor(text string) (cursor, error) {
	sailingID, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return cursor{}, ErrInvalidCursor
	}
	// A sailing's id ends with its sail date.
	sailDate := string(sailingID[max(0, len(sailingID)-len(time.DateOnly)):])
	if _, err := time.Parse(time.DateOnly, sailDate); err != nil {
		return cursor{}, ErrInvalidCursor
	}
	return cursor{sailDate: sailDate, sailingID: string(sailingID)}, nil
}
