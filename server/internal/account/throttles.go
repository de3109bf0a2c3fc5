package account

import "alcove/server/internal/throttle"

// The limits per throttle window.
const (
	maxFailuresPerAccount     = 5
	maxCodeRequestsPerAccount = 3
	// An office shares one address, so these limits are loose.
	maxFailuresPerAddress     = 200
	maxCodeRequestsPerAddress = 1000
)

// throttles count by e-mail address whether or not it has an account, and by client address.
type throttles struct {
	accountThrottle *throttle.Throttle
	// codeThrottle is separate, so that a user who has failed to sign in can still reset their password.
	codeThrottle           *throttle.Throttle
	addressThrottle        *throttle.Throttle
	requestAccountThrottle *throttle.Throttle
	requestAddressThrottle *throttle.Throttle
}

func newThrottles() throttles {
	return throttles{
		accountThrottle:        throttle.New(maxFailuresPerAccount),
		codeThrottle:           throttle.New(maxFailuresPerAccount),
		addressThrottle:        throttle.New(maxFailuresPerAddress),
		requestAccountThrottle: throttle.New(maxCodeRequestsPerAccount),
		requestAddressThrottle: throttle.New(maxCodeRequestsPerAddress),
	}
}

func (service *Service) countAttempt(byEmail, byAddress *throttle.Throttle, email, clientAddress string) error {
	now := service.clock.Now()
	if err := byAddress.CountAttempt(clientAddress, now); err != nil {
		return err
	}
	err := byEmail.CountAttempt(email, now)
	if err != nil {
		// One locked account that keeps retrying must not lock out its office.
		byAddress.DiscountAttempt(clientAddress)
	}
	return err
}
