package jobs

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/hibiken/asynq"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/postgres"
)

type mailContent struct {
	subject     string
	body        string
	consolePath string
}

func composeArrivalMail(month string, inventory postgres.Inventory) mailContent {
	monthName := catalog.FormatMonthName(month)
	var body strings.Builder
	fmt.Fprintf(&body, "Players can now see the offers for %s.\n", monthName)
	for _, chart := range inventory.ListMonthCharts(month) {
		fmt.Fprintf(&body, "\nChart %s: %d of %d lists", chart.Code, inventory.CountCompleteLists(chart), len(chart.Tiers))
	}
	return mailContent{subject: monthName + " has arrived", body: body.String(), consolePath: "/admin/"}
}

func composeMissingChartMail(month string) mailContent {
	monthName := catalog.FormatMonthName(month)
	return mailContent{
		subject: monthName + " has no chart",
		body: monthName + " has begun, and the catalog has no chart for it. Until it does, players see a preview from an earlier chart.\n\n" +
			"If the cruise line has published the files, upload them in the console.",
		consolePath: "/admin/uploads",
	}
}

func composeRejectionMail(fileName, reason string) mailContent {
	return mailContent{
		subject:     fileName + " was refused",
		body:        fmt.Sprintf("%s was not imported, and the catalog is unchanged.\n\nCause: %s", fileName, reason),
		consolePath: "/admin/history?show=refused",
	}
}

// notifyOperators queues content once for each operator and eventKey.
func (w *Worker) notifyOperators(ctx context.Context, eventKey string, content mailContent) error {
	if w.Mailer == nil {
		return nil
	}
	if w.PublicURL != "" {
		content.body += "\n\n" + w.PublicURL + content.consolePath
	}
	return w.DB.QueueOperatorMails(ctx, eventKey, "Tierline: "+content.subject, content.body+"\n")
}

func (w *Worker) sendMail(ctx context.Context, task *asynq.Task) error {
	if w.Mailer == nil {
		return errors.New("another worker queued a mail, but this one has no SMTP_URL")
	}
	mailID := string(task.Payload())
	mail, err := w.DB.FindUnsentMail(ctx, mailID)
	if err != nil || mail == nil {
		return err
	}
	if err := w.Mailer.Send(ctx, mailer.Message(*mail)); err != nil {
		return err
	}
	// A shutdown at this point must not cause a second delivery.
	return w.DB.MarkMailSent(context.WithoutCancel(ctx), mailID)
}
