package importer

import (
	"errors"
	"slices"
	"strings"

	"github.com/goccy/go-yaml"
	"github.com/goccy/go-yaml/ast"
	"github.com/goccy/go-yaml/lexer"
	"github.com/goccy/go-yaml/parser"
	"github.com/goccy/go-yaml/token"
)

const (
	maxYAMLMegabytes = 1
	maxNestingDepth  = 100
	// maxMappingCount bounds the expansion of nested aliases.
	maxMappingCount = 50_000
)

// yamlDocument is read from the syntax tree, because decoding would turn the name 2.10 into "2.1",
// lose row numbers and stop at the first problem.
type yamlDocument struct {
	source       *source
	file         string
	anchors      map[string]ast.Node
	mappingCount int
}

type mappingSchema struct {
	scalarFields []string
	nestedFields []string
}

// mapping is a record of scalar fields, plus the nodes of its nested fields.
type mapping struct {
	record
	document *yamlDocument
	children map[string]ast.Node
}

// readYAML returns the root mapping of a file.
func (source *source) readYAML(file string, schema mappingSchema) (mapping, bool) {
	text, ok := source.readText(file, maxYAMLMegabytes)
	if !ok {
		return mapping{}, false
	}
	// Text pasted from a web page has no-break spaces, which YAML does not count as white space.
	tokens := lexer.Tokenize(strings.ReplaceAll(text, "\u00a0", " "))
	if row, isTooDeep := findDeepNesting(tokens); isTooDeep {
		source.problems.addf(Location{File: file, Row: row}, "lists and mappings are nested too deeply")
		return mapping{}, false
	}
	tree, err := parser.Parse(tokens, 0)
	if err != nil {
		location, message := Location{File: file}, err.Error()
		if syntaxError, ok := errors.AsType[yaml.Error](err); ok && syntaxError.GetToken() != nil {
			location.Row, message = syntaxError.GetToken().Position.Line, syntaxError.GetMessage()
		}
		source.problems.addf(location, "invalid YAML: %.200s", message)
		return mapping{}, false
	}

	documents := slices.DeleteFunc(tree.Docs, func(document *ast.DocumentNode) bool {
		return document.Body == nil || document.Body.Type() == ast.DirectiveType
	})
	if len(documents) != 1 {
		source.problems.addf(Location{File: file}, "expected 1 YAML document, found %d", len(documents))
		return mapping{}, false
	}
	document := &yamlDocument{source: source, file: file, anchors: map[string]ast.Node{}}
	for _, node := range ast.Filter(ast.AnchorType, documents[0].Body) {
		if anchor, ok := node.(*ast.AnchorNode); ok {
			document.anchors[anchor.Name.GetToken().Value] = anchor.Value
		}
	}
	return document.readMapping(documents[0].Body, schema)
}

// findDeepNesting guards the parser, whose memory use is quadratic in the nesting depth.
func findDeepNesting(tokens token.Tokens) (row int, isTooDeep bool) {
	bracketDepth := 0
	for _, current := range tokens {
		switch current.Type {
		case token.SequenceStartType, token.MappingStartType:
			bracketDepth++
		case token.SequenceEndType, token.MappingEndType:
			bracketDepth = max(bracketDepth-1, 0)
		}
		if bracketDepth > maxNestingDepth || (current.Type == token.SequenceEntryType && current.Position.Column > maxNestingDepth) {
			return current.Position.Line, true
		}
	}
	return 0, false
}

func (document *yamlDocument) readMapping(node ast.Node, schema mappingSchema) (mapping, bool) {
	knownFields := slices.Concat(schema.scalarFields, schema.nestedFields)
	mappingNode, ok := document.resolveNode(node).(*ast.MappingNode)
	if !ok {
		document.source.problems.addf(document.locateNode(node),
			"expected a mapping with the fields %s", strings.Join(knownFields, ", "))
		return mapping{}, false
	}

	result := mapping{
		record:   document.source.newRecord(document.locateNode(mappingNode), "."),
		document: document,
		children: map[string]ast.Node{},
	}
	fields := map[string]bool{}
	for _, entry := range mappingNode.Values {
		location := document.locateNode(entry.Key).withColumn(entry.Key.GetToken().Value)
		field := findName(location.Column, knownFields)
		switch {
		case field == "":
			result.problems.addf(location, "unknown field; expected one of %s", strings.Join(knownFields, ", "))
		case fields[field]:
			result.problems.addf(location, "field appears more than once")
		default:
			result.setField(field, document.resolveNode(entry.Value), location, schema)
		}
		fields[field] = true
	}
	return result, true
}

func (parent mapping) setField(field string, value ast.Node, location Location, schema mappingSchema) {
	if value.Type() == ast.NullType {
		return
	}
	if slices.Contains(schema.nestedFields, field) {
		parent.children[field] = value
		return
	}
	switch value := value.(type) {
	case *ast.LiteralNode:
		parent.setValue(field, value.Value.Value, location.Row)
	case *ast.StringNode, *ast.IntegerNode, *ast.FloatNode, *ast.BoolNode:
		parent.setValue(field, value.GetToken().Value, location.Row)
	default:
		parent.problems.addf(location, "expected a single value, found %s", value.Type().YAMLName())
	}
}

// getMapping returns the required mapping in field.
func (parent mapping) getMapping(field string, schema mappingSchema) (child mapping, ok bool) {
	node, ok := parent.children[field]
	if !ok {
		parent.reportf(field, "value is required")
		return child, false
	}
	return parent.document.readMapping(node, schema)
}

// getMappings returns the optional list of mappings in field.
func (parent mapping) getMappings(field string, schema mappingSchema) (children []mapping) {
	node, ok := parent.children[field]
	if !ok {
		return nil
	}
	sequence, ok := node.(*ast.SequenceNode)
	if !ok {
		parent.problems.addf(parent.document.locateNode(node).withColumn(field),
			`expected a list, with "- " before each item`)
		return nil
	}
	for _, item := range sequence.Values {
		if !parent.document.countMapping() {
			break
		}
		if child, ok := parent.document.readMapping(item, schema); ok {
			children = append(children, child)
		}
	}
	return children
}

// countMapping reports whether one more mapping is within maxMappingCount.
func (document *yamlDocument) countMapping() bool {
	document.mappingCount++
	if document.mappingCount == maxMappingCount+1 {
		document.source.problems.addf(Location{File: document.file}, "file exceeds the limit of %d list items", maxMappingCount)
	}
	return document.mappingCount <= maxMappingCount
}

func (document *yamlDocument) resolveNode(node ast.Node) ast.Node {
	switch node := node.(type) {
	case *ast.AnchorNode:
		return node.Value
	case *ast.AliasNode:
		if target, ok := document.anchors[node.Value.GetToken().Value]; ok {
			return target
		}
	}
	return node
}

func (document *yamlDocument) locateNode(node ast.Node) Location {
	return Location{File: document.file, Row: node.GetToken().Position.Line}
}
