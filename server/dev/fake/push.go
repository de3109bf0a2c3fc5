package fake

import (
	"context"
	"sync"

	"alcove/server/internal/push"
)

// Push is a message that was sent to a device.
type Push struct {
	push.Device
	push.Message
}

// PushSender records pushes instead of sending them.
type PushSender struct {
	mutex  sync.Mutex
	pushes []Push
	err    error
}

// Send implements push.Sender.
func (sender *PushSender) Send(_ context.Context, device push.Device, message push.Message) error {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	if sender.err == nil {
		sender.pushes = append(sender.pushes, Push{Device: device, Message: message})
	}
	return sender.err
}

// SetError makes Send fail with err, or succeed again when err is nil.
func (sender *PushSender) SetError(err error) {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	sender.err = err
}

// ListPushes returns the recorded pushes, oldest first.
func (sender *PushSender) ListPushes() []Push {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	return append([]Push{}, sender.pushes...)
}
