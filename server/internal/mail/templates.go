package mail

import (
	"embed"
	"fmt"
	"strings"
	"text/template"

	"marguerite/server/api"
)

// Template names a file under templates/<language>: a subject line, an empty line, then the body.
type Template string

// The messages about an account. The first two take a code, and the last takes the order's Message.
const (
	EmailVerification Template = "email_verification"
	PasswordReset     Template = "password_reset"
	PasswordChanged   Template = "password_changed"
	AccountDeleted    Template = "account_deleted"
	orderUndelivered  Template = "order_undelivered"
)

//go:embed templates
var templateFiles embed.FS

func renderTemplate(name Template, language api.Language, data any) (subject, body string, err error) {
	parsed, err := template.ParseFS(templateFiles, fmt.Sprintf("templates/%s/%s.txt", language, name))
	if err != nil {
		return "", "", fmt.Errorf("parse mail template: %w", err)
	}
	var text strings.Builder
	if err := parsed.Execute(&text, data); err != nil {
		return "", "", fmt.Errorf("render mail template: %w", err)
	}
	subject, body, _ = strings.Cut(text.String(), "\n")
	return strings.TrimSpace(subject), strings.TrimLeft(body, "\r\n"), nil
}
