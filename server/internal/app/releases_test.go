package app_test

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

// release is the expected.json that scripts/saveReleaseDatabases.js writes beside a dump.
type release struct {
	SavedAt      time.Time
	JWTSecret    string
	Session      api.Session
	Password     string
	ImagePath    string
	GenerationID uuid.UUID
	Records      []servertest.Record
}

func readFile(t *testing.T, directory, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(directory, name)) //nolint:gosec // A path under testdata.
	require.NoError(t, err)
	return content
}

func restoreDump(t *testing.T, dump []byte) (databaseURL string) {
	t.Helper()
	databaseURL = servertest.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), string(dump))
	require.NoError(t, err)
	return databaseURL
}

// startRelease starts the current server on the data in directory, two hours after it was saved.
func startRelease(t *testing.T, directory string) (cluster *servertest.Cluster, expected release) {
	t.Helper()
	require.NoError(t, json.Unmarshal(readFile(t, directory, "expected.json"), &expected))
	mediaDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(mediaDirectory, os.DirFS(filepath.Join(directory, "media"))))
	cluster = servertest.StartCluster(t, map[string]string{
		"DATABASE_URL":    restoreDump(t, readFile(t, directory, "database.sql")),
		"JWT_SECRET":      expected.JWTSecret,
		"MEDIA_DIRECTORY": mediaDirectory,
	})
	cluster.Clock.Advance(time.Until(expected.SavedAt) + 2*time.Hour)
	return cluster, expected
}

func TestDatabaseOfEachReleaseOpensWhole(t *testing.T) {
	directories, err := filepath.Glob("testdata/releases/*")
	require.NoError(t, err)
	require.NotEmpty(t, directories)

	for _, directory := range directories {
		t.Run(filepath.Base(directory), func(t *testing.T) {
			cluster, expected := startRelease(t, directory)
			client := cluster.NewClient()
			client.Header.Set("Authorization", "Bearer "+expected.Session.Token)
			// No release has a later schema version, so none refuses this one.
			client.Header.Set("X-Schema-Version", "10000")

			account := servertest.Decode[api.Account](client.Get("/account").RequireStatus(http.StatusOK))
			page := client.Pull(0)
			messages := cluster.DeliverMail()

			assert.Equal(t, expected.Session.Account, account)
			assert.Equal(t, expected.Records, page.Records)
			assert.Equal(t, expected.GenerationID, page.GenerationID)
			require.Len(t, messages, 1)
			assert.Equal(t, "Queued order", messages[0].Subject)
			client.Get(expected.ImagePath + "?page=1").RequireStatus(http.StatusOK)
			client.PostSignIn(account.Email, expected.Password).RequireStatus(http.StatusOK)
		})
	}
}
