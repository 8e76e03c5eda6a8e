package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/servertest"
)

func TestReleaseEntryRefusesAMissingOrWeakSecret(t *testing.T) {
	for _, secret := range []string{"", "secret"} {
		environment := map[string]string{"DATABASE_URL": servertest.GenerateDatabaseURL(t), "MEDIA_DIRECTORY": t.TempDir(), "JWT_SECRET": secret}

		assert.ErrorContains(t, runCommand(t.Context(), nil, environment), "JWT_SECRET")
	}
}

func TestReplaceGenerationNeedsOnlyTheDatabaseURL(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	previousID := client.Pull(0).GenerationID

	err := runCommand(t.Context(), []string{"replace-generation"}, map[string]string{"DATABASE_URL": cluster.Settings.DatabaseURL})

	require.NoError(t, err)
	assert.NotEqual(t, previousID, client.Pull(0).GenerationID)
}

func TestUnknownArgumentPrintsTheUsage(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"restore"}, map[string]string{}), "usage")
}
