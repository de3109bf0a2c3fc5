package photo

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"io"
	"runtime"

	"github.com/kovidgoyal/imaging"
)

const (
	maxPixelCount  = 17_000_000
	maxSidePixels  = 1600
	maxStoredBytes = 1_000_000
	firstQuality   = 85
	qualityStep    = 10
)

// reencodeImage returns the JPEG file to store and its size in pixels.
func (service *Service) reencodeImage(ctx context.Context, file io.ReadSeeker) ([]byte, image.Point, error) {
	pixelCount, err := readPixelCount(file)
	if err != nil {
		return nil, image.Point{}, err
	}
	if err := service.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, image.Point{}, err
	}
	defer service.decodedPixels.Release(pixelCount)
	// The buffers of a large photo are freed before the next one allocates its own.
	defer runtime.GC()

	decoded, err := imaging.Decode(file, imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, image.Point{}, ErrInvalid.Errorf("photo is truncated or damaged: %s", err)
	}
	fitted := imaging.Fit(decoded, maxSidePixels, maxSidePixels, imaging.CatmullRom)
	encoded, err := encodeWithinLimit(fitted)
	return encoded, fitted.Bounds().Size(), err
}

// readPixelCount reads only the header, and rewinds file.
func readPixelCount(file io.ReadSeeker) (int64, error) {
	header, err := jpeg.DecodeConfig(file)
	if err != nil || header.Width == 0 || header.Height == 0 {
		return 0, ErrInvalid.Errorf("photo must be a JPEG file")
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return 0, ErrTooLarge.Errorf("photo has %d by %d pixels and must have at most %d megapixels",
			header.Width, header.Height, maxPixelCount/1_000_000)
	}
	_, err = file.Seek(0, io.SeekStart)
	return pixelCount, err
}

func encodeWithinLimit(picture image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	for quality := firstQuality; quality > 0; quality -= qualityStep {
		encoded.Reset()
		if err := imaging.Encode(&encoded, picture, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
			return nil, err
		}
		if encoded.Len() <= maxStoredBytes {
			return encoded.Bytes(), nil
		}
	}
	return nil, ErrTooLarge.Errorf("photo does not compress to %d bytes", maxStoredBytes)
}
