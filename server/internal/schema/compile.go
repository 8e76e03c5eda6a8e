package schema

import (
	"fmt"
	"maps"
	"math"
	"regexp"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json"
)

// maxPropertyCount is the width of the bit sets that track an object's properties.
const maxPropertyCount = 64

var supportedKeywords = []string{
	"type", "nullable", "description", "x-go-type",
	"format", "enum", "pattern", "minLength", "maxLength",
	"minimum", "maximum", "exclusiveMinimum",
	"items", "maxItems",
	"properties", "required", "additionalProperties",
}

// rule is a compiled schema. Only the fields for its type are set.
type rule struct {
	schemaType string
	isNullable bool

	minLength, maxLength uint64
	enum                 []string
	pattern              *regexp.Regexp
	validateFormat       func(string) error

	minimum, maximum   float64
	isMinimumExclusive bool

	items    *rule
	maxItems uint64

	// An object either lists all its properties, or lists none and is free-form.
	properties []property
	// indexByName locates a property in properties, and its bit in requiredSet.
	indexByName map[string]int
	requiredSet uint64
}

type property struct {
	name string
	rule *rule
}

func compileRule(schema *openapi3.Schema) (*rule, error) {
	if err := checkKeywords(schema); err != nil {
		return nil, err
	}
	compiled := &rule{schemaType: schema.Type.Slice()[0], isNullable: schema.Nullable}
	var err error
	switch compiled.schemaType {
	case openapi3.TypeString:
		err = compiled.compileString(schema)
	case openapi3.TypeNumber, openapi3.TypeInteger:
		compiled.minimum = getLimit(schema.Min, -math.MaxFloat64)
		compiled.maximum = getLimit(schema.Max, math.MaxFloat64)
		compiled.isMinimumExclusive = schema.ExclusiveMin.IsTrue()
	case openapi3.TypeArray:
		compiled.maxItems = getLimit(schema.MaxItems, math.MaxUint64)
		compiled.items, err = compileRule(schema.Items.Value)
	case openapi3.TypeObject:
		err = compiled.compileObject(schema)
	}
	return compiled, err
}

func (r *rule) compileString(schema *openapi3.Schema) (err error) {
	r.minLength, r.maxLength = schema.MinLength, getLimit(schema.MaxLength, math.MaxUint64)
	for _, value := range schema.Enum {
		if text, isString := value.(string); isString {
			r.enum = append(r.enum, text)
		}
	}
	var isKnownFormat bool
	if r.validateFormat, isKnownFormat = formatValidators[schema.Format]; !isKnownFormat {
		return fmt.Errorf("format %s is not supported", schema.Format)
	}
	if schema.Pattern != "" {
		r.pattern, err = regexp.Compile(schema.Pattern)
	}
	return err
}

func (r *rule) compileObject(schema *openapi3.Schema) error {
	isClosed := schema.AdditionalProperties.Has != nil && !*schema.AdditionalProperties.Has
	propertyCount := len(schema.Properties)
	if isClosed != (propertyCount > 0) || schema.AdditionalProperties.Schema != nil || propertyCount > maxPropertyCount {
		return fmt.Errorf("an object must be free-form, or have 1 to %d properties and additionalProperties false", maxPropertyCount)
	}
	r.indexByName = map[string]int{}
	for index, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		propertyRule, err := compileRule(schema.Properties[name].Value)
		if err != nil {
			return fmt.Errorf("property %s: %w", name, err)
		}
		r.properties = append(r.properties, property{name: name, rule: propertyRule})
		r.indexByName[name] = index
		if slices.Contains(schema.Required, name) {
			r.requiredSet |= 1 << index
		}
	}
	return nil
}

func checkKeywords(schema *openapi3.Schema) error {
	encoded, err := schema.MarshalJSON()
	if err != nil {
		return err
	}
	var keywords map[string]any
	if err := json.Unmarshal(encoded, &keywords); err != nil {
		return err
	}
	for keyword := range keywords {
		if !slices.Contains(supportedKeywords, keyword) {
			return fmt.Errorf("keyword %s is not supported", keyword)
		}
	}
	if len(schema.Type.Slice()) != 1 || (schema.Enum != nil && !schema.Type.Is(openapi3.TypeString)) {
		return fmt.Errorf("a schema needs one type, which is string for an enum, got %v", schema.Type.Slice())
	}
	return nil
}

func getLimit[Number uint64 | float64](limit *Number, defaultLimit Number) Number {
	if limit == nil {
		return defaultLimit
	}
	return *limit
}
