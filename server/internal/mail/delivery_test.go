package mail_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func listSubjects(messages []servertest.ReceivedMail) (subjects []string) {
	for _, message := range messages {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestScheduledJobDeliversMail(t *testing.T) {
	cluster := servertest.StartCluster(t)

	cluster.SignUp()

	assert.Eventually(t, func() bool { return len(cluster.Relay.TakeMail()) == 1 }, servertest.Timeout, 10*time.Millisecond)
}

func TestAccountMailIsInTheAccountsLanguage(t *testing.T) {
	cluster := servertest.StartCluster(t)
	subjectsByLanguage := map[api.Language][]string{
		api.LanguageEn: {"Confirm your e-mail address", "Reset your password", "Your password was changed", "Your account was deleted"},
		api.LanguageFr: {
			"Confirmez votre adresse e-mail", "Réinitialisez votre mot de passe", "Votre mot de passe a été modifié", "Votre compte a été supprimé",
		},
	}
	for language, expectedSubjects := range subjectsByLanguage {
		client, email := cluster.NewClient(), string(language)+"@example.com"
		client.UseSession(client.Post("/auth/signup", api.SignUpRequest{Email: email, Password: servertest.Password, Language: language}))
		client.Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
		client.ChangePassword(servertest.Password)
		messages := cluster.DeliverMail()
		client.DeleteAccount()
		messages = append(messages, cluster.DeliverMail()...)

		assert.ElementsMatch(t, expectedSubjects, listSubjects(messages))
		for _, message := range messages {
			assert.Equal(t, []string{email}, message.Recipients)
		}
	}
}

func TestDeferredMessageIsRetriedAfterADelay(t *testing.T) {
	cluster := servertest.StartCluster(t)
	cluster.Relay.SetFailureCode(451)
	cluster.SignUp()
	require.Empty(t, cluster.DeliverMail())
	cluster.Relay.SetFailureCode(0)

	cluster.Clock.Advance(time.Minute)

	assert.Len(t, cluster.DeliverMail(), 1)
}

func TestRefusedMessageIsDroppedAndLoggedWithoutItsRecipient(t *testing.T) {
	cluster := servertest.StartCluster(t)
	cluster.Relay.SetFailureCode(550)
	email := cluster.SignUp().Account.Email

	cluster.DeliverMail()

	assert.Zero(t, cluster.CountRows("outbox_messages", "true"))
	assert.Contains(t, cluster.ReadLog(), "code 550")
	assert.NotContains(t, cluster.ReadLog(), email)
}

func TestExpiredCodeIsNotDelivered(t *testing.T) {
	cluster := servertest.StartCluster(t)
	cluster.Relay.SetFailureCode(451)
	cluster.SignUp()
	cluster.DeliverMail()
	cluster.Relay.SetFailureCode(0)

	cluster.Clock.Advance(61 * time.Minute)

	assert.Empty(t, cluster.DeliverMail())
}

func TestConcurrentReplicasDeliverEachMessageOnce(t *testing.T) {
	const messageCount = 20
	cluster := servertest.StartCluster(t)
	otherReplica := cluster.StartReplica()
	client := cluster.SignUpVerified()
	for range messageCount {
		client.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)
	}

	var jobs sync.WaitGroup
	jobs.Go(cluster.RunJobs)
	jobs.Go(otherReplica.RunJobs)
	jobs.Wait()

	assert.Len(t, cluster.DeliverMail(), messageCount)
}

func TestRefusedOrderIsReturnedToTheFlorist(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client, order := cluster.SignUpVerified(), servertest.NewOrder()
	cluster.Relay.RefuseRecipient(order.To)

	client.Post("/mail/order", order).RequireStatus(http.StatusAccepted)

	messages := cluster.DeliverMail()
	require.Equal(t, []string{"Your order was not delivered"}, listSubjects(messages))
	assert.Equal(t, []string{client.Account.Email}, messages[0].Recipients)
	assert.Contains(t, messages[0].Body, order.To)
	assert.Contains(t, messages[0].Body, order.Text)
}

func TestExpiredOrderIsReturnedInTheAccountsLanguage(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUpVerified()
	client.Send(http.MethodPatch, "/account", api.UpdateAccountRequest{Language: api.LanguageFr}).RequireStatus(http.StatusOK)
	cluster.Relay.SetFailureCode(451)
	client.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)
	require.Empty(t, cluster.DeliverMail())

	cluster.Relay.SetFailureCode(0)
	cluster.Clock.Advance(73 * time.Hour)

	assert.Equal(t, []string{"Votre commande n’a pas été remise"}, listSubjects(cluster.DeliverMail()))
}

func TestRefusedNoticeOfAnUndeliveredOrderIsDropped(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUpVerified()
	cluster.Relay.SetFailureCode(550)

	client.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)

	assert.Empty(t, cluster.DeliverMail())
	assert.Zero(t, cluster.CountRows("outbox_messages", "true"))
}
