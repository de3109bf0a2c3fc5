package account

import (
	"context"
	"crypto/rand"
	"net/http"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"alcove/server/internal/apperror"
	"alcove/server/internal/model"
)

// ErrInvalidCredentials is the same for an unknown address and a wrong password.
var ErrInvalidCredentials = apperror.NewCode("invalid_credentials", http.StatusUnauthorized)

// getDummyHash is compared when no account matches, so that the response time reveals nothing.
var getDummyHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(rand.Text()), bcrypt.DefaultCost)
})

// SignInWithPassword starts a session. Failures are throttled per email and per clientAddress.
func (service *Service) SignInWithPassword(ctx context.Context, email, password, clientAddress string) (SignIn, error) {
	email = model.NormalizeEmail(email)
	if err := service.countAttempt(service.accountThrottle, service.addressThrottle, email, clientAddress); err != nil {
		return SignIn{}, err
	}

	user, err := service.verifyPassword(ctx, email, password)
	if err != nil {
		return SignIn{}, err
	}
	service.addressThrottle.DiscountAttempt(clientAddress)
	service.accountThrottle.ResetAttempts(email)
	return service.StartSession(ctx, user)
}

func (service *Service) verifyPassword(ctx context.Context, email, password string) (model.User, error) {
	var user model.User
	if err := service.db.Read(ctx).Where("email = ? AND active", email).Find(&user).Error; err != nil {
		return model.User{}, err
	}
	hash, err := getDummyHash()
	if err != nil {
		return model.User{}, err
	}
	if user.PasswordHash != "" {
		hash = []byte(user.PasswordHash)
	}
	if bcrypt.CompareHashAndPassword(hash, []byte(password)) != nil {
		return model.User{}, ErrInvalidCredentials.Errorf("email or password is incorrect")
	}
	return user, nil
}
