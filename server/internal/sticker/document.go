package sticker

import (
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"github.com/gosimple/unidecode"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

const fontFamily = "go"

// textStyle has its sizes in points.
type textStyle struct {
	// weight is "" or "B", as in fpdf.
	weight        string
	size, minSize float64
	color         color
}

var (
	nameStyle     = textStyle{weight: "B", size: 17, minSize: 9, color: textColor}
	locationStyle = textStyle{size: 8, minSize: 6, color: secondaryColor}
	captionStyle  = textStyle{weight: "B", size: 9, color: white}
)

// document is a PDF file with the fonts of a sticker.
type document struct {
	*fpdf.Fpdf
	// font has the same glyphs as the bold font.
	font *sfnt.Font
}

func newDocument(paperSize string) (document, error) {
	font, err := sfnt.Parse(goregular.TTF)
	if err != nil {
		return document{}, err
	}
	pdf := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, paperSize, "")
	pdf.SetTitle("Alcove stickers", true)
	pdf.SetLineCapStyle("round")
	pdf.AddUTF8FontFromBytes(fontFamily, "", goregular.TTF)
	pdf.AddUTF8FontFromBytes(fontFamily, "B", gobold.TTF)
	return document{Fpdf: pdf, font: font}, pdf.Error()
}

func (document document) setStroke(color color, width float64) {
	document.SetDrawColor(color.red, color.green, color.blue)
	document.SetLineWidth(width)
}

func (document document) setTextStyle(style textStyle) {
	document.SetFont(fontFamily, style.weight, style.size)
	document.SetTextColor(style.color.red, style.color.green, style.color.blue)
}

// drawLine centres text. To fit maxWidth, it reduces the font size and then truncates.
func (document document) drawLine(text string, style textStyle, centerX, baselineY, maxWidth float64) {
	text = document.transliterateMissingGlyphs(text)
	document.setTextStyle(style)
	if width := document.GetStringWidth(text); width > maxWidth {
		document.SetFontSize(max(style.minSize, float64(int(style.size*maxWidth/width))))
	}
	for characters := []rune(text); document.GetStringWidth(text) > maxWidth; {
		characters = characters[:len(characters)-1]
		text = string(characters) + "…"
	}
	document.Text(centerX-document.GetStringWidth(text)/2, baselineY, text)
}

// transliterateMissingGlyphs keeps Latin, Greek and Cyrillic. It also removes emoji, on which fpdf panics.
func (document document) transliterateMissingGlyphs(text string) string {
	var printable strings.Builder
	for _, character := range norm.NFC.String(text) {
		if glyphIndex, err := document.font.GlyphIndex(nil, character); err == nil && glyphIndex != 0 {
			printable.WriteRune(character)
		} else {
			printable.WriteString(unidecode.Unidecode(string(character)))
		}
	}
	return strings.Join(strings.Fields(printable.String()), " ")
}
