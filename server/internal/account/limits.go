package account

import (
	"context"
	"time"

	"marguerite/server/internal/mail"
	"marguerite/server/internal/ratelimit"
)

// A client is a network address. docs/deployment.md lists these rules.
var (
	signUpsPerClient         = ratelimit.Rule{Name: "sign-up/client", Limit: 10, Window: time.Hour}
	signInsPerClient         = ratelimit.Rule{Name: "sign-in/client", Limit: 60, Window: 15 * time.Minute}
	signInsPerClientAndEmail = ratelimit.Rule{Name: "sign-in/client+email", Limit: 10, Window: 15 * time.Minute}
	signInsPerEmail          = ratelimit.Rule{Name: "sign-in/email", Limit: 30, Window: 15 * time.Minute}
	passwordChecksPerAccount = ratelimit.Rule{Name: "password-check/account", Limit: 10, Window: 15 * time.Minute}

	// The window is no longer than a code's lifetime, and each mail repeats the current code. So when
	// a stranger exhausts this rule, the owner already has a valid code.
	codeRequestsPerEmail  = ratelimit.Rule{Name: "code-request/email", Limit: 5, Window: codeLifetime}
	codeRequestsPerClient = ratelimit.Rule{Name: "code-request/client", Limit: 20, Window: time.Hour}
	codeAttemptsPerClient = ratelimit.Rule{Name: "code-attempt/client", Limit: 10, Window: 15 * time.Minute}
	codeAttemptsPerEmail  = ratelimit.Rule{Name: "code-attempt/email", Limit: 50, Window: 15 * time.Minute}
)

// exemptSignInCount is how many attempts of each client bypass signInsPerEmail, so that strangers
// who exhaust that rule cannot lock the owner out.
const exemptSignInCount = 2

func (s *Service) limitSignIn(ctx context.Context, email, client string) error {
	if err := s.Limiter.Enforce(ctx, signInsPerClient, client); err != nil {
		return err
	}
	attemptCount, err := s.Limiter.CountAttempt(ctx, signInsPerClientAndEmail, client+" "+email)
	if err != nil || attemptCount <= exemptSignInCount {
		return err
	}
	return s.Limiter.Enforce(ctx, signInsPerEmail, email)
}

func (s *Service) resetSignInLimit(ctx context.Context, email, client string) error {
	return s.Limiter.Reset(ctx, signInsPerClientAndEmail, client+" "+email)
}

func (s *Service) limitCodeRequest(ctx context.Context, purpose mail.Template, email, client string) error {
	if err := s.Limiter.Enforce(ctx, codeRequestsPerClient, client); err != nil {
		return err
	}
	return s.Limiter.Enforce(ctx, codeRequestsPerEmail, string(purpose)+" "+email)
}

func (s *Service) limitCodeAttempt(ctx context.Context, purpose mail.Template, email, client string) error {
	if err := s.Limiter.Enforce(ctx, codeAttemptsPerClient, client); err != nil {
		return err
	}
	return s.Limiter.Enforce(ctx, codeAttemptsPerEmail, string(purpose)+" "+email)
}
