package account_test

import (
	"net/http"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func TestDeleteAccountRequiresThePassword(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	response := client.Send(http.MethodDelete, "/account", api.DeleteAccountRequest{Password: "wrong password"})

	response.RequireError(http.StatusForbidden, api.ErrorCodeWrongPassword)
	client.Get("/account").RequireStatus(http.StatusOK)
}

func TestDeleteAccountRemovesEveryRowAndFile(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUpVerified()
	cluster.Relay.SetFailureCode(451)
	client.Push(servertest.NewFixedCost("Rent"))
	client.Upload(uuid.NewString(), "1", servertest.NewJPEG(100, 1)).RequireStatus(http.StatusOK)
	client.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)
	requestReset(client, client.Account.Email).RequireStatus(http.StatusNoContent)

	client.DeleteAccount()

	var tables []string
	columns := cluster.DB.Table("information_schema.columns").Where("table_schema = 'public' AND column_name = 'account_id'")
	require.NoError(t, columns.Pluck("table_name", &tables).Error)
	require.Contains(t, tables, "records")
	for _, table := range tables {
		assert.Zero(t, cluster.CountRows(table, "account_id = ?", client.Account.ID), table)
	}
	assert.Zero(t, cluster.CountRows("accounts", "true"))
	assert.NoDirExists(t, filepath.Join(cluster.Settings.MediaDirectory, client.Account.ID.String()))
}

func TestPushDuringDeletionLeavesNoRecord(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	client.Push(servertest.NewFixedCost("Rent"))
	var writers sync.WaitGroup
	for range 3 {
		writers.Go(func() {
			status := http.StatusOK
			for status == http.StatusOK {
				status = client.Post("/sync/push", servertest.EncodeBatch(servertest.NewFixedCost("Rent").Encode())).Status
			}
			assert.Equal(t, http.StatusUnauthorized, status)
		})
	}

	client.DeleteAccount()
	writers.Wait()

	assert.Zero(t, cluster.CountRows("records", "true"))
}

func TestEmailOfADeletedAccountStartsEmpty(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	client.Push(servertest.NewFixedCost("Rent"))
	client.DeleteAccount()

	request := api.SignUpRequest{Email: client.Account.Email, Password: servertest.Password, Language: api.LanguageEn}
	client.UseSession(client.Post("/auth/signup", request).RequireStatus(http.StatusCreated))

	assert.Empty(t, client.Pull(0).Records)
}
