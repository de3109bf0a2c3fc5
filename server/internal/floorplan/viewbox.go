package floorplan

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/beevik/etree"
)

const numberSyntax = `[+-]?(?:\d{1,12}(?:\.\d*)?|\.\d+)(?:[eE](?:-\d{1,2}|\+?0?\d))?`

var (
	lengthPattern = regexp.MustCompile(`^(` + numberSyntax + `)(px|pt|pc|mm|cm|in|%)?$`)
	pixelsPerUnit = map[string]float64{"": 1, "px": 1, "pt": 96.0 / 72, "pc": 16, "mm": 96 / 25.4, "cm": 96 / 2.54, "in": 96}
)

type viewBox struct {
	minX, minY, width, height float64
}

// getRootViewBox returns the viewBox of root, or else the one that its width and height imply.
func getRootViewBox(root *etree.Element) (viewBox, error) {
	if value := getAttribute(root, "viewBox"); value != "" {
		bounds, ok := parseViewBox(value)
		if !ok {
			return viewBox{}, fmt.Errorf("plan viewBox %.60q must be four numbers with a positive width and height", value)
		}
		return bounds, nil
	}
	width, height := getAttribute(root, "width"), getAttribute(root, "height")
	bounds := viewBox{width: parseLength(width, 0, 0), height: parseLength(height, 0, 0)}
	if bounds.width <= 0 || bounds.height <= 0 {
		return viewBox{}, fmt.Errorf("plan needs a viewBox, or an absolute width and height (got %.20q and %.20q)", width, height)
	}
	return bounds, nil
}

func parseViewBox(value string) (viewBox, bool) {
	fields := strings.Fields(strings.ReplaceAll(value, ",", " "))
	var numbers [4]float64
	if len(fields) != len(numbers) {
		return viewBox{}, false
	}
	for index, field := range fields {
		if !lengthPattern.MatchString(field) {
			return viewBox{}, false
		}
		numbers[index] = parseLength(field, 0, 0)
	}
	bounds := viewBox{minX: numbers[0], minY: numbers[1], width: numbers[2], height: numbers[3]}
	return bounds, bounds.width > 0 && bounds.height > 0
}

// parseLength converts value to user units. A percentage refers to fullLength; an invalid value gives defaultLength.
func parseLength(value string, fullLength, defaultLength float64) float64 {
	match := lengthPattern.FindStringSubmatch(value)
	if match == nil {
		return defaultLength
	}
	number, err := strconv.ParseFloat(match[1], 64)
	if err != nil {
		return defaultLength
	}
	if match[2] == "%" {
		return number / 100 * fullLength
	}
	return number * pixelsPerUnit[match[2]]
}

// getViewportTransform returns the transform that maps the viewBox of content (an svg or symbol element) into the
// rectangle given by the x, y, width and height of frame, and the viewBox that applies inside content.
func getViewportTransform(frame, content *etree.Element, parent viewBox) (string, viewBox) {
	getSize := func(name string, fullLength float64) float64 {
		contentSize := parseLength(getAttribute(content, name), fullLength, fullLength)
		return parseLength(getAttribute(frame, name), fullLength, contentSize)
	}
	x := parseLength(getAttribute(frame, "x"), parent.width, 0)
	y := parseLength(getAttribute(frame, "y"), parent.height, 0)
	width, height := getSize("width", parent.width), getSize("height", parent.height)

	inner, ok := parseViewBox(getAttribute(content, "viewBox"))
	if !ok {
		return "translate(" + formatNumbers(x, y) + ")", viewBox{width: width, height: height}
	}
	scaleX, scaleY := width/inner.width, height/inner.height
	alignment := getAttribute(content, "preserveAspectRatio")
	switch {
	case alignment == "none":
	case strings.HasSuffix(alignment, "slice"):
		scaleX, scaleY = max(scaleX, scaleY), max(scaleX, scaleY)
	default:
		scaleX, scaleY = min(scaleX, scaleY), min(scaleX, scaleY)
	}
	x += (width-inner.width*scaleX)*getAlignmentRatio(alignment, "x") - inner.minX*scaleX
	y += (height-inner.height*scaleY)*getAlignmentRatio(alignment, "Y") - inner.minY*scaleY
	return "matrix(" + formatNumbers(scaleX, 0, 0, scaleY, x, y) + ")", inner
}

// getAlignmentRatio returns the share of the unused space that precedes the content on axis ("x" or "Y").
func getAlignmentRatio(alignment, axis string) float64 {
	switch {
	case strings.Contains(alignment, axis+"Min"):
		return 0
	case strings.Contains(alignment, axis+"Max"):
		return 1
	default:
		return 0.5
	}
}

func formatNumbers(numbers ...float64) string {
	fields := make([]string, len(numbers))
	for index, number := range numbers {
		fields[index] = strconv.FormatFloat(number, 'f', -1, 64)
	}
	return strings.Join(fields, " ")
}
