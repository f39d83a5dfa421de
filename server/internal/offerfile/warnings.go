package offerfile

import (
	"fmt"
	"slices"
)

const maxWarningCount = 50

// warningList collects a bounded number of distinct warnings.
type warningList struct {
	messages []string
}

func (w *warningList) add(format string, arguments ...any) {
	if len(w.messages) > maxWarningCount {
		return
	}
	message := fmt.Sprintf(format, arguments...)
	if slices.Contains(w.messages, message) {
		return
	}
	if len(w.messages) == maxWarningCount {
		message = fmt.Sprintf("only the first %d warnings are listed", maxWarningCount)
	}
	w.messages = append(w.messages, message)
}
