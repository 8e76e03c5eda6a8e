package schema

import (
	"errors"
	"net/mail"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// kin-openapi accepts any string for a format that has no validator.
var stringFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":  openapi3.NewCallbackValidator(validateUUID),
	"date":  openapi3.NewCallbackValidator(validateDate),
	"email": openapi3.NewCallbackValidator(validateEmail),
})

// validateUUID accepts only the canonical form, because the app compares ids as strings.
func validateUUID(value string) error {
	const canonicalLength = 36
	if len(value) != canonicalLength || uuid.Validate(value) != nil || value != strings.ToLower(value) {
		return errors.New("expected a lower-case UUID")
	}
	return nil
}

func validateDate(value string) error {
	if _, err := time.Parse(time.DateOnly, value); err != nil {
		return errors.New("expected a calendar date as YYYY-MM-DD")
	}
	return nil
}

// validateEmail accepts one address with no display name, and ignores surrounding spaces.
func validateEmail(value string) error {
	trimmed := strings.TrimSpace(value)
	address, err := mail.ParseAddress(trimmed)
	if err != nil || address.Address != trimmed {
		return errors.New("expected one e-mail address")
	}
	return nil
}
