package account

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUsePrecision keeps most authenticated reads free of a write.
	lastUsePrecision = time.Hour
)

// SignIn is a new session's token with its user.
type SignIn struct {
	Token   string
	Profile Profile
}

// StartSession issues a token for a user whose credentials have been verified.
func (service *Service) StartSession(ctx context.Context, user model.User) (SignIn, error) {
	session := model.Session{ID: model.NewID(), UserID: user.ID, LastUsedAt: service.clock.Now()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: session.ID}).
		SignedString(service.signingSecret)
	if err != nil {
		return SignIn{}, err
	}
	err = service.db.Write(ctx, func(tx *gorm.DB) error {
		if err := requireUnchangedPassword(tx, user); err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
	if err != nil {
		return SignIn{}, err
	}
	profile, err := service.GetProfile(ctx, user.ID)
	return SignIn{Token: token, Profile: profile}, err
}

type sessionRow struct {
	LastUsedAt time.Time
	UserID     string
	Role       model.Role
	model.Organisation
}

// Authenticate returns the actor behind token. One query reads session, user and licences,
// so a revocation takes effect on the next request.
func (service *Service) Authenticate(ctx context.Context, token string) (model.Actor, error) {
	sessionID, err := service.parseSessionID(token)
	if err != nil {
		return model.Actor{}, err
	}
	now := service.clock.Now()
	db := service.db.Read(ctx)
	query := db.Raw(`
		SELECT sessions.last_used_at, sessions.user_id, users.role, organisations.id,
		       organisations.licence_room, organisations.licence_desk, organisations.licence_expires
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		JOIN organisations ON organisations.id = users.organisation_id
		WHERE sessions.id = ? AND NOT sessions.revoked AND sessions.last_used_at > ? AND users.active`,
		sessionID, now.Add(-sessionIdleTimeout))
	rows, err := database.ScanRows(query, func(row *sessionRow) []any {
		return []any{&row.LastUsedAt, &row.UserID, &row.Role, &row.ID, &row.LicenceRoom, &row.LicenceDesk, &row.LicenceExpires}
	})
	if err != nil {
		return model.Actor{}, err
	}
	if len(rows) == 0 {
		return model.Actor{}, apperror.Unauthenticated.Errorf("session has ended")
	}
	row := rows[0]
	if now.Sub(row.LastUsedAt) > lastUsePrecision {
		service.recordSessionUse(ctx, sessionID, now)
	}

	licences, err := GetActiveLicences(db, row.Organisation, now)
	return model.Actor{
		OrganisationID: row.ID, UserID: row.UserID, SessionID: sessionID, Role: row.Role, Licences: licences,
	}, err
}

func (service *Service) parseSessionID(token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return service.signingSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return "", apperror.Unauthenticated.Errorf("bearer token is missing or invalid")
	}
	return claims.ID, nil
}

// recordSessionUse only logs a failure, so that reads keep working on a full disk.
func (service *Service) recordSessionUse(ctx context.Context, sessionID string, now time.Time) {
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Model(&model.Session{ID: sessionID}).Update("last_used_at", now).Error
	})
	if err != nil {
		service.logger.WarnContext(ctx, "recording session use failed", "error", err)
	}
}

// SignOut ends the session of actor.
func (service *Service) SignOut(ctx context.Context, actor model.Actor) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		return service.deleteSessions(tx, "id = ?", actor.SessionID)
	})
}

// RevokeSessions ends every session of users. It works from any process: the tokens stop
// working on commit, and the server's DeleteEndedSessions job closes their WebSockets.
func RevokeSessions(tx *gorm.DB, userIDs ...string) error {
	return tx.Model(&model.Session{}).Where("user_id IN ?", userIDs).Update("revoked", true).Error
}

// DeleteEndedSessions deletes revoked and expired sessions.
func (service *Service) DeleteEndedSessions(ctx context.Context) error {
	const condition = "id IN (SELECT id FROM sessions WHERE revoked UNION ALL SELECT id FROM sessions WHERE last_used_at <= ?)"
	idleSince := service.clock.Now().Add(-sessionIdleTimeout)
	hasEndedSessions, err := database.HasRows(service.db.Read(ctx).Model(&model.Session{}).Where(condition, idleSince))
	if err != nil || !hasEndedSessions {
		return err
	}
	return service.db.Write(ctx, func(tx *gorm.DB) error { return service.deleteSessions(tx, condition, idleSince) })
}

// deleteSessions deletes the sessions that match condition and closes their WebSockets.
func (service *Service) deleteSessions(tx *gorm.DB, condition string, values ...any) error {
	var sessions []model.Session
	if err := tx.Where(condition, values...).Find(&sessions).Error; err != nil {
		return err
	}
	database.AfterCommit(tx, func() {
		for _, session := range sessions {
			service.hub.CloseSession(session)
		}
	})
	return tx.Where(condition, values...).Delete(&model.Session{}).Error
}
