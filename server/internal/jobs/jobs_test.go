package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"marguerite/server/internal/jobs"
)

// countRuns schedules run every second for 5.5 seconds of synthetic time.
func countRuns(t *testing.T, run func(context.Context) error) int {
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 5500*time.Millisecond)
		defer cancel()
		jobs.RunAll(ctx, slog.New(slog.DiscardHandler), []jobs.Job{{Interval: time.Second, Run: func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}}})
	})
	return int(runCount.Load())
}

func TestJobRunsAgainAfterAnError(t *testing.T) {
	assert.Equal(t, 5, countRuns(t, func(context.Context) error { return errors.New("job error") }))
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	assert.Equal(t, 5, countRuns(t, func(context.Context) error { panic("job panic") }))
}

func TestJobDoesNotOverlapItself(t *testing.T) {
	waitForShutdown := func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	}

	assert.Equal(t, 1, countRuns(t, waitForShutdown))
}
