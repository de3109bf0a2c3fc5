package visitor

import (
	netmail "net/mail"
	"strings"
	"time"
	"unicode"

	"alcove/server/internal/apperror"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	// defaultVisitLength applies to a visit without a booking.
	defaultVisitLength = time.Hour
	maxEarlyArrival    = 24 * time.Hour
	maxDaysAhead       = 365
)

// normalizeContact returns contact with single-line texts, or an error that names the invalid field.
func normalizeContact(contact model.Contact) (model.Contact, error) {
	contact = model.Contact{
		Name: normalizeLine(contact.Name), Company: normalizeLine(contact.Company), Email: model.NormalizeEmail(contact.Email),
	}
	if contact.Name == "" {
		return model.Contact{}, apperror.InvalidRequest.Errorf("name of a visitor must not be blank")
	}
	if contact.Email != "" && !isMailAddress(contact.Email) {
		return model.Contact{}, apperror.InvalidRequest.Errorf("email of a visitor must be one ASCII mail address")
	}
	return contact, nil
}

func normalizeLine(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

func isMailAddress(email string) bool {
	parsed, err := netmail.ParseAddress(email)
	isNonASCII := func(character rune) bool { return character > unicode.MaxASCII }
	return err == nil && parsed.Address == email && !strings.ContainsFunc(email, isNonASCII)
}

// setExpectedAt sets the time of a visitor whose Building and Booking are loaded.
func setExpectedAt(visitor *model.Visitor, expectedAt, now time.Time) error {
	visitor.ExpectedAt = localtime.TruncateToMinute(expectedAt)
	earliest := now.Add(-defaultVisitLength)
	end := localtime.GetDayOf(now, visitor.Building.Location()).AddDays(maxDaysAhead).End()
	if visitor.Booking != nil {
		earliest, end = visitor.Booking.StartsAt.Add(-maxEarlyArrival), visitor.Booking.EndsAt
	}
	if visitor.ExpectedAt.Before(earliest) || !visitor.ExpectedAt.Before(end) {
		return ErrTimeInvalid.Errorf("expectedAt %s must be from %s and before %s",
			localtime.FormatInstant(visitor.ExpectedAt), localtime.FormatInstant(earliest), localtime.FormatInstant(end))
	}
	return nil
}

func getVisitEnd(visitor model.Visitor) time.Time {
	if visitor.Booking != nil && visitor.Booking.EndsAt.After(visitor.ExpectedAt) {
		return visitor.Booking.EndsAt
	}
	return visitor.ExpectedAt.Add(defaultVisitLength)
}
