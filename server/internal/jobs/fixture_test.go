package jobs_test

import (
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/go-cmp/cmp"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/jobs"
	"tierline.app/server/internal/mailer"
	"tierline.app/server/internal/offersync"
	"tierline.app/server/internal/offersync/offersynctest"
	"tierline.app/server/internal/postgres"
	"tierline.app/server/internal/postgres/postgrestest"
)

var errInjected = errors.New("injected failure")

// fakeMailer fails failureCount times, and then records messages.
type fakeMailer struct {
	failureCount atomic.Int64
	mutex        sync.Mutex
	messages     []mailer.Message
}

func (m *fakeMailer) Send(_ context.Context, message mailer.Message) error {
	if m.failureCount.Add(-1) >= 0 {
		return errInjected
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, message)
	return nil
}

// failingStore fails failureCount writes.
type failingStore struct {
	filestore.Store
	failureCount atomic.Int64
}

func (s *failingStore) Put(ctx context.Context, key string, content []byte) error {
	if s.failureCount.Add(-1) >= 0 {
		return errInjected
	}
	return s.Store.Put(ctx, key, content)
}

// fixture has one operator, and its clock starts on 2026-07-01.
type fixture struct {
	t            *testing.T
	database     *postgrestest.Database
	source       *offersynctest.Source
	mailer       *fakeMailer
	files        *failingStore
	worker       jobs.Worker
	inspector    *asynq.Inspector
	elapsedHours atomic.Int64
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, database: postgrestest.New(t), source: offersynctest.NewSource(t), mailer: &fakeMailer{}}
	directory := filestore.NewDirectory(t.TempDir())
	f.files = &failingStore{Store: directory}
	source, err := offersync.NewSource(f.source.URL, offersync.DefaultDownloadTimeout)
	f.requireNoError(err)
	f.requireNoError(f.database.CreateOperator(t.Context(), "first@example.com", "hash"))

	fileImporter := importer.New(f.database.DB, f.files)
	f.worker = jobs.Worker{
		DB: f.database.DB, Importer: fileImporter, Syncer: offersync.New(f.database.DB, fileImporter, source),
		Mailer: f.mailer, PublicURL: "https://tierline.example", Logger: slog.New(slog.DiscardHandler),
		Now: func() time.Time {
			return time.Date(2026, time.July, 1, int(f.elapsedHours.Load()), 0, 0, 0, time.UTC)
		},
		RedisURL: os.Getenv("TEST_REDIS_URL"), QueueName: "tierline-test-" + rand.Text(),
		SyncInterval: time.Hour, PollInterval: 20 * time.Millisecond, RetryDelay: time.Millisecond,
	}
	if f.worker.RedisURL == "" {
		f.worker.RedisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	options, err := redis.ParseURL(f.worker.RedisURL)
	f.requireNoError(err)
	client := redis.NewClient(options)
	f.inspector = asynq.NewInspectorFromRedisClient(client)
	t.Cleanup(func() { f.requireNoError(deleteQueue(client, f.worker.QueueName)) })
	return f
}

// deleteQueue removes only this test's keys, because the Redis server may be shared.
func deleteQueue(client *redis.Client, queueName string) error {
	defer client.Close()
	ctx := context.Background()
	keys, err := client.Keys(ctx, "asynq:{"+queueName+"}:*").Result()
	for _, key := range keys {
		err = errors.Join(err, client.Del(ctx, key).Err())
	}
	return errors.Join(err, client.SRem(ctx, "asynq:queues", queueName).Err())
}

func (f *fixture) requireNoError(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func (f *fixture) startWorkers(workerCount int) {
	var workers sync.WaitGroup
	f.t.Cleanup(workers.Wait)
	for range workerCount {
		workers.Go(func() {
			if err := f.worker.Run(f.t.Context()); err != nil {
				f.t.Error(err)
			}
		})
	}
}

func (f *fixture) waitUntil(description string, isSatisfied func() bool) {
	f.t.Helper()
	for deadline := time.Now().Add(time.Minute); !isSatisfied(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			f.t.Fatalf("timed out waiting until %s", description)
		}
	}
}

// waitUntilIdle waits for the current interval's sync, every upload and every mail.
func (f *fixture) waitUntilIdle() {
	f.t.Helper()
	f.waitUntil("the sync has ended", func() bool {
		task, err := f.inspector.GetTaskInfo(f.worker.QueueName, "sync:"+f.worker.Now().Format(time.RFC3339))
		return err == nil && (task.State == asynq.TaskStateCompleted || task.State == asynq.TaskStateArchived)
	})
	for _, listPendingIDs := range []func(context.Context) ([]string, error){
		f.database.ListUnfinishedUploadIDs, f.database.ListUnsentMailIDs,
	} {
		f.waitUntil("no upload or mail is pending", func() bool {
			ids, err := listPendingIDs(f.t.Context())
			return err == nil && len(ids) == 0
		})
	}
}

func (f *fixture) runNextSync() {
	f.t.Helper()
	f.elapsedHours.Add(1)
	f.waitUntilIdle()
}

func (f *fixture) importUpload(fileName string, content []byte) postgres.ImportEntry {
	f.t.Helper()
	f.requireNoError(f.database.CreateUpload(f.t.Context(), fileName, content))
	f.waitUntilIdle()
	uploads, err := f.database.ListRecentUploads(f.t.Context())
	f.requireNoError(err)
	return uploads[0]
}

func (f *fixture) listMessages() []mailer.Message {
	f.mailer.mutex.Lock()
	defer f.mailer.mutex.Unlock()
	return slices.Clone(f.mailer.messages)
}

// assertSubjects takes the subjects in alphabetical order.
func (f *fixture) assertSubjects(expected ...string) {
	f.t.Helper()
	var actual []string
	for _, message := range f.listMessages() {
		actual = append(actual, message.Subject)
	}
	slices.Sort(actual)
	if difference := cmp.Diff(expected, actual); difference != "" {
		f.t.Errorf("subjects (-expected +actual):\n%s", difference)
	}
}

func (f *fixture) assertRowCount(table string, expected int) {
	f.t.Helper()
	if actual := postgrestest.QueryValue[int](f.t, f.database, "SELECT count(*) FROM "+table); actual != expected {
		f.t.Errorf("%s has %d rows, expected %d", table, actual, expected)
	}
}
