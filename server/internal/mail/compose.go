package mail

import (
	"bytes"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"io"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"

	gomail "github.com/go-mail/mail/v2"
)

var (
	//go:embed layout.txt
	textLayoutSource string
	//go:embed layout.html
	htmlLayoutSource string

	textLayout = texttemplate.Must(texttemplate.New("layout.txt").Parse(textLayoutSource))
	htmlLayout = htmltemplate.Must(htmltemplate.New("layout.html").Parse(htmlLayoutSource))
)

// Compose returns message in MIME format, with a text part, an HTML part and its calendar part.
func Compose(message Message, from Address) ([]byte, error) {
	mime := gomail.NewMessage()
	mime.SetHeader("From", from.String())
	mime.SetHeader("To", message.To.String())
	if message.ReplyTo.Email != "" {
		mime.SetHeader("Reply-To", message.ReplyTo.String())
	}
	mime.SetHeader("Subject", collapseWhitespace(message.Subject))
	mime.SetDateHeader("Date", message.Date)
	_, domain, _ := strings.Cut(from.Email, "@")
	mime.SetHeader("Message-ID", "<"+message.ID+"@"+domain+">")
	mime.SetHeader("Auto-Submitted", "auto-generated")

	mime.SetBodyWriter("text/plain", func(writer io.Writer) error { return textLayout.Execute(writer, message) })
	mime.AddAlternativeWriter("text/html", func(writer io.Writer) error { return htmlLayout.Execute(writer, message) })
	if message.Calendar != nil {
		mime.AddAlternative("text/calendar; method="+message.Calendar.Method, message.Calendar.Content)
	}

	var buffer bytes.Buffer
	if _, err := mime.WriteTo(&buffer); err != nil {
		return nil, fmt.Errorf("compose mail %s: %w", message.ID, err)
	}
	return buffer.Bytes(), nil
}

// String returns the address as a header value.
func (address Address) String() string {
	return (&netmail.Address{Name: collapseWhitespace(address.Name), Address: address.Email}).String()
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
