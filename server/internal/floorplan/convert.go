package floorplan

import (
	"regexp"
	"strings"

	"github.com/beevik/etree"
)

var (
	shapeTags     = newSet("path rect circle ellipse line polyline polygon text image")
	containerTags = newSet("g defs clipPath mask pattern marker")
	gradientTags  = newSet("linearGradient radialGradient")
	textSpanTags  = newSet("tspan textPath")

	// viewportAttributes are replaced by a transform. On a group, react-native-svg would read x and y as an offset.
	viewportAttributes = newSet("x y width height viewBox preserveAspectRatio")

	whitespacePattern = regexp.MustCompile(`\s+`)
)

// converter copies the drawable elements of a styled document into a new tree.
type converter struct {
	symbolsByID map[string]*etree.Element
}

// convertRoot returns the content of root as one group.
func convertRoot(root *etree.Element, bounds viewBox) *etree.Element {
	c := converter{symbolsByID: map[string]*etree.Element{}}
	for element := range walkElements(root) {
		if element.Tag == "symbol" {
			c.symbolsByID["#"+getAttribute(element, "id")] = element
		}
	}
	return c.convertGroup(root, root.ChildElements(), bounds)
}

// convertElement returns the drawable equivalent of source, or nil if it has none.
func (c converter) convertElement(source *etree.Element, bounds viewBox) *etree.Element {
	switch tag := getSVGTag(source); {
	case tag == "g" || tag == "a":
		return c.convertGroup(source, source.ChildElements(), bounds)
	case tag == "switch":
		return c.convertSwitch(source, bounds)
	case tag == "svg":
		transform, innerBounds := getViewportTransform(source, source, bounds)
		return appendTransform(c.convertGroup(source, source.ChildElements(), innerBounds), transform)
	case tag == "symbol":
		definitions := etree.NewElement("defs")
		definitions.AddChild(c.convertGroup(source, source.ChildElements(), bounds))
		return definitions
	case tag == "use":
		return c.convertUse(source, bounds)
	case tag == "text":
		return convertText(source, tag)
	case tag == "image" && !strings.HasPrefix(getAttribute(source, "href"), "data:"):
		return nil
	case shapeTags[tag]:
		return resolvePercentages(copyElement(source, tag, nil), bounds)
	case gradientTags[tag]:
		return convertGradient(source)
	case containerTags[tag]:
		return c.appendChildren(copyElement(source, tag, nil), source.ChildElements(), bounds)
	default:
		return nil
	}
}

func (c converter) convertGroup(source *etree.Element, children []*etree.Element, bounds viewBox) *etree.Element {
	return c.appendChildren(copyElement(source, "g", viewportAttributes), children, bounds)
}

func (c converter) appendChildren(parent *etree.Element, children []*etree.Element, bounds viewBox) *etree.Element {
	for _, child := range children {
		if converted := c.convertElement(child, bounds); converted != nil {
			parent.AddChild(converted)
		}
	}
	return parent
}

// convertSwitch keeps the first drawable alternative that does not depend on the language.
func (c converter) convertSwitch(source *etree.Element, bounds viewBox) *etree.Element {
	group := c.convertGroup(source, nil, bounds)
	for _, child := range source.ChildElements() {
		if getAttribute(child, "systemLanguage") != "" {
			continue
		}
		if converted := c.convertElement(child, bounds); converted != nil {
			group.AddChild(converted)
			break
		}
	}
	return group
}

func (c converter) convertUse(source *etree.Element, bounds viewBox) *etree.Element {
	symbol, ok := c.symbolsByID[getAttribute(source, "href")]
	if !ok {
		return copyElement(source, "use", nil)
	}
	transform, _ := getViewportTransform(source, symbol, bounds)
	return appendTransform(copyElement(source, "use", viewportAttributes), transform)
}

func convertGradient(source *etree.Element) *etree.Element {
	gradient := copyElement(source, source.Tag, nil)
	for _, stop := range source.SelectElements("stop") {
		gradient.AddChild(copyElement(stop, "stop", nil))
	}
	return gradient
}

func convertText(source *etree.Element, tag string) *etree.Element {
	text := copyElement(source, tag, nil)
	for index, token := range source.Child {
		switch child := token.(type) {
		case *etree.CharData:
			content := whitespacePattern.ReplaceAllString(child.Data, " ")
			if tag == "text" && index == 0 {
				content = strings.TrimLeft(content, " ")
			}
			if tag == "text" && index == len(source.Child)-1 {
				content = strings.TrimRight(content, " ")
			}
			appendCharacters(text, content)
		case *etree.Element:
			if childTag := getSVGTag(child); textSpanTags[childTag] {
				text.AddChild(convertText(child, childTag))
			} else if childTag == "a" {
				text.AddChild(convertText(child, "tspan"))
			}
		}
	}
	return text
}

// appendCharacters uses CDATA where react-native-svg would show an entity undecoded or drop a lone space.
func appendCharacters(text *etree.Element, content string) {
	if content != " " && !strings.ContainsAny(content, "&<>") {
		text.CreateText(content)
		return
	}
	text.CreateCData(content)
}

// resolvePercentages makes the geometry of shape absolute, because the app replaces the viewBox when it zooms.
func resolvePercentages(shape *etree.Element, bounds viewBox) *etree.Element {
	for index, attribute := range shape.Attr {
		if !strings.HasSuffix(attribute.Value, "%") {
			continue
		}
		switch attribute.Key {
		case "x", "x1", "x2", "cx", "width":
			shape.Attr[index].Value = formatNumbers(parseLength(attribute.Value, bounds.width, 0))
		case "y", "y1", "y2", "cy", "height":
			shape.Attr[index].Value = formatNumbers(parseLength(attribute.Value, bounds.height, 0))
		}
	}
	return shape
}

// copyElement returns an empty element named tag with the allowed attributes of source, except excludedNames.
func copyElement(source *etree.Element, tag string, excludedNames map[string]bool) *etree.Element {
	element := etree.NewElement(tag)
	for _, attribute := range source.Attr {
		if attribute.Space == "" && attributePatterns[attribute.Key] != nil && !excludedNames[attribute.Key] {
			element.CreateAttr(attribute.Key, attribute.Value)
		}
	}
	return element
}

func appendTransform(element *etree.Element, transform string) *etree.Element {
	element.CreateAttr("transform", strings.TrimSpace(getAttribute(element, "transform")+" "+transform))
	return element
}

// getSVGTag returns the local name of element, or "" if it belongs to another namespace.
func getSVGTag(element *etree.Element) string {
	if namespace := element.NamespaceURI(); namespace == svgNamespace || namespace+element.Space == "" {
		return element.Tag
	}
	return ""
}
