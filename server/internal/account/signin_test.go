package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func TestSignUpReturnsAWorkingSession(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()
	request := api.SignUpRequest{Email: "elise@example.com", Password: servertest.Password, Language: api.LanguageFr}

	client.UseSession(client.Post("/auth/signup", request).RequireStatus(http.StatusCreated))

	expected := api.Account{ID: client.Account.ID, Email: "elise@example.com", Language: api.LanguageFr}
	assert.Equal(t, expected, servertest.Decode[api.Account](client.Get("/account")))
}

func TestSignUpRefusesATakenEmailInAnyCase(t *testing.T) {
	cluster := servertest.StartCluster(t)
	email := " " + strings.ToUpper(cluster.SignUp().Account.Email) + " "

	response := cluster.NewClient().Post("/auth/signup", api.SignUpRequest{Email: email, Password: servertest.Password, Language: api.LanguageEn})

	response.RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignUpRefusesInvalidFields(t *testing.T) {
	cluster := servertest.StartCluster(t)
	requests := []api.SignUpRequest{
		{Email: "elise", Password: servertest.Password, Language: api.LanguageEn},
		{Email: "elise@example.com", Password: "1234567", Language: api.LanguageEn},
		{Email: "elise@example.com", Password: strings.Repeat("é", 37), Language: api.LanguageEn},
		{Email: "elise@example.com", Password: servertest.Password, Language: "de"},
	}
	for _, request := range requests {
		cluster.NewClient().Post("/auth/signup", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	assert.Zero(t, cluster.CountRows("accounts", "true"))
}

func TestSignInIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()

	response := cluster.NewClient().PostSignIn("  "+strings.ToUpper(owner.Account.Email)+" ", servertest.Password)

	assert.Equal(t, owner.Account, servertest.Decode[api.Session](response).Account)
}

func TestSignInAnswersAnUnknownEmailLikeAWrongPassword(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()

	wrongPassword := owner.PostSignIn(owner.Account.Email, "wrong password").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	unknownEmail := owner.PostSignIn("unknown@example.com", "wrong password").RequireStatus(http.StatusUnauthorized)

	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestUpdateAccountSetsTheLanguage(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	client.Send(http.MethodPatch, "/account", api.UpdateAccountRequest{Language: api.LanguageFr}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.LanguageFr, servertest.Decode[api.Account](client.Get("/account")).Language)
}
