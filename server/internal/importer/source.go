package importer

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const bytesPerMegabyte = 1 << 20

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// source reads the files of one import directory and collects what is wrong with them.
type source struct {
	files    fs.FS
	problems problemList
	warnings problemList
}

func readLimitedFile(files fs.FS, name string, maxMegabytes int) ([]byte, error) {
	file, err := files.Open(name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errors.New("file not found")
	}
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()

	maxSize := maxMegabytes * bytesPerMegabyte
	content, err := io.ReadAll(io.LimitReader(file, int64(maxSize)+1))
	if len(content) > maxSize {
		return nil, fmt.Errorf("file exceeds the limit of %d MB", maxMegabytes)
	}
	return content, err
}

// readText returns a UTF-8 or UTF-16 file as UTF-8 with "\n" line endings.
func (source *source) readText(name string, maxMegabytes int) (string, bool) {
	content, err := readLimitedFile(source.files, name, maxMegabytes)
	if err != nil {
		source.problems.addf(Location{File: name}, "%v", err)
		return "", false
	}

	// BOMOverride does not validate the bytes after a UTF-8 byte order mark.
	decoder := transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator)
	decoded, _, err := transform.Bytes(decoder, content)
	validText, _, hasNullByte := strings.Cut(lineEndingReplacer.Replace(string(decoded)), "\x00")
	if err != nil || hasNullByte {
		location := Location{File: name, Row: strings.Count(validText, "\n") + 1}
		source.problems.addf(location, `text is not valid UTF-8; save the file as UTF-8 (in Excel: "CSV UTF-8")`)
		return "", false
	}
	if strings.TrimSpace(validText) == "" {
		source.problems.addf(Location{File: name}, "file is empty")
		return "", false
	}
	return validText, true
}
