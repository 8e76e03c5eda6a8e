// Package schema checks JSON against the schemas of the OpenAPI contract, with kin-openapi.
// Its errors name a position and a rule, never a value, because they are sent to clients.
package schema

import (
	"bytes"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"marguerite/server/api"
)

// Validator is safe for concurrent use.
type Validator struct {
	schemas openapi3.Schemas
}

// LoadValidator parses the embedded contract, once for each process.
var LoadValidator = sync.OnceValues(func() (*Validator, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return &Validator{schemas: contract.Components.Schemas}, nil
})

// DecodeObject returns document if it meets the object schema schemaName. It also refuses duplicate
// names, invalid Unicode and U+0000, which neither PostgreSQL nor SQLite stores as text.
func (v *Validator) DecodeObject(schemaName string, document []byte) (map[string]any, error) {
	var value any
	if err := json.Unmarshal(document, &value); err != nil {
		return nil, describeDecodingError(schemaName, err)
	}
	if containsNullCharacter(document) {
		return nil, fmt.Errorf("%s: a string contains U+0000", schemaName)
	}
	if err := v.Validate(schemaName, value); err != nil {
		return nil, err
	}
	return value.(map[string]any), nil
}

// Validate checks a decoded value against the schema schemaName.
func (v *Validator) Validate(schemaName string, value any) error {
	reference, isDefined := v.schemas[schemaName]
	if !isDefined {
		return fmt.Errorf("schema %s is not defined", schemaName)
	}
	err := reference.Value.VisitJSON(value, stringFormats)
	if violation, isViolation := errors.AsType[*openapi3.SchemaError](err); isViolation {
		// Reason can quote the name of an unknown property, which has no length limit.
		return fmt.Errorf("%s/%s: %.300s", schemaName, strings.Join(violation.JSONPointer(), "/"), violation.Reason)
	}
	return err
}

// containsNullCharacter takes valid JSON, in which U+0000 is always escaped.
func containsNullCharacter(document []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}

// describeDecodingError replaces the decoder's message, which quotes the input.
func describeDecodingError(schemaName string, err error) error {
	if syntaxError, isSyntaxError := errors.AsType[*jsontext.SyntacticError](err); isSyntaxError {
		return fmt.Errorf("%s: invalid JSON, invalid Unicode or a duplicate name at byte %d", schemaName, syntaxError.ByteOffset)
	}
	return fmt.Errorf("%s: a number is out of range", schemaName)
}
