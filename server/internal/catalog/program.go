package catalog

// Program holds the facts about the loyalty program. Its JSON form is the
// API's Program schema.
type Program struct {
	DefaultSeries string   `json:"defaultSeries"`
	Series        []Series `json:"series"`
	// ReservationsNumbers starts with the default number.
	ReservationsNumbers        []ReservationsNumber `json:"reservationsNumbers"`
	BookingWindowDays          int                  `json:"bookingWindowDays"`
	CheckInLeadDays            int                  `json:"checkInLeadDays"`
	SlotsWagerPerPointUSD      int                  `json:"slotsWagerPerPointUsd"`
	VideoPokerWagerPerPointUSD int                  `json:"videoPokerWagerPerPointUsd"`
	StatusYearStartMonth       int                  `json:"statusYearStartMonth"`
	// StatusLevels run from the lowest level up.
	StatusLevels []StatusLevel `json:"statusLevels"`
}

// Series is one of a month's parallel charts. A nil bound is open.
type Series struct {
	Code      string `json:"code"`
	Name      string `json:"name"`
	MinNights *int   `json:"minNights"`
	MaxNights *int   `json:"maxNights"`
	// IsRegional excludes the series from selection by a cruise's length.
	IsRegional bool `json:"isRegional"`
}

// ReservationsNumber is a phone number as it is dialed from CountryCodes.
type ReservationsNumber struct {
	Region       string   `json:"region"`
	CountryCodes []string `json:"countryCodes"`
	Phone        string   `json:"phone"`
	Hours        string   `json:"hours"`
}

// StatusLevel is one level of the annual status.
type StatusLevel struct {
	Name      string `json:"name"`
	MinPoints int    `json:"minPoints"`
}
