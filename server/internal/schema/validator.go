// Package schema checks JSON against the schemas of the OpenAPI contract.
//
// It reads a document's tokens once and builds no tree, because decoding into maps for kin-openapi's
// validator took most of the time of a large push. The tests compare the verdicts of the two.
package schema

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json/jsontext"

	"marguerite/server/api"
)

// Validator is safe for concurrent use.
type Validator struct {
	rules    map[string]*rule
	decoders sync.Pool
}

// NewValidator compiles the embedded contract. It fails on a keyword that it would not enforce.
func NewValidator() (*Validator, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	validator := &Validator{rules: map[string]*rule{}}
	validator.decoders.New = func() any { return new(jsontext.Decoder) }
	for name, reference := range contract.Components.Schemas {
		if validator.rules[name], err = compileRule(reference.Value); err != nil {
			return nil, fmt.Errorf("compile schema %s: %w", name, err)
		}
	}
	return validator, nil
}

// Validate checks document against the schema schemaName. It also refuses duplicate names, invalid
// Unicode and U+0000, which neither PostgreSQL nor SQLite stores as text. Its error names a JSON
// pointer and a rule, never a value.
func (v *Validator) Validate(schemaName string, document []byte) error {
	return v.checkDocument(schemaName, document, (*rule).checkValue)
}

// VisitObject is Validate for an object schema. It also calls visit with the JSON of each valid
// top-level property, which saves the caller from decoding the document again.
func (v *Validator) VisitObject(schemaName string, document []byte, visit func(name string, value jsontext.Value)) error {
	return v.checkDocument(schemaName, document, func(root *rule, decoder *jsontext.Decoder) error {
		if decoder.PeekKind() != '{' {
			return errors.New("expected type object")
		}
		return root.checkObject(decoder, func(name string, start, end int64) {
			visit(name, bytes.TrimLeft(document[start:end], ": \t\r\n"))
		})
	})
}

func (v *Validator) checkDocument(schemaName string, document []byte, check func(*rule, *jsontext.Decoder) error) error {
	root, isDefined := v.rules[schemaName]
	if !isDefined {
		return fmt.Errorf("schema %s is not defined", schemaName)
	}
	decoder := v.decoders.Get().(*jsontext.Decoder)
	defer v.decoders.Put(decoder)
	// checkObject finds duplicate names at no cost.
	decoder.Reset(bytes.NewBuffer(document), jsontext.AllowDuplicateNames(true))

	if err := check(root, decoder); err != nil {
		return fmt.Errorf("%s%.200s: %w", schemaName, decoder.StackPointer(), hideSyntaxDetails(err))
	}
	if _, err := decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return fmt.Errorf("%s: expected one JSON value", schemaName)
	}
	return nil
}

// hideSyntaxDetails replaces the decoder's message, which quotes the input.
func hideSyntaxDetails(err error) error {
	if syntaxError, isSyntaxError := errors.AsType[*jsontext.SyntacticError](err); isSyntaxError {
		return fmt.Errorf("invalid JSON or Unicode at byte %d", syntaxError.ByteOffset)
	}
	return err
}
