package floorplan

import (
	"strings"

	"github.com/andybalholm/cascadia"
	"github.com/tdewolff/parse/v2"
	"github.com/tdewolff/parse/v2/css"
)

type declaration struct {
	name, value string
	isImportant bool
}

type styleRule struct {
	selector     cascadia.Sel
	declarations []declaration
}

// parseStylesheet returns one rule per selector. It skips at-rules and invalid selectors.
func parseStylesheet(source string) []styleRule {
	var rules []styleRule
	parser := css.NewParser(parse.NewInputString(source), false)
	atRuleDepth := 0
	for {
		grammar, _, _ := parser.Next()
		switch {
		case grammar == css.ErrorGrammar && !parser.HasParseError():
			return rules
		case grammar == css.BeginAtRuleGrammar:
			atRuleDepth++
		case grammar == css.EndAtRuleGrammar:
			atRuleDepth--
		case grammar == css.BeginRulesetGrammar && atRuleDepth == 0:
			selectors, err := cascadia.ParseGroup(joinTokens(parser.Values()))
			declarations := parseDeclarations(parser)
			if err != nil {
				continue
			}
			for _, selector := range selectors {
				rules = append(rules, styleRule{selector: selector, declarations: declarations})
			}
		}
	}
}

func parseInlineStyle(source string) []declaration {
	return parseDeclarations(css.NewParser(parse.NewInputString(source), true))
}

// parseDeclarations reads up to the end of the current ruleset or of the input.
func parseDeclarations(parser *css.Parser) []declaration {
	var declarations []declaration
	for {
		grammar, _, name := parser.Next()
		if grammar == css.EndRulesetGrammar || (grammar == css.ErrorGrammar && !parser.HasParseError()) {
			return declarations
		}
		if grammar == css.DeclarationGrammar || grammar == css.CustomPropertyGrammar {
			value, isImportant := strings.CutSuffix(joinTokens(parser.Values()), "!important")
			declarations = append(declarations,
				declaration{name: string(name), value: strings.TrimSpace(value), isImportant: isImportant})
		}
	}
}

func joinTokens(tokens []css.Token) string {
	var text strings.Builder
	for _, token := range tokens {
		text.Write(token.Data)
	}
	return text.String()
}
