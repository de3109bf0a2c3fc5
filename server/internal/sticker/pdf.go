package sticker

import (
	"bytes"
	"io"

	"codeberg.org/go-pdf/fpdf"

	"alcove/server/internal/model"
)

// Lengths are in millimetres. The grid fits both A4 and Letter.
const (
	columnCount   = 3
	rowCount      = 4
	stickerWidth  = 58.0
	stickerHeight = 63.0
	stickerGap    = 4.0
	cornerRadius  = 4.0
	padding       = 4.0
	qrCodeSize    = 39.0
	footerHeight  = 9.0
)

type color struct{ red, green, blue int }

var (
	brandColor     = color{0xC2, 0x41, 0x0C}
	textColor      = color{0x0F, 0x17, 0x2A}
	secondaryColor = color{0x5B, 0x6B, 0x82}
	outlineColor   = color{0xCB, 0xD5, 0xE1}
	white          = color{0xFF, 0xFF, 0xFF}
)

// PDFOptions are the choices for a printed sheet.
type PDFOptions struct {
	// PaperSize is "a4" or "letter".
	PaperSize string
	Language  model.Language
}

// WritePDF writes stickers as pages of 12 labelled QR codes.
func WritePDF(output io.Writer, stickers []Sticker, options PDFOptions) error {
	document, err := newDocument(options.PaperSize)
	if err != nil {
		return err
	}
	pageWidth, pageHeight := document.GetPageSize()
	left := (pageWidth - columnCount*(stickerWidth+stickerGap) + stickerGap) / 2
	top := (pageHeight - rowCount*(stickerHeight+stickerGap) + stickerGap) / 2

	for index, sticker := range stickers {
		indexOnPage := index % (columnCount * rowCount)
		if indexOnPage == 0 {
			document.AddPage()
		}
		x := left + float64(indexOnPage%columnCount)*(stickerWidth+stickerGap)
		y := top + float64(indexOnPage/columnCount)*(stickerHeight+stickerGap)
		if err := document.drawSticker(sticker, x, y); err != nil {
			return err
		}
		document.drawFooter(captionText.Translate(options.Language), x, y+stickerHeight-footerHeight)
	}
	return document.Output(output)
}

func (document document) drawSticker(sticker Sticker, x, y float64) error {
	qrCode, err := sticker.EncodeQRCode()
	if err != nil {
		return err
	}
	imageOptions := fpdf.ImageOptions{ImageType: "png"}
	document.RegisterImageOptionsReader(sticker.URL, imageOptions, bytes.NewReader(qrCode))
	document.ImageOptions(sticker.URL, x+(stickerWidth-qrCodeSize)/2, y+stickerHeight-footerHeight-qrCodeSize,
		qrCodeSize, qrCodeSize, false, imageOptions, 0, "")

	centerX, maxWidth := x+stickerWidth/2, stickerWidth-2*padding
	document.drawLine(sticker.SpaceName, nameStyle, centerX, y+9, maxWidth)
	document.drawLine(sticker.FloorName+" · "+sticker.BuildingName, locationStyle, centerX, y+14, maxWidth)

	document.setStroke(outlineColor, 0.2)
	document.RoundedRect(x, y, stickerWidth, stickerHeight, cornerRadius, "1234", "D")
	return nil
}

func (document document) drawFooter(caption string, x, y float64) {
	const bottomCorners = "34"
	document.SetFillColor(brandColor.red, brandColor.green, brandColor.blue)
	document.RoundedRect(x, y, stickerWidth, footerHeight, cornerRadius, bottomCorners, "F")

	const logoRadius, logoSpacing = 1.6, 2.2
	document.setTextStyle(captionStyle)
	captionWidth := document.GetStringWidth(caption)
	logoX := x + (stickerWidth-captionWidth-logoSpacing)/2
	document.Text(logoX+logoRadius+logoSpacing, y+5.7, caption)
	document.drawLogo(logoX, y+4, logoRadius)
}

// drawLogo draws the arch with its dot. The arch's semicircle has its centre at x, y.
func (document document) drawLogo(x, y, radius float64) {
	bottom := y + radius*4/3
	document.setStroke(white, radius*3/8)
	document.Arc(x, y, radius, radius, 0, 0, 180, "D")
	document.Line(x-radius, y, x-radius, bottom)
	document.Line(x+radius, y, x+radius, bottom)
	document.SetFillColor(white.red, white.green, white.blue)
	document.Circle(x, y+radius*2/3, radius*3/8, "F")
}
