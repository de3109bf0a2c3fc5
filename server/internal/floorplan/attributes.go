package floorplan

import (
	"regexp"
	"strings"
)

const (
	currentColor = "currentColor"

	idSyntax        = `[\pL\pN_.:-]+`
	referenceSyntax = `url\(#` + idSyntax + `\)`
	lengthSyntax    = numberSyntax + `(?:px|pt|pc|mm|cm|in|em|%)?`
	lengthsSyntax   = lengthSyntax + `(?:[ ,]+` + lengthSyntax + `)*`
	colorSyntax     = `#(?:[[:xdigit:]]{3,4}|[[:xdigit:]]{6}|[[:xdigit:]]{8})|[a-zA-Z]+|(?:rgb|hsl)a?\([\d.,%/ ]+\)`
	transformSyntax = `(?:(?:matrix|translate|scale|rotate|skewX|skewY) ?\([\d.,eE+ -]+\)[ ,]*)+`
	unitsSyntax     = `userSpaceOnUse|objectBoundingBox`
)

// attributePatterns is the attribute allowlist. Values are checked too, because react-native-svg throws on an
// unknown keyword and does not decode entities. There is no font-family: labels use the app's font.
var attributePatterns = compileAttributePatterns(map[string]string{
	"id":     idSyntax,
	"href":   `#` + idSyntax + `|data:image/(?:png|jpeg|jpg);base64,[A-Za-z0-9+/=]+`,
	"d":      `[Mm][MmZzLlHhVvCcSsQqTtAa\d.,eE+ -]+`,
	"points": `[\d.eE+-]+[ ,][\d.,eE+ -]+`,

	"x y dx dy rotate": lengthsSyntax,
	"x1 y1 x2 y2 cx cy fx fy r rx ry width height offset startOffset refX refY markerWidth markerHeight": lengthSyntax,
	"opacity fill-opacity stroke-opacity stop-opacity stroke-width stroke-miterlimit stroke-dashoffset":  lengthSyntax,
	"font-size letter-spacing word-spacing": lengthSyntax,

	"transform gradientTransform patternTransform":      transformSyntax,
	"gradientUnits patternUnits patternContentUnits":    unitsSyntax,
	"clipPathUnits maskUnits maskContentUnits":          unitsSyntax,
	"clip-path mask marker-start marker-mid marker-end": `none|` + referenceSyntax,

	"fill stroke":         colorSyntax + `|` + referenceSyntax,
	"color stop-color":    colorSyntax,
	"fill-rule clip-rule": `nonzero|evenodd`,
	"stroke-dasharray":    `none|` + lengthsSyntax,
	"stroke-linecap":      `butt|round|square`,
	"stroke-linejoin":     `miter|round|bevel`,
	"vector-effect":       `none|non-scaling-stroke`,
	"display":             `none|inline|block`,
	"font-style":          `normal|italic|oblique`,
	"font-weight":         `normal|bold|[1-9]00`,
	"text-anchor":         `start|middle|end`,
	"alignment-baseline":  `baseline|alphabetic|middle|central|hanging|text-before-edge|text-after-edge`,
	"markerUnits":         `userSpaceOnUse|strokeWidth`,
	"orient":              `auto|` + numberSyntax,
	"viewBox":             numberSyntax + `(?:[ ,]+` + numberSyntax + `){3}`,
	"preserveAspectRatio": `none|xM(?:in|id|ax)YM(?:in|id|ax)(?: meet| slice)?`,
})

var (
	quotedReferencePattern = regexp.MustCompile(`^url\( ?['"]?(#[^'") ]+)['"]? ?\).*$`)
	fontSizePattern        = regexp.MustCompile(`[\d.]+(?:px|pt|em|%)`)
)

func compileAttributePatterns(syntaxByNames map[string]string) map[string]*regexp.Regexp {
	patterns := map[string]*regexp.Regexp{}
	for names, syntax := range syntaxByNames {
		pattern := regexp.MustCompile(`^(?:` + syntax + `)$`)
		for name := range strings.FieldsSeq(names) {
			patterns[name] = pattern
		}
	}
	return patterns
}

// normalizeAttribute returns value in the spelling that react-native-svg expects, and whether it is allowed.
func normalizeAttribute(name, value string) (string, bool) {
	pattern, ok := attributePatterns[name]
	if !ok {
		return "", false
	}
	separator := " "
	if name == "href" {
		separator = ""
	}
	value = strings.Join(strings.Fields(value), separator)
	if strings.HasPrefix(value, "url(") {
		value = quotedReferencePattern.ReplaceAllString(value, "url($1)")
	}
	if name != "id" && strings.EqualFold(value, currentColor) {
		value = currentColor
	}
	return value, value != "inherit" && pattern.MatchString(value)
}

// expandProperty returns the allowed attributes that stand for the CSS property or presentation attribute name.
func expandProperty(name, value string) []declaration {
	switch name {
	case "dominant-baseline":
		return []declaration{{name: "alignment-baseline", value: value}}
	case "visibility":
		if value == "hidden" || value == "collapse" {
			return []declaration{{name: "display", value: "none"}}
		}
		return nil
	case "font":
		declarations := []declaration{{name: "font-size", value: fontSizePattern.FindString(value)}}
		for keyword := range strings.FieldsSeq(value) {
			declarations = append(declarations,
				declaration{name: "font-weight", value: keyword}, declaration{name: "font-style", value: keyword})
		}
		return declarations
	default:
		return []declaration{{name: name, value: value}}
	}
}
