package importer

import (
	"errors"
	"fmt"
	"math"
	"net/mail"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// The error of each parser completes a sentence that starts with the quoted value.

const (
	maxTextLength  = 200
	maxEmailLength = 254
	minPointCount  = 3
	maxPointCount  = 1000
)

var (
	decimalPattern = regexp.MustCompile(`^[+-]?(\d+([.,]\d*)?|[.,]\d+)([eE][+-]?\d{1,2})?$`)
	// groupedNumberPattern matches a number whose separator may group thousands or mark decimals.
	groupedNumberPattern = regexp.MustCompile(`^[+-]?[1-9]\d{0,2}([.,])\d{3}$`)
	pointCommaPattern    = regexp.MustCompile(` ?, ?`)
	tagCodePattern       = regexp.MustCompile(`^[A-Za-z0-9_-]{1,64}$`)

	// Spreadsheets write a boolean in the language of their user.
	trueWords  = []string{"yes", "y", "true", "1", "ja", "waar", "wahr"}
	falseWords = []string{"no", "n", "false", "0", "nee", "nein", "onwaar", "falsch"}
)

func parseText(text string) (string, error) {
	if utf8.RuneCountInString(text) > maxTextLength {
		return "", fmt.Errorf("exceeds the limit of %d characters", maxTextLength)
	}
	return text, nil
}

func parseKey(text string) (string, error) {
	return parseText(model.NormalizeKey(text))
}

func parseBoolean(text string) (bool, error) {
	word := strings.ToLower(text)
	if !slices.Contains(trueWords, word) && !slices.Contains(falseWords, word) {
		return false, errors.New("must be yes or no")
	}
	return slices.Contains(trueWords, word), nil
}

func newEnumParser[Enum ~string](values ...Enum) func(string) (Enum, error) {
	return func(text string) (Enum, error) {
		value := Enum(strings.ToLower(text))
		if !slices.Contains(values, value) {
			return "", fmt.Errorf("must be one of %q", values)
		}
		return value, nil
	}
}

// newNumberParser accepts a decimal point or comma. It reads 1.234 and 1,234 only with decimalSeparator.
func newNumberParser(decimalSeparator string) func(string) (float64, error) {
	return func(text string) (float64, error) {
		if match := groupedNumberPattern.FindStringSubmatch(text); match != nil && match[1] != decimalSeparator {
			return 0, fmt.Errorf("is ambiguous; write %s, or %s0 for a fraction", strings.Replace(text, match[1], "", 1), text)
		}
		number, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
		if err != nil || !decimalPattern.MatchString(text) {
			return 0, errors.New("must be a number without a unit or thousands separator")
		}
		return number, nil
	}
}

func newIntegerParser(minimum, maximum int) func(string) (int, error) {
	return func(text string) (int, error) {
		number, err := newNumberParser("")(text)
		if err != nil || number != math.Trunc(number) || number < float64(minimum) || number > float64(maximum) {
			return 0, fmt.Errorf("must be a whole number from %d to %d", minimum, maximum)
		}
		return int(number), nil
	}
}

func parsePolygon(text string) ([]model.Point, error) {
	pairs := strings.Fields(pointCommaPattern.ReplaceAllString(text, ","))
	points := make([]model.Point, 0, len(pairs))
	parseCoordinate := newNumberParser(".")
	for _, pair := range pairs {
		xText, yText, _ := strings.Cut(pair, ",")
		x, xErr := parseCoordinate(xText)
		y, yErr := parseCoordinate(yText)
		if xErr != nil || yErr != nil || strings.Count(pair, ",") != 1 {
			return nil, errors.New(`must be x,y points with decimal points, separated by spaces, such as "0,0 9.5,0 9.5,8"`)
		}
		points = append(points, model.Point{X: x, Y: y})
	}
	if len(points) < minPointCount || len(points) > maxPointCount {
		return nil, fmt.Errorf("must have %d to %d points", minPointCount, maxPointCount)
	}
	return points, nil
}

func parseEquipment(text string) ([]string, error) {
	text, err := parseKey(text)
	equipment := []string{}
	for item := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune("|,;", character) }) {
		if item = strings.TrimSpace(item); item != "" && !slices.Contains(equipment, item) {
			equipment = append(equipment, item)
		}
	}
	return equipment, err
}

func parseEmail(text string) (string, error) {
	address, err := mail.ParseAddress(text)
	if err != nil || address.Address != text || len(text) > maxEmailLength {
		return "", errors.New("must be one e-mail address, such as kim@example.org")
	}
	return model.NormalizeEmail(text), nil
}

func parseDate(text string) (string, error) {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return "", errors.New("must be a date in the form YYYY-MM-DD")
	}
	return text, nil
}

// parseTimezone refuses "Local", which Go resolves to the zone of the server and phones do not know.
func parseTimezone(text string) (string, error) {
	if _, err := localtime.LoadLocation(text); err != nil || text == "Local" {
		return "", errors.New("must be an IANA time zone, such as Europe/Amsterdam")
	}
	return text, nil
}

func parseTagCode(text string) (string, error) {
	if !tagCodePattern.MatchString(text) {
		return "", errors.New(`must have at most 64 characters from A-Z, a-z, 0-9, "-" and "_"`)
	}
	return text, nil
}

// parseCalendarURL reads webcal, which calendar programs offer for subscribing, as https.
func parseCalendarURL(text string) (string, error) {
	address, err := url.Parse(text)
	if err != nil || address.Host == "" || !slices.Contains([]string{"https", "http", "webcal"}, address.Scheme) {
		return "", errors.New("must be an https, http or webcal address")
	}
	if address.Scheme == "webcal" {
		address.Scheme = "https"
	}
	return address.String(), nil
}
