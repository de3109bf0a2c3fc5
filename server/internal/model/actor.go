package model

import "alcove/server/internal/apperror"

// Licences are the licences of an organisation that are active now.
type Licences struct {
	Room bool
	// Desk also covers lockers.
	Desk bool
}

// HasAny reports whether a licence is active.
func (licences Licences) HasAny() bool { return licences.Room || licences.Desk }

// RequireAny returns a no_active_licence error unless a licence is active.
func (licences Licences) RequireAny() error {
	if !licences.HasAny() {
		return apperror.NoActiveLicence.Errorf("organisation has no active booking licence")
	}
	return nil
}

// ListSpaceTypes returns the licensed types.
func (licences Licences) ListSpaceTypes() []SpaceType {
	var spaceTypes []SpaceType
	if licences.Room {
		spaceTypes = append(spaceTypes, SpaceRoom)
	}
	if licences.Desk {
		spaceTypes = append(spaceTypes, SpaceDesk, SpaceLocker)
	}
	return spaceTypes
}

// RequireSpaceType returns a licence_required error unless spaceType is licensed.
func (licences Licences) RequireSpaceType(spaceType SpaceType) error {
	if (spaceType == SpaceRoom && !licences.Room) || (spaceType != SpaceRoom && !licences.Desk) {
		return apperror.LicenceRequired.Errorf("organisation has no active licence for space type %s", spaceType)
	}
	return nil
}

// Actor is the authenticated caller of a service method.
type Actor struct {
	OrganisationID string
	UserID         string
	SessionID      string
	Role           Role
	Licences       Licences
	// APIKeyScope is empty for a session. Of the keys, only a portal key has a UserID and a Role.
	APIKeyScope APIKeyScope
}

// IsManager reports whether the actor manages the buildings of the organisation.
func (actor Actor) IsManager() bool { return actor.Role == RoleManager }

// IsUser reports whether the actor is the user with userID. An empty userID matches no actor.
func (actor Actor) IsUser(userID string) bool { return userID != "" && userID == actor.UserID }
