package schema

import (
	"bytes"
	"errors"
	"fmt"
	"math"
	"math/bits"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json/jsontext"
)

// checkValue consumes the decoder's next value. It recurses only as deep as the schema does.
func (r *rule) checkValue(decoder *jsontext.Decoder) error {
	kind := decoder.PeekKind()
	if kind == '{' && r.properties != nil {
		return r.checkObject(decoder, nil)
	}
	if kind == '[' && r.items != nil {
		return r.checkArray(decoder)
	}
	value, err := decoder.ReadValue()
	switch {
	case err != nil:
		return err
	case kind == '"' && r.schemaType == openapi3.TypeString:
		return r.checkString(string(Unquote(value)))
	case kind == '0' && (r.schemaType == openapi3.TypeNumber || r.schemaType == openapi3.TypeInteger):
		return r.checkNumber(value)
	case (kind == 't' || kind == 'f') && r.schemaType == openapi3.TypeBoolean,
		kind == '{' && r.schemaType == openapi3.TypeObject,
		kind == 'n' && r.isNullable:
		return nil
	default:
		return fmt.Errorf("expected type %s", r.schemaType)
	}
}

// checkObject calls visit, if not nil, with the input offsets that enclose each property's colon and value.
func (r *rule) checkObject(decoder *jsontext.Decoder, visit func(name string, start, end int64)) error {
	if _, err := decoder.ReadToken(); err != nil {
		return err
	}
	var presentSet uint64
	for decoder.PeekKind() != '}' {
		name, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		index, isKnown := r.indexByName[string(Unquote(name))]
		if !isKnown || presentSet&(1<<index) != 0 {
			return errors.New("property is unknown or repeated")
		}
		presentSet |= 1 << index
		start := decoder.InputOffset()
		if err := r.properties[index].rule.checkValue(decoder); err != nil {
			return err
		}
		if visit != nil {
			visit(r.properties[index].name, start, decoder.InputOffset())
		}
	}
	if _, err := decoder.ReadToken(); err != nil {
		return err
	}
	if missingSet := r.requiredSet &^ presentSet; missingSet != 0 {
		return fmt.Errorf("property %s is missing", r.properties[bits.TrailingZeros64(missingSet)].name)
	}
	return nil
}

func (r *rule) checkArray(decoder *jsontext.Decoder) error {
	if _, err := decoder.ReadToken(); err != nil {
		return err
	}
	for itemCount := uint64(0); decoder.PeekKind() != ']'; itemCount++ {
		if itemCount == r.maxItems {
			return fmt.Errorf("expected at most %d items", r.maxItems)
		}
		if err := r.items.checkValue(decoder); err != nil {
			return err
		}
	}
	_, err := decoder.ReadToken()
	return err
}

func (r *rule) checkString(text string) error {
	length := uint64(utf8.RuneCountInString(text)) //nolint:gosec // A count is never negative.
	switch {
	case length < r.minLength || length > r.maxLength:
		return fmt.Errorf("expected %d to %d characters, got %d", r.minLength, r.maxLength, length)
	case strings.IndexByte(text, 0) >= 0:
		return errors.New("string contains U+0000")
	case r.enum != nil && !slices.Contains(r.enum, text):
		return fmt.Errorf("expected one of %v", r.enum)
	case r.pattern != nil && !r.pattern.MatchString(text):
		return fmt.Errorf("expected a match for %s", r.pattern)
	case r.validateFormat != nil:
		return r.validateFormat(text)
	}
	return nil
}

func (r *rule) checkNumber(value jsontext.Value) error {
	number, err := strconv.ParseFloat(string(value), 64)
	switch {
	case err != nil || number < r.minimum || number > r.maximum:
		return fmt.Errorf("expected a number from %g to %g", r.minimum, r.maximum)
	case r.isMinimumExclusive && number == r.minimum:
		return fmt.Errorf("expected a number above %g", r.minimum)
	case r.schemaType == openapi3.TypeInteger && number != math.Trunc(number):
		return errors.New("expected an integer")
	}
	return nil
}

// Unquote returns the text of a JSON string that has passed validation. It may alias value.
func Unquote(value jsontext.Value) []byte {
	if bytes.IndexByte(value, '\\') < 0 {
		return value[1 : len(value)-1]
	}
	text, _ := jsontext.AppendUnquote(nil, value)
	return text
}
