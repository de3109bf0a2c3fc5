package database

import (
	"context"
	"errors"

	"gorm.io/gorm"
)

var errDryRun = errors.New("roll back the dry run")

type writeStateKey struct{}

// writeState travels in the context of a tx.
type writeState struct {
	writer    *writer
	callbacks []func()
}

// Write runs body atomically, and returns once its changes are on disk. Writes never interleave.
// An error from body, or the end of ctx, discards the changes.
func (db *DB) Write(ctx context.Context, body func(tx *gorm.DB) error) error {
	state := &writeState{writer: db.writer}
	if err := db.writer.write(context.WithValue(ctx, writeStateKey{}, state), body); err != nil {
		return err
	}
	for _, callback := range state.callbacks {
		callback()
	}
	return nil
}

// WriteUnlessDryRun is Write that, for a dry run, discards the changes of body even when it succeeds.
func (db *DB) WriteUnlessDryRun(ctx context.Context, isDryRun bool, body func(tx *gorm.DB) error) error {
	err := db.Write(ctx, func(tx *gorm.DB) error {
		if err := body(tx); err != nil || !isDryRun {
			return err
		}
		return errDryRun
	})
	if errors.Is(err, errDryRun) {
		return nil
	}
	return err
}

// AfterCommit runs callback once tx, which must come from Write, has committed.
// A rollback discards the callback.
func AfterCommit(tx *gorm.DB, callback func()) {
	state := getWriteState(tx)
	state.callbacks = append(state.callbacks, callback)
}

// RunInSavepoint runs body within tx. An error from body undoes only what body did, and
// discards the callbacks that it registered.
func RunInSavepoint(tx *gorm.DB, body func(tx *gorm.DB) error) error {
	state := getWriteState(tx)
	callbackCount := len(state.callbacks)
	err := state.writer.runInSavepoint(tx, body)
	if err != nil {
		state.callbacks = state.callbacks[:callbackCount]
	}
	return err
}

func getWriteState(tx *gorm.DB) *writeState {
	return tx.Statement.Context.Value(writeStateKey{}).(*writeState)
}
