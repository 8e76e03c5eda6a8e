// Package servertest runs real servers for tests: PostgreSQL, HTTP and SMTP, with nothing mocked.
package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"marguerite/server/internal/database/provision"
)

// Timeout bounds every wait for something that must happen.
const Timeout = 20 * time.Second

// GenerateDatabaseURL names a database that does not exist yet, on the PostgreSQL server of
// DATABASE_URL, and drops it when the test ends.
func GenerateDatabaseURL(t testing.TB) string {
	t.Helper()
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres"))
	require.NoError(t, err)
	address.Path = "marguerite_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() { require.NoError(t, provision.Drop(context.Background(), address.String())) })
	return address.String()
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := GenerateDatabaseURL(t)
	require.NoError(t, provision.CreateIfMissing(t.Context(), databaseURL), "the tests need PostgreSQL: start it, or set DATABASE_URL")
	return databaseURL
}

// Clock is the real time plus an offset that a test can raise.
type Clock struct {
	offset atomic.Int64
}

// Now returns the shifted time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
