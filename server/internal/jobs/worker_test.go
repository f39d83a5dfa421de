package jobs_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/offersync/offersynctest"
)

const (
	arrivalSubject      = "Tierline: July 2026 has arrived"
	missingChartSubject = "Tierline: July 2026 has no chart"
)

func TestScheduledSyncRunsOncePerIntervalAcrossWorkers(t *testing.T) {
	f := newFixture(t)
	f.startWorkers(3)

	f.waitUntilIdle()
	f.runNextSync()

	if actual := f.source.GetRequestCount("2607C"); actual != 2 {
		t.Errorf("the chart was requested %d times in two intervals, expected 2", actual)
	}
}

func TestScheduledSyncRetriesFailedDownload(t *testing.T) {
	f := newFixture(t)
	f.source.SetHandler("2607C", func(w http.ResponseWriter, _ *http.Request) {
		f.source.PublishChart("2607C")
		w.WriteHeader(http.StatusBadGateway)
	})

	f.startWorkers(1)
	f.waitUntilIdle()

	f.assertRowCount("offers", 2)
}

func TestArrivedMonthIsMailedOnce(t *testing.T) {
	f := newFixture(t)
	f.source.PublishChart("2607C")
	f.startWorkers(2)

	f.waitUntilIdle()
	f.runNextSync()

	expected := []mailer.Message{{
		Recipient: "first@example.com",
		Subject:   arrivalSubject,
		Body:      "Players can now see the offers for July 2026.\n\nChart 2607C: 2 of 2 lists\n\nhttps://tierline.example/admin/\n",
	}}
	if difference := cmp.Diff(expected, f.listMessages()); difference != "" {
		t.Errorf("mails (-expected +actual):\n%s", difference)
	}
}

func TestMonthThatBeginsWithoutChartIsMailedOnce(t *testing.T) {
	f := newFixture(t)
	f.startWorkers(2)

	f.waitUntilIdle()
	f.runNextSync()

	f.assertSubjects(missingChartSubject)
}

func TestMissingChartIsMailedWithoutSource(t *testing.T) {
	f := newFixture(t)
	f.worker.Syncer = nil

	f.startWorkers(1)
	f.waitUntilIdle()

	f.assertSubjects(missingChartSubject)
}

func TestRejectedSourceFileIsMailedOnce(t *testing.T) {
	f := newFixture(t)
	f.source.PublishChart("2607C")
	f.source.PublishFile("2607C01", nil)
	f.startWorkers(1)

	f.waitUntilIdle()
	f.runNextSync()

	f.assertSubjects("Tierline: 2607C01.pdf was refused", arrivalSubject)
}

func TestEachOperatorGetsOneMailDespiteSendFailures(t *testing.T) {
	f := newFixture(t)
	f.requireNoError(f.database.CreateOperator(t.Context(), "second@example.com", "hash"))
	f.mailer.failureCount.Store(1)

	f.startWorkers(1)
	f.waitUntilIdle()

	if actual := f.listMessages(); len(actual) != 2 || actual[0].Recipient == actual[1].Recipient {
		t.Errorf("mails = %+v, expected one for each operator", actual)
	}
}

func TestNoMailIsQueuedWithoutMailer(t *testing.T) {
	f := newFixture(t)
	f.worker.Mailer = nil

	f.startWorkers(1)
	f.waitUntilIdle()

	f.assertRowCount("operator_mails", 0)
}

func TestUploadIsImportedOnceAcrossWorkers(t *testing.T) {
	f := newFixture(t)
	f.startWorkers(3)

	upload := f.importUpload("list.pdf", offersynctest.WriteList("2607C01", 3))

	if upload.Status != "imported" || upload.AddedCount != 3 {
		t.Errorf("upload = %+v, expected 3 imported sailings", upload)
	}
	f.assertRowCount("imports", 1)
}

func TestUploadContentIsDiscardedAfterImport(t *testing.T) {
	f := newFixture(t)
	f.startWorkers(1)

	f.importUpload("export.csv", []byte("Account Name\nA. Player\n"))

	f.assertRowCount("uploads WHERE content IS NULL", 1)
}

func TestRejectedUploadIsMailed(t *testing.T) {
	f := newFixture(t)
	f.startWorkers(1)

	f.importUpload("empty.pdf", nil)

	f.assertSubjects(missingChartSubject, "Tierline: empty.pdf was refused")
}

func TestUploadIsRetriedAfterFileStoreFailure(t *testing.T) {
	f := newFixture(t)
	f.files.failureCount.Store(2)
	f.startWorkers(1)

	if actual := f.importUpload("list.pdf", offersynctest.WriteList("2607C01", 3)).Status; actual != "imported" {
		t.Errorf("status = %q, expected imported", actual)
	}
}

func TestUploadFailsAfterItsLastAttempt(t *testing.T) {
	f := newFixture(t)
	f.files.failureCount.Store(100)
	f.startWorkers(1)

	if actual := f.importUpload("list.pdf", offersynctest.WriteList("2607C01", 3)).Status; actual != "failed" {
		t.Errorf("status = %q, expected failed", actual)
	}
}

func TestRunOmitsPasswordFromInvalidRedisURLError(t *testing.T) {
	f := newFixture(t)
	f.worker.RedisURL = "redis://:secret@127.0.0.1:port"

	if err := f.worker.Run(t.Context()); err == nil || strings.Contains(err.Error(), "secret") {
		t.Errorf("error = %v, expected one without the password", err)
	}
}
