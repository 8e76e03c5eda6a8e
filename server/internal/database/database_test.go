package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/config"
	"marguerite/server/internal/database"
	"marguerite/server/internal/database/provision"
	"marguerite/server/internal/servertest"
)

func TestReplicasCanCreateAndMigrateADatabaseTogether(t *testing.T) {
	settings := config.Database{DatabaseURL: servertest.GenerateDatabaseURL(t), MaxConnections: 2}
	const replicaCount = 3
	results := make(chan error, replicaCount)
	startReplica := func() error {
		if err := provision.CreateIfMissing(t.Context(), settings.DatabaseURL); err != nil {
			return err
		}
		db, err := database.Open(t.Context(), settings)
		if err != nil {
			return err
		}
		defer database.Close(db)
		return db.Exec("SELECT FROM generation").Error
	}

	for range replicaCount {
		go func() { results <- startReplica() }()
	}

	for range replicaCount {
		assert.NoError(t, <-results)
	}
}

func TestOpenFailsOnAMissingDatabase(t *testing.T) {
	_, err := database.Open(t.Context(), config.Database{DatabaseURL: servertest.GenerateDatabaseURL(t), MaxConnections: 2})

	assert.ErrorContains(t, err, "does not exist")
}

func TestInvalidURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := database.ParseURL("postgres://marguerite:" + servertest.Secret + "@localhost:port/marguerite")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), servertest.Secret)
}
