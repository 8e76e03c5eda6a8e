// Package schema checks JSON against the schemas of the OpenAPI contract.
package schema

import (
	"bytes"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"marguerite/server/api"
)

const maxReasonLength = 300

// Validator is safe for concurrent use. Its errors name a JSON pointer and a rule, never a value.
type Validator struct {
	schemas openapi3.Schemas
	formats openapi3.SchemaValidationOption
}

// NewValidator loads the embedded contract.
func NewValidator() (*Validator, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	formats := openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid":  openapi3.NewCallbackValidator(validateUUID),
		"date":  openapi3.NewCallbackValidator(validateDate),
		"email": openapi3.NewCallbackValidator(validateEmail),
	})
	return &Validator{schemas: contract.Components.Schemas, formats: formats}, nil
}

// Parse decodes document and checks it against the object schema schemaName. It also refuses
// duplicate names, invalid Unicode and U+0000, which neither PostgreSQL nor SQLite stores as text.
func (v *Validator) Parse(schemaName string, document []byte) (map[string]any, error) {
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return nil, describeSyntaxError(err)
	}
	if containsNullCharacter(document) {
		return nil, errors.New("a string contains U+0000")
	}
	if err := v.Validate(schemaName, value); err != nil {
		return nil, err
	}
	object, _ := value.(map[string]any)
	return object, nil
}

// Validate checks a decoded JSON value against the schema schemaName.
func (v *Validator) Validate(schemaName string, value any) error {
	reference, isDefined := v.schemas[schemaName]
	if !isDefined {
		return fmt.Errorf("schema %s is not defined", schemaName)
	}
	err := reference.Value.VisitJSON(value, v.formats)
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		pointer := strings.Join(schemaError.JSONPointer(), "/")
		return fmt.Errorf("%s/%.*s: %.*s", schemaName, maxReasonLength, pointer, maxReasonLength, schemaError.Reason)
	}
	return err
}

func describeSyntaxError(err error) error {
	if syntaxError, isSyntaxError := errors.AsType[*jsontext.SyntacticError](err); isSyntaxError {
		return fmt.Errorf("invalid JSON, invalid Unicode or duplicate name at byte %d", syntaxError.ByteOffset)
	}
	return errors.New("a number is out of range")
}

// containsNullCharacter expects valid JSON, where U+0000 only occurs as an escape sequence.
func containsNullCharacter(document []byte) bool {
	escape := []byte(`\u0000`)
	if !bytes.Contains(document, escape) {
		return false
	}
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, escape)
}
