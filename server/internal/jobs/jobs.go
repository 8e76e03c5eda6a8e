// Package jobs runs recurring work. Every replica runs every job, so a job must tolerate that.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is work that repeats at an Interval of at least one second.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// RunAll schedules jobs until ctx ends, then waits for the running ones. A job never overlaps
// itself, and an error or a panic is logged without stopping its schedule.
func RunAll(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is innermost, because SkipIfStillRunning does not release its slot after a panic.
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
