package visitor

import (
	"cmp"
	"slices"
	"strings"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

const invitationKeyPrefix = "invitation/"

// PublishInvitationStatus is a mail.StatusListener that shows the new status of an invitation in open apps.
func (service *Service) PublishInvitationStatus(tx *gorm.DB, key string) error {
	visitorID, isInvitation := strings.CutPrefix(key, invitationKeyPrefix)
	if !isInvitation {
		return nil
	}
	visitors, err := findVisitors(tx, service.clock.Now(), "id = ?", visitorID)
	for _, visitor := range visitors {
		service.publishChange(tx, visitor)
	}
	return err
}

// updateInvitation queues the mail that a change requires, and increments the sequence of after for each.
func (service *Service) updateInvitation(tx *gorm.DB, before model.Visitor, after *model.Visitor) error {
	if before.Email != "" && before.Email != after.Email {
		if err := service.withdrawInvitation(tx, before, after); err != nil {
			return err
		}
	}
	kind, isNeeded := selectInvitationKind(before, *after)
	if !isNeeded {
		return nil
	}
	if !getVisitEnd(*after).After(service.clock.Now()) {
		// A visit that has ended gets no mail, so the status of the previous mail no longer applies.
		return mail.DeleteByKeys(tx, getInvitationKey(after.ID))
	}
	if before.ID != "" {
		after.InvitationSequence++
	}
	return service.enqueueInvitation(tx, *after, kind, getInvitationKey(after.ID))
}

// withdrawInvitation removes the event from the calendar of the address that a visitor no longer has.
func (service *Service) withdrawInvitation(tx *gorm.DB, before model.Visitor, after *model.Visitor) error {
	if err := mail.DeleteByKeys(tx, getInvitationKey(before.ID)); err != nil {
		return err
	}
	if isFirstInvitationUnsent(before) {
		return nil
	}
	after.InvitationSequence++
	before.InvitationSequence = after.InvitationSequence
	return service.enqueueInvitation(tx, before, kindCancellation, "")
}

// selectInvitationKind returns the kind of mail for a change, and whether it needs one.
func selectInvitationKind(before, after model.Visitor) (invitationKind, bool) {
	hasMoved := !after.ExpectedAt.Equal(before.ExpectedAt) || !getVisitEnd(after).Equal(getVisitEnd(before)) ||
		after.BuildingID != before.BuildingID
	switch {
	case after.Email == "":
		return invitationKind{}, false
	case after.Status == model.VisitorCancelled:
		return kindCancellation, true
	case after.Status != model.VisitorExpected:
		return invitationKind{}, false
	case after.Email != before.Email:
		return kindNew, true
	case isFirstInvitationUnsent(before):
		return kindNew, hasMoved
	default:
		return kindUpdate, hasMoved
	}
}

func (service *Service) enqueueInvitation(tx *gorm.DB, visitor model.Visitor, kind invitationKind, key string) error {
	organisation, err := database.GetOne[model.Organisation](tx.Where("id = ?", visitor.OrganisationID), "organisation")
	if err != nil {
		return err
	}
	message := buildInvitation(visitor, organisation.Name, kind, service.clock.Now())
	message.Key = key
	return service.outbox.Enqueue(tx, message)
}

func loadInvitationStatuses(db *gorm.DB, visitors []model.Visitor) error {
	if !slices.ContainsFunc(visitors, func(visitor model.Visitor) bool { return visitor.Email != "" }) {
		return nil
	}
	statusesByKey, err := mail.GetStatuses(db, listInvitationKeys(visitors)...)
	for index, visitor := range visitors {
		if visitor.Email != "" {
			status := model.InvitationStatus(statusesByKey[getInvitationKey(visitor.ID)])
			visitors[index].InvitationStatus = cmp.Or(status, model.InvitationNotSent)
		}
	}
	return err
}

func isFirstInvitationUnsent(visitor model.Visitor) bool {
	return visitor.InvitationSequence == 0 && mail.Status(visitor.InvitationStatus) != mail.StatusSent
}

func listInvitationKeys(visitors []model.Visitor) []string {
	keys := make([]string, len(visitors))
	for index, visitor := range visitors {
		keys[index] = getInvitationKey(visitor.ID)
	}
	return keys
}

func getInvitationKey(visitorID string) string { return invitationKeyPrefix + visitorID }
