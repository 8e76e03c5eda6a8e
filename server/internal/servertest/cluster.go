package servertest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"marguerite/server/internal/app"
	"marguerite/server/internal/config"
	"marguerite/server/internal/database"
)

// Secret is the JWT_SECRET of every cluster.
const Secret = "0123456789abcdef0123456789abcdef" //nolint:gosec // Only tests use it.

// Cluster is a database, a media directory and an SMTP relay, with the replicas that share them.
// Its embedded Replica is the first one.
type Cluster struct {
	*Replica
	// DB is a connection pool of the test's own.
	DB       *gorm.DB
	Settings config.Server
	Clock    *Clock
	Relay    *Relay

	t       testing.TB
	logFile *os.File
}

// Replica is one running server.
type Replica struct {
	URL string
	// Stop shuts the replica down gracefully and returns the result of Serve.
	Stop func() error

	t   testing.TB
	app *app.App
}

// StartCluster starts one replica. The cluster trusts loopback as a proxy, so that each Client has
// a network address of its own. overrides replace environment variables.
func StartCluster(t testing.TB, overrides ...map[string]string) *Cluster {
	t.Helper()
	gin.SetMode(gin.ReleaseMode)
	environment := map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "4",
		"JWT_SECRET":               Secret,
		"MEDIA_DIRECTORY":          t.TempDir(),
		"TRUSTED_PROXIES":          "127.0.0.1",
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	settings, err := config.Load[config.Server](environment)
	require.NoError(t, err)
	db, err := database.Open(t.Context(), settings.Database)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close(db) })
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })

	cluster := &Cluster{DB: db, Settings: settings, Clock: &Clock{}, Relay: StartRelay(t, config.SecurityNone), t: t, logFile: logFile}
	cluster.Replica = cluster.StartReplica()
	return cluster
}

// StartReplica starts a further server on a free port.
func (c *Cluster) StartReplica() *Replica {
	c.t.Helper()
	server, err := app.New(c.t.Context(), c.Settings, app.Dependencies{
		Router:              gin.New(),
		Logger:              slog.New(slog.NewJSONHandler(c.logFile, nil)),
		MailSender:          c.Relay.Sender,
		Now:                 c.Clock.Now,
		BcryptCost:          bcrypt.MinCost,
		RateLimitMultiplier: 1,
	})
	require.NoError(c.t, err)
	listener := listenOnLoopback(c.t)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.Serve(ctx, listener) }()
	stop := sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	c.t.Cleanup(func() { require.NoError(c.t, stop()) })
	return &Replica{URL: "http://" + listener.Addr().String(), Stop: stop, t: c.t, app: server}
}

// RunJobs runs each recurring job once, without waiting for its schedule.
func (r *Replica) RunJobs() {
	r.t.Helper()
	for _, job := range r.app.ListJobs() {
		require.NoError(r.t, job.Run(r.t.Context()), job.Name)
	}
}

// DeliverMail waits until no message is due, and returns those received since the last call.
func (c *Cluster) DeliverMail() []ReceivedMail {
	c.t.Helper()
	c.RunJobs()
	isDrained := func() bool { return c.CountRows("outbox_messages", "next_attempt_at <= ?", c.Clock.Now()) == 0 }
	require.Eventually(c.t, isDrained, Timeout, 10*time.Millisecond)
	return c.Relay.TakeMail()
}

// ReadLatestCode delivers the mail that is due and returns the code in the last message.
func (c *Cluster) ReadLatestCode() string {
	c.t.Helper()
	messages := c.DeliverMail()
	require.NotEmpty(c.t, messages)
	code := codePattern.FindString(messages[len(messages)-1].Body)
	require.NotEmpty(c.t, code)
	return code
}

// CountRows counts the rows of table that meet condition.
func (c *Cluster) CountRows(table, condition string, arguments ...any) int {
	c.t.Helper()
	var rowCount int64
	require.NoError(c.t, c.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitForBlockedQuery waits until one query is waiting for a row lock.
func (c *Cluster) WaitForBlockedQuery() {
	c.t.Helper()
	isBlocked := func() bool {
		return c.CountRows("pg_stat_activity", "datname = current_database() AND wait_event = 'transactionid'") == 1
	}
	require.Eventually(c.t, isBlocked, Timeout, 10*time.Millisecond)
}

// ReadLog returns what the replicas have logged.
func (c *Cluster) ReadLog() string {
	c.t.Helper()
	text, err := os.ReadFile(c.logFile.Name())
	require.NoError(c.t, err)
	return string(text)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
