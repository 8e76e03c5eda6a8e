package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/getkin/kin-openapi/openapi3"

	"marguerite/server/api"
	"marguerite/server/internal/realtime"
	"marguerite/server/internal/servertest"
)

// tenants is an owner with data on every route, and another account that knows the owner's ids.
type tenants struct {
	cluster      *servertest.Cluster
	owner, other *servertest.Client
	record       servertest.Record
	order        api.OrderMailRequest
	imageID      string
}

// listOperations returns "METHOD /path" for the contract's operations that need a session, or not.
func listOperations(t *testing.T, needsSession bool) (operations []string) {
	t.Helper()
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if (operation.Security == nil) == needsSession {
				operations = append(operations, method+" "+path)
			}
		}
	}
	return operations
}

// readOwnerState returns every row of the owner, and the owner's image.
func (s tenants) readOwnerState(t *testing.T) map[string]any {
	t.Helper()
	state := map[string]any{"image": s.owner.Get("/media/" + s.imageID).RequireStatus(http.StatusOK).Body}
	columnByTable := map[string]string{
		"accounts": "id", "sessions": "account_id", "account_codes": "account_id",
		"records": "account_id", "media_pages": "account_id", "order_mails": "account_id",
	}
	for table, column := range columnByTable {
		var rows []map[string]any
		require.NoError(t, s.cluster.DB.Table(table).Where(column+" = ?", s.owner.Account.ID).Find(&rows).Error)
		state[table] = rows
	}
	return state
}

// isolationChecks has the other account call each operation, and checks what that account observes.
var isolationChecks = map[string]func(*testing.T, tenants){
	"GET /health": func(t *testing.T, s tenants) {
		assert.JSONEq(t, `{"status":"ok"}`, string(s.other.Get("/health").Body))
	},
	"POST /auth/signup": func(_ *testing.T, s tenants) {
		request := api.SignUpRequest{Email: s.owner.Account.Email, Password: "other password", Language: api.LanguageFr}
		s.other.Post("/auth/signup", request).RequireStatus(http.StatusConflict)
	},
	"POST /auth/signin": func(_ *testing.T, s tenants) {
		s.other.ChangePassword("other password")
		s.other.PostSignIn(s.owner.Account.Email, "other password").RequireStatus(http.StatusUnauthorized)
	},
	"POST /auth/signout": func(_ *testing.T, s tenants) {
		s.other.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)
	},
	"POST /auth/password-reset": func(t *testing.T, s tenants) {
		s.other.Post("/auth/password-reset", api.PasswordResetRequest{Email: s.other.Account.Email})
		assert.Equal(t, []string{s.other.Account.Email}, s.cluster.DeliverMail()[0].Recipients)
	},
	"POST /auth/password-reset/confirm": func(_ *testing.T, s tenants) {
		s.other.Post("/auth/password-reset", api.PasswordResetRequest{Email: s.other.Account.Email})
		request := api.ConfirmPasswordResetRequest{Email: s.owner.Account.Email, Code: s.cluster.ReadLatestCode(), NewPassword: "other password"}
		s.other.Post("/auth/password-reset/confirm", request).RequireStatus(http.StatusBadRequest)
	},
	"GET /account": func(t *testing.T, s tenants) {
		assert.Equal(t, s.other.Account.ID, servertest.Decode[api.Account](s.other.Get("/account")).ID)
	},
	"PATCH /account": func(_ *testing.T, s tenants) {
		s.other.Send(http.MethodPatch, "/account", api.UpdateAccountRequest{Language: api.LanguageFr}).RequireStatus(http.StatusOK)
	},
	"DELETE /account":        func(_ *testing.T, s tenants) { s.other.DeleteAccount() },
	"POST /account/password": func(_ *testing.T, s tenants) { s.other.ChangePassword("other password") },
	"POST /account/email-verification": func(_ *testing.T, s tenants) {
		s.cluster.SignUp().Post("/account/email-verification", nil).RequireStatus(http.StatusNoContent)
	},
	"POST /account/email-verification/confirm": func(_ *testing.T, s tenants) {
		unverified := s.cluster.SignUp()
		s.cluster.SignUp()
		request := api.ConfirmEmailRequest{Code: s.cluster.ReadLatestCode()}
		unverified.Post("/account/email-verification/confirm", request).RequireStatus(http.StatusBadRequest)
	},
	"POST /sync/push": func(t *testing.T, s tenants) {
		s.other.Header.Set("X-Schema-Version", "2")
		earlier := s.record.Revise("Earlier", 1)
		assert.Equal(t, api.PushResultStatusAccepted, s.other.Push(earlier).Results[0].Status)
		assert.JSONEq(t, earlier.Encode(), string(*s.other.Push(earlier).Results[0].Record))
		s.other.Push(s.record.Revise("Later", s.record.UpdatedAt+1))
	},
	"GET /sync/pull": func(t *testing.T, s tenants) {
		own := servertest.NewFixedCost("Own")
		s.other.Push(own)
		s.other.Header.Set("X-Schema-Version", "2")
		assert.Equal(t, []servertest.Record{own}, s.other.Pull(0).Records)
	},
	"GET /sync/live": func(_ *testing.T, s tenants) {
		otherSocket, ownerSocket := s.other.OpenSocket(), s.owner.OpenSocket()
		s.owner.Push(s.record)
		ownerSocket.RequireChanged()
		s.other.Post("/auth/signout", nil)
		otherSocket.RequireClosed(realtime.CloseSessionEnded)
	},
	"POST /media": func(_ *testing.T, s tenants) {
		s.other.Upload(s.imageID, "1", servertest.NewJPEG(200, 2)).RequireStatus(http.StatusOK)
	},
	"GET /media/{id}": func(_ *testing.T, s tenants) {
		s.other.Get("/media/"+s.imageID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	},
	"POST /mail/order": func(t *testing.T, s tenants) {
		s.other.Post("/mail/order", s.order).RequireStatus(http.StatusAccepted)
		assert.Equal(t, s.other.Account.Email, s.cluster.DeliverMail()[0].Header.Get("Reply-To"))
	},
}

func TestOneAccountCannotReadOrChangeAnother(t *testing.T) {
	for _, operation := range append(listOperations(t, true), listOperations(t, false)...) {
		t.Run(operation, func(t *testing.T) {
			require.Contains(t, isolationChecks, operation, "every operation needs an isolation check")
			cluster := servertest.StartCluster(t)
			s := tenants{
				cluster: cluster,
				owner:   cluster.SignUpVerified(),
				other:   cluster.SignUpVerified(),
				record:  servertest.NewFixedCost("Rent"),
				order:   servertest.NewOrder(),
				imageID: uuid.NewString(),
			}
			s.owner.Push(s.record)
			s.owner.Upload(s.imageID, "1", servertest.NewJPEG(100, 1))
			s.owner.Post("/mail/order", s.order).RequireStatus(http.StatusAccepted)
			cluster.DeliverMail()
			expected := s.readOwnerState(t)

			isolationChecks[operation](t, s)

			assert.Equal(t, expected, s.readOwnerState(t))
		})
	}
}

func TestOperationsThatNeedASessionRefuseAMissingOrInvalidToken(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()

	for _, authorization := range []string{"", "Bearer", "Bearer invalid", "Basic YTpi"} {
		client.Header.Set("Authorization", authorization)
		for _, operation := range listOperations(t, true) {
			method, path, _ := strings.Cut(strings.Replace(operation, "{id}", uuid.NewString(), 1), " ")
			client.Send(method, path, nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	}
}
