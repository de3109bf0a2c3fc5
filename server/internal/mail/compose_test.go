package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/mail"
)

// composeMail returns the headers of message and its decoded parts by content type.
func composeMail(t *testing.T, message mail.Message) (netmail.Header, map[string]string) {
	t.Helper()
	content, err := mail.Compose(message, mail.Address{Name: "Alcove", Email: "alcove@example.org"})
	require.NoError(t, err)
	parsed, err := netmail.ReadMessage(bytes.NewReader(content))
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)

	partsByType := map[string]string{}
	reader := multipart.NewReader(parsed.Body, parameters["boundary"])
	for part, err := reader.NextPart(); err != io.EOF; part, err = reader.NextPart() {
		require.NoError(t, err)
		body, err := io.ReadAll(part)
		require.NoError(t, err)
		partsByType[part.Header.Get("Content-Type")] = string(body)
	}
	return parsed.Header, partsByType
}

func TestCompose_LaysOutTextPartWithoutEmptyDetails(t *testing.T) {
	message := newMessage("")
	message.Paragraphs = []string{"Hello Kim,"}
	message.Details = []mail.Detail{{Label: "Time", Value: "10:00"}, {Label: "Address"}}

	_, parts := composeMail(t, message)

	assert.Equal(t, "Your visit\r\n\r\nHello Kim,\r\n\r\nTime: 10:00\r\n\r\n", parts["text/plain; charset=UTF-8"])
}

func TestCompose_EscapesTextInHTMLPart(t *testing.T) {
	message := newMessage("")
	message.Paragraphs = []string{"Hello <b>Kim</b> & co,"}

	_, parts := composeMail(t, message)

	assert.Contains(t, parts["text/html; charset=UTF-8"], "Hello &lt;b&gt;Kim&lt;/b&gt; &amp; co,")
}

func TestCompose_KeepsLineBreaksOutOfHeaders(t *testing.T) {
	message := newMessage("")
	message.Subject = "Your visit\r\nBcc: other@example.org"
	message.To.Name = "Müller, Kim\r\nBcc: other@example.org"

	header, _ := composeMail(t, message)

	recipients, err := header.AddressList("To")
	require.NoError(t, err)
	assert.Equal(t, []*netmail.Address{{Name: "Müller, Kim Bcc: other@example.org", Address: "kim@example.org"}}, recipients)
	assert.Empty(t, header.Get("Bcc"))
}

func TestCompose_DeclaresMethodOfCalendarPart(t *testing.T) {
	message := newMessage("")
	message.Calendar = &mail.CalendarPart{Method: "CANCEL", Content: "BEGIN:VCALENDAR\r\n"}

	_, parts := composeMail(t, message)

	assert.Equal(t, "BEGIN:VCALENDAR\r\n", parts["text/calendar; method=CANCEL; charset=UTF-8"])
}

func TestCompose_DerivesMessageIDFromID(t *testing.T) {
	message := newMessage("")
	message.ID = "0194"

	header, _ := composeMail(t, message)

	assert.Equal(t, "<0194@example.org>", header.Get("Message-ID"))
}
