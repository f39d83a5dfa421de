package jobs

import (
	"context"

	"github.com/hibiken/asynq"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/postgres"
)

// Attempts are counted in PostgreSQL, so that one that ends the process counts too.
const maxUploadAttemptCount = 5

const uploadFailureReason = "the server could not import the file in several attempts; check the worker's log, then upload it again"

func (w *Worker) importUpload(ctx context.Context, task *asynq.Task) error {
	uploadID := string(task.Payload())
	upload, err := w.DB.StartUpload(ctx, uploadID)
	if err != nil || upload == nil {
		return err
	}

	report := importer.Report{FileName: upload.FileName, Status: postgres.UploadStatusFailed, RejectionReason: uploadFailureReason}
	if upload.AttemptCount <= maxUploadAttemptCount {
		report, err = w.Importer.Import(ctx, upload.FileName, upload.Content, importer.Options{Source: importer.SourceUpload})
		if err != nil {
			return err
		}
	}
	w.Logger.InfoContext(ctx, "upload finished", "result", report.String())

	if report.RejectionReason != "" {
		err := w.notifyOperators(ctx, "upload-rejected:"+uploadID, composeRejectionMail(upload.FileName, report.RejectionReason))
		if err != nil {
			return err
		}
	}
	return w.DB.FinishUpload(ctx, uploadID, report.ToRecord(importer.SourceUpload))
}
