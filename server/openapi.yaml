openapi: 3.0.3
info:
  title: Alcove API
  version: 0.1.0
  description: |
    Times are RFC 3339: any offset in, UTC out. Dates are in the time zone of the building.
    Errors are RFC 9457 problem documents with a stable `code`. An id that belongs to another
    organisation gives 404.

    Each operation declares who may call it in `x-access`:

    - `public`: anyone
    - `signedIn`: any user
    - `licensed`: a user whose organisation has an active licence
    - `manager`: a licensed user with the manager role
    - `apiKey`: no user

    An API key is a bearer token too. It may call exactly the operations that list its scope in
    `x-api-key-scopes`, while the organisation has an active licence. A `portal` key names a user in
    the header `On-Behalf-Of: <e-mail address>` on every request, and acts as that user.
security:
  - bearerAuth: []

paths:
  # Health
  /healthz:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database answers
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }

  # Accounts
  /auth/password:
    post:
      operationId: signInWithPassword
      summary: Start a session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, minLength: 1, maxLength: 254 }
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signout:
    post:
      operationId: signOut
      summary: End the current session and close its WebSockets
      x-access: signedIn
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Get the signed-in user with the licences of their organisation
      x-access: signedIn
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      summary: Change the preferences of the signed-in user
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                shareLocation: { type: boolean }
                reminderMinutes: { $ref: '#/components/schemas/ReminderMinutes' }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }

  # Passwords and sessions
  /auth/code:
    post:
      operationId: requestPasswordCode
      summary: Mail a single-use code for a first or forgotten password
      description: The reply is the same whether or not the account exists.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, language]
              properties:
                email: { type: string, minLength: 1, maxLength: 254 }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '202': { description: An active user with this address will get a code. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password/reset:
    post:
      operationId: resetPassword
      summary: Set a password with a code, end all sessions and start a new one
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, newPassword]
              properties:
                email: { type: string, minLength: 1, maxLength: 254 }
                code: { type: string, minLength: 1, maxLength: 40 }
                newPassword: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: changePassword
      summary: Change the password and end the other sessions
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string, minLength: 1, maxLength: 200 }
                newPassword: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '204': { description: The password has changed. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signout-others:
    post:
      operationId: signOutOtherSessions
      summary: End every session of the user except the current one
      x-access: signedIn
      responses:
        '204': { description: The other tokens no longer work. }
        default: { $ref: '#/components/responses/Problem' }

  # Passkeys
  /auth/passkey/options:
    post:
      operationId: beginPasskeySignIn
      summary: Get a single-use challenge for signing in with a passkey
      x-access: public
      security: []
      responses:
        '200': { $ref: '#/components/responses/PasskeyOptions' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkey/verify:
    post:
      operationId: signInWithPasskey
      summary: Start a session with a signed challenge
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /me/passkeys/options:
    post:
      operationId: beginPasskeyRegistration
      summary: Get a single-use challenge for adding a passkey
      description: It needs the password, so that a stolen token cannot be turned into lasting access.
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200': { $ref: '#/components/responses/PasskeyOptions' }
        default: { $ref: '#/components/responses/Problem' }
  /me/passkeys:
    get:
      operationId: listPasskeys
      summary: List the passkeys of the signed-in user, oldest first
      x-access: signedIn
      responses:
        '200':
          description: The passkeys.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: addPasskey
      summary: Store the passkey that answers a registration challenge
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, credential]
              properties:
                name: { type: string, pattern: '\S', maxLength: 200 }
                credential: { $ref: '#/components/schemas/PasskeyCredential' }
      responses:
        '201':
          description: The passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Problem' }
  /me/passkeys/{passkeyId}:
    delete:
      operationId: removePasskey
      summary: Remove a passkey of the signed-in user
      x-access: signedIn
      parameters:
        - { name: passkeyId, in: path, required: true, schema: { type: string } }
      responses:
        '204': { description: The passkey no longer signs in. }
        default: { $ref: '#/components/responses/Problem' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: Name the iOS apps that may use this domain's passkeys and sticker links
      x-access: public
      security: []
      responses:
        '200':
          description: The file in Apple's format. Without a configured app, the reply is 404.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Problem' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      summary: Name the Android app that may use this domain's passkeys and sticker links
      x-access: public
      security: []
      responses:
        '200':
          description: The file in Google's format. Without a configured app, the reply is 404.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Problem' }

  # Crash reports
  /crash-reports:
    post:
      operationId: reportCrash
      summary: Write a crash of the app to the server's log
      description: A report has no field for the message of the error, which can hold personal data.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrashReport' }
      responses:
        '204': { description: The report is logged. }
        default: { $ref: '#/components/responses/Problem' }

  # Push notifications
  /me/push:
    get:
      operationId: getPushAvailability
      summary: Report whether the server can send remote notifications
      x-access: signedIn
      responses:
        '200':
          description: Without a gateway, a client registers no token and schedules reminders itself.
          content:
            application/json:
              schema:
                type: object
                required: [isAvailable]
                properties:
                  isAvailable: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: registerPushDevice
      summary: Send reminders and notices to this device until the session ends
      x-access: signedIn
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [platform, token]
              properties:
                platform: { type: string, enum: [ios, android] }
                token:
                  type: string
                  pattern: '^[\w:-]+$'
                  maxLength: 1024
                  description: The APNs device token or the FCM registration token.
      responses:
        '204': { description: The token replaces any earlier one of the session. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterPushDevice
      summary: Stop remote notifications to this device
      x-access: signedIn
      responses:
        '204': { description: The session has no token. }
        default: { $ref: '#/components/responses/Problem' }

  # Buildings and spaces
  /buildings:
    get:
      operationId: listBuildings
      summary: List the buildings with their floors and departments
      x-access: licensed
      x-api-key-scopes: [display, portal, facility]
      responses:
        '200':
          description: Buildings by name, floors by level.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Building' } }
        default: { $ref: '#/components/responses/Problem' }
  /floors/{floorId}/plan:
    get:
      operationId: getFloorPlan
      summary: Get the plan of a floor
      x-access: licensed
      x-api-key-scopes: [display, portal]
      parameters:
        - $ref: '#/components/parameters/FloorId'
      responses:
        '200':
          description: An SVG document without scripts or external references.
          content:
            image/svg+xml:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /floors/{floorId}/spaces:
    get:
      operationId: listFloorSpaces
      summary: List the spaces of licensed types on a floor
      x-access: licensed
      x-api-key-scopes: [display, portal]
      parameters:
        - $ref: '#/components/parameters/FloorId'
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: Spaces by name, without their status.
          headers:
            ETag: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Space' } }
        '304': { description: The spaces have not changed. }
        default: { $ref: '#/components/responses/Problem' }
  /floors/{floorId}/availability:
    get:
      operationId: getFloorAvailability
      summary: List the busy intervals on a floor, for at most 14 days
      x-access: licensed
      x-api-key-scopes: [display, portal]
      parameters:
        - $ref: '#/components/parameters/FloorId'
        - { name: start, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: end, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: The intervals that overlap the window, by start.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BusyInterval' } }
        default: { $ref: '#/components/responses/Problem' }
  /spaces:
    get:
      operationId: searchSpaces
      summary: Find spaces by name, ignoring case and accents
      x-access: licensed
      x-api-key-scopes: [display, portal]
      parameters:
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: At most 50 spaces of licensed types, from every building.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SpaceSummary' } }
        default: { $ref: '#/components/responses/Problem' }
  /spaces/{spaceId}/closed:
    put:
      operationId: setSpaceClosed
      summary: Close a space, which cancels its bookings and tells their holders, or reopen it
      description: A space that an import has retired gives `space_not_bookable`.
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/SpaceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [closed]
              properties:
                closed: { type: boolean }
      responses:
        '200':
          description: The space.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Space' }
        default: { $ref: '#/components/responses/Problem' }

  /spaces/{spaceId}/timeline:
    get:
      operationId: getSpaceTimeline
      summary: List the busy intervals of a space on one day
      x-access: licensed
      x-api-key-scopes: [display]
      parameters:
        - $ref: '#/components/parameters/SpaceId'
        - name: date
          in: query
          description: Today when omitted.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The intervals by start.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/TimelineEntry' } }
        default: { $ref: '#/components/responses/Problem' }

  # Bookings
  /bookings:
    get:
      operationId: listBookings
      summary: List own bookings from today on
      x-access: licensed
      x-api-key-scopes: [portal]
      responses:
        '200':
          description: Bookings by start, without cancelled and replaced ones.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createBooking
      summary: Book a space
      x-access: licensed
      x-api-key-scopes: [portal]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingRequest' }
      responses:
        '201': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}:
    parameters:
      - $ref: '#/components/parameters/BookingId'
    get:
      operationId: getBooking
      summary: Get an own booking
      x-access: licensed
      x-api-key-scopes: [portal]
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateBooking
      summary: Change the times or the title of an own booking
      x-access: licensed
      x-api-key-scopes: [portal]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingChanges' }
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/cancel:
    post:
      operationId: cancelBooking
      summary: Cancel an own booking or, as a manager, any booking
      x-access: licensed
      x-api-key-scopes: [portal]
      parameters:
        - $ref: '#/components/parameters/BookingId'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/checkin:
    post:
      operationId: checkIn
      summary: Check in; repeating it changes nothing
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/checkout:
    post:
      operationId: checkOut
      summary: End a checked-in booking now, or return a locker
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/extend:
    post:
      operationId: extendBooking
      summary: Add 15 minutes to a running room booking
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentEnd]
              properties:
                currentEnd:
                  type: string
                  format: date-time
                  description: The end that the user saw. Any other end gives `version_conflict`.
      responses:
        '200': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }

  # Stickers and lockers
  /scan/{tagCode}:
    get:
      operationId: resolveScan
      summary: Find the space of a sticker and what the user can do there now
      description: Writes nothing. An unknown or rotated code gives 404.
      x-access: licensed
      parameters:
        - { name: tagCode, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The space and the next step.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanResult' }
        default: { $ref: '#/components/responses/Problem' }
  /s/{tagCode}:
    get:
      operationId: getStickerPage
      summary: Get the page at the URL of a sticker, which links to the app
      x-access: public
      security: []
      parameters:
        - name: tagCode
          in: path
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$' }
        - { name: Accept-Language, in: header, schema: { type: string, maxLength: 1000 } }
      responses:
        '200':
          description: The same page whether or not the code exists.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /lockers:
    get:
      operationId: listLockers
      summary: List the bookable lockers on a floor with their availability for one day
      x-access: licensed
      parameters:
        - { name: floorId, in: query, required: true, schema: { type: string } }
        - name: nearBookingId
          in: query
          description: |
            An own booking that sets the day and the point to measure from. When omitted, the day
            is today and the booking is the user's current or next room or desk on the floor.
          schema: { type: string }
      responses:
        '200':
          description: The lockers, by distance from `nearSpace`, or by name without one.
          content:
            application/json:
              schema:
                type: object
                required: [date, items]
                properties:
                  date: { type: string, format: date }
                  nearSpace: { $ref: '#/components/schemas/SpaceSummary' }
                  items: { type: array, items: { $ref: '#/components/schemas/Locker' } }
        default: { $ref: '#/components/responses/Problem' }

  # Visitors
  /buildings/{buildingId}/service-items:
    get:
      operationId: listServiceItems
      summary: List the catering and AV items that a building offers
      x-access: licensed
      x-api-key-scopes: [facility]
      parameters:
        - $ref: '#/components/parameters/BuildingId'
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ServiceItem' } }
        default: { $ref: '#/components/responses/Problem' }

  /buildings/{buildingId}/extras:
    get:
      operationId: listBuildingExtras
      summary: List the orders that are due in a building on one day
      x-access: manager
      x-api-key-scopes: [facility]
      parameters:
        - $ref: '#/components/parameters/BuildingId'
        - name: date
          in: query
          description: Today when omitted.
          schema: { type: string, format: date }
      responses:
        '200':
          description: Orders by `deliverAt`, cancelled ones included.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Extra' } }
        default: { $ref: '#/components/responses/Problem' }

  /bookings/{bookingId}/extras:
    post:
      operationId: addBookingExtras
      summary: Order extras for an own room booking, all or none
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  minItems: 1
                  maxItems: 100
                  items: { $ref: '#/components/schemas/ExtraRequest' }
      responses:
        '201': { $ref: '#/components/responses/Booking' }
        default: { $ref: '#/components/responses/Problem' }

  /extras/{extraId}:
    patch:
      operationId: updateExtra
      summary: Change an own order until `changeableUntil`; it returns to `requested`
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/ExtraId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExtraChanges' }
      responses:
        '200': { $ref: '#/components/responses/Extra' }
        default: { $ref: '#/components/responses/Problem' }

  /extras/{extraId}/cancel:
    post:
      operationId: cancelExtra
      summary: Cancel an own order until `changeableUntil`, or at any time if its booking was released
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/ExtraId'
      responses:
        '200': { $ref: '#/components/responses/Extra' }
        default: { $ref: '#/components/responses/Problem' }

  /extras/{extraId}/confirm:
    post:
      operationId: confirmExtra
      summary: Confirm an order, unless it has changed since `version`
      x-access: manager
      x-api-key-scopes: [facility]
      parameters:
        - $ref: '#/components/parameters/ExtraId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties:
                version: { type: integer }
      responses:
        '200': { $ref: '#/components/responses/Extra' }
        default: { $ref: '#/components/responses/Problem' }

  /bookings/{bookingId}/visitors:
    post:
      operationId: addBookingVisitor
      summary: Invite a visitor to an own room booking
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorRequest' }
      responses:
        '201': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /buildings/{buildingId}/visitors:
    get:
      operationId: listBuildingVisitors
      summary: List today's visitors of a building, and everyone who is still on site
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BuildingId'
      responses:
        '200':
          description: Visitors by `expectedAt`.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: inviteVisitor
      summary: Invite a visitor without a booking; `expectedAt` is required
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BuildingId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorRequest' }
      responses:
        '201': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /buildings/{buildingId}/walk-ins:
    post:
      operationId: registerWalkIn
      summary: Register an unannounced visitor as arrived, and tell their host
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BuildingId'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WalkInRequest' }
      responses:
        '201': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /visitors:
    get:
      operationId: listOwnVisitors
      summary: List own visitors from today on, and those who are still on site
      x-access: licensed
      responses:
        '200':
          description: Visitors by `expectedAt`, from every building.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Visitor' } }
        default: { $ref: '#/components/responses/Problem' }
  /visitors/{visitorId}:
    parameters:
      - $ref: '#/components/parameters/VisitorId'
    get:
      operationId: getVisitor
      summary: Get an own visitor or, as a manager, any visitor
      x-access: licensed
      responses:
        '200': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateVisitor
      summary: Change an expected visitor, as their host or a manager
      x-access: licensed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorChanges' }
      responses:
        '200': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /visitors/{visitorId}/cancel:
    post:
      operationId: cancelVisitor
      summary: Cancel an expected visitor, as their host or a manager
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/VisitorId'
      responses:
        '200': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /visitors/{visitorId}/status:
    put:
      operationId: setVisitorStatus
      summary: Mark an arrival or a departure, or undo the last of them
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/VisitorId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { type: string, enum: [expected, arrived, left] }
      responses:
        '200': { $ref: '#/components/responses/Visitor' }
        default: { $ref: '#/components/responses/Problem' }
  /visitor-contacts:
    get:
      operationId: listVisitorContacts
      summary: List the people whom the user has registered as visitors
      x-access: licensed
      responses:
        '200':
          description: At most 100 distinct people, most recent visit first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/VisitorContact' } }
        default: { $ref: '#/components/responses/Problem' }
  /visitor-hosts:
    get:
      operationId: searchVisitorHosts
      summary: Find the host of a walk-in by the start of any word in their name, ignoring case and accents
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: At most 20 active users, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/VisitorHost' } }
        default: { $ref: '#/components/responses/Problem' }

  # Colleagues and occupancy
  /colleagues:
    get:
      operationId: searchColleagues
      summary: Find colleagues by the starts of the words of their name, ignoring case and accents
      description: |
        A colleague who shares their location is listed only with a room or desk booking today.
        Any other is listed with `locationHidden`, whether they have a booking or not.
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/SearchText'
      responses:
        '200':
          description: At most 20 colleagues, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items, isTruncated]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Colleague' } }
                  isTruncated: { type: boolean, description: More colleagues match. }
        default: { $ref: '#/components/responses/Problem' }
  /occupancy:
    get:
      operationId: listOccupancy
      summary: List the latest sensor reading of each space, unless it is older than 10 minutes
      x-access: licensed
      x-api-key-scopes: [display]
      parameters:
        - name: floorId
          in: query
          description: Every floor when omitted.
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The readings for spaces of licensed types.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OccupancyReading' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: recordOccupancy
      summary: Report sensor readings, in any order
      x-access: apiKey
      x-api-key-scopes: [sensor]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 5000
                  items: { $ref: '#/components/schemas/SensorReading' }
      responses:
        '200':
          description: Every reading that is not listed in `skipped` was accepted.
          content:
            application/json:
              schema:
                type: object
                required: [acceptedCount, skipped]
                properties:
                  acceptedCount: { type: integer }
                  skipped: { type: array, items: { $ref: '#/components/schemas/SkippedReading' } }
        default: { $ref: '#/components/responses/Problem' }
  /buildings/{buildingId}/occupancy:
    get:
      operationId: countBuildingOccupancy
      summary: Count the rooms and desks that are occupied, booked and free now
      x-access: manager
      parameters:
        - $ref: '#/components/parameters/BuildingId'
      responses:
        '200':
          description: One item for each floor and licensed type that has bookable spaces.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/OccupancyCounts' } }
        default: { $ref: '#/components/responses/Problem' }

  # Suggestions, favourites and series
  /buildings/{buildingId}/suggestions:
    get:
      operationId: listSuggestions
      summary: Propose free spaces, best first
      description: |
        A desk is a favourite, else the most used of the last 90 days, else the nearest to it.
        A room is the smallest fitting one on the floor nearest to the user, with favourites first
        among rooms of one size. When no room is free, the items are the rooms that are free
        soonest. A start in the past becomes the current minute, and a space that a sensor reports
        as occupied is not suggested for that minute.
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BuildingId'
        - name: type
          in: query
          required: true
          schema: { $ref: '#/components/schemas/SpaceType' }
        - { name: start, in: query, required: true, schema: { type: string, format: date-time } }
        - { name: end, in: query, required: true, schema: { type: string, format: date-time } }
        - name: capacity
          in: query
          description: The least number of seats.
          schema: { type: integer, minimum: 1 }
        - name: equipment
          in: query
          description: Every item must be present.
          schema: { type: array, maxItems: 20, items: { type: string, maxLength: 200 } }
        - name: nearSpaceId
          in: query
          description: Rank by distance to this space, rooms with at least its capacity first.
          schema: { type: string }
        - name: spaceId
          in: query
          description: Only this space. For a room, the items are its free times nearest to `start`.
          schema: { type: string }
        - name: limit
          in: query
          description: 10 when omitted.
          schema: { type: integer, minimum: 1, maximum: 50 }
      responses:
        '200':
          description: The suggestions.
          content:
            application/json:
              schema:
                type: object
                required: [items, freeCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Suggestion' } }
                  freeCount:
                    type: integer
                    description: How many matching spaces are free at the requested time.
        default: { $ref: '#/components/responses/Problem' }
  /favourites:
    get:
      operationId: listFavourites
      summary: List the spaces that the user has starred
      x-access: licensed
      responses:
        '200':
          description: Spaces by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SpaceSummary' } }
        default: { $ref: '#/components/responses/Problem' }
  /spaces/{spaceId}/favourite:
    parameters:
      - $ref: '#/components/parameters/SpaceId'
    put:
      operationId: addFavourite
      summary: Star a space
      x-access: licensed
      responses:
        '204': { description: The space is a favourite. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeFavourite
      summary: Unstar a space
      x-access: licensed
      responses:
        '204': { description: The space is not a favourite. }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/series:
    post:
      operationId: createBookingSeries
      summary: Make several bookings, each repeated weekly at the same local time
      description: A date that is refused does not affect the others. At most 100 bookings in all.
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SeriesRequest' }
      responses:
        '200':
          description: One item for each requested booking, by date.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SeriesItem' } }
        default: { $ref: '#/components/responses/Problem' }
  /bookings/{bookingId}/cancel-following:
    post:
      operationId: cancelFollowingBookings
      summary: Cancel an own booking and the later ones of its series
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/BookingId'
      responses:
        '200':
          description: The bookings that were cancelled, by start.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Problem' }

  # Calendar feed
  /me/calendar-feed:
    get:
      operationId: getCalendarFeedStatus
      summary: Report whether the user has a calendar feed
      x-access: licensed
      responses:
        '200':
          description: The address itself is not stored, so it cannot be read again.
          content:
            application/json:
              schema:
                type: object
                required: [active]
                properties:
                  active: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCalendarFeed
      summary: Create a secret feed address, which revokes the previous one
      x-access: licensed
      responses:
        '201':
          description: The address.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string, description: Relative to the server. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeCalendarFeed
      summary: Revoke the feed address
      x-access: licensed
      responses:
        '204': { description: The address no longer works. }
        default: { $ref: '#/components/responses/Problem' }
  /calendar-feeds/{feedToken}/alcove.ics:
    get:
      operationId: getCalendarFeed
      summary: Get a user's upcoming bookings and those of the last 30 days
      x-access: public
      security: []
      parameters:
        - { name: feedToken, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: An iCalendar file.
          content:
            text/calendar; charset=utf-8:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  # Photos
  /spaces/{spaceId}/photos:
    parameters:
      - $ref: '#/components/parameters/SpaceId'
    get:
      operationId: listSpacePhotos
      summary: List the photos of a space that are not hidden
      x-access: licensed
      responses:
        '200': { $ref: '#/components/responses/Photos' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadSpacePhoto
      summary: Add a photo of a space
      tags: [echoRoute]
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/PhotoUpload' }
      responses:
        '201': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /departments/{departmentId}/photos:
    parameters:
      - { name: departmentId, in: path, required: true, schema: { type: string } }
    get:
      operationId: listDepartmentPhotos
      summary: List the photos of a department that are not hidden
      x-access: licensed
      responses:
        '200': { $ref: '#/components/responses/Photos' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadDepartmentPhoto
      summary: Add a photo of a department
      tags: [echoRoute]
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/PhotoUpload' }
      responses:
        '201': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /photos:
    get:
      operationId: listRecentPhotos
      summary: List the newest photos of the organisation, hidden ones included
      x-access: manager
      parameters:
        - name: beforeId
          in: query
          description: Continues the list after this photo.
          schema: { type: string }
      responses:
        '200':
          description: At most 100 photos, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/RecentPhoto' } }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    patch:
      operationId: updatePhoto
      summary: Hide a photo from employees, or show it again
      x-access: manager
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [hidden]
              properties:
                hidden: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Photo' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePhoto
      summary: Delete an own photo
      x-access: licensed
      responses:
        '204': { description: The photo and its file are gone. }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{photoId}/image:
    get:
      operationId: getPhotoImage
      summary: Get the file of a photo; a hidden one only as a manager
      x-access: licensed
      parameters:
        - $ref: '#/components/parameters/PhotoId'
      responses:
        '200':
          description: Upright, without metadata, at most 1600 pixels a side and 1,000,000 bytes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  # Live updates
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket that names what changed
      description: |
        The client sends `{"token": "..."}` as its first message, within 10 seconds. The server
        answers with a `ready` event. It closes with code 4401 when the token is invalid or
        revoked, and with 4403 when the organisation has no licence.
      tags: [echoRoute]
      x-access: public
      security: []
      responses:
        '101':
          description: Each message is one event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }

  parameters:
    BookingId: { name: bookingId, in: path, required: true, schema: { type: string } }
    BuildingId: { name: buildingId, in: path, required: true, schema: { type: string } }
    ExtraId: { name: extraId, in: path, required: true, schema: { type: string } }
    FloorId: { name: floorId, in: path, required: true, schema: { type: string } }
    PhotoId: { name: photoId, in: path, required: true, schema: { type: string } }
    SpaceId: { name: spaceId, in: path, required: true, schema: { type: string } }
    VisitorId: { name: visitorId, in: path, required: true, schema: { type: string } }
    SearchText: { name: q, in: query, required: true, schema: { type: string, maxLength: 200 } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key and body returns the first result.
      schema: { type: string, minLength: 1, maxLength: 200 }

  requestBodies:
    PhotoUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [photo]
            properties:
              photo:
                type: string
                format: binary
                description: A JPEG file of at most 15 MB and 17 megapixels.

  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Health:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, example: ok }
    Session:
      description: A bearer token and its user.
      content:
        application/json:
          schema:
            type: object
            required: [token, user]
            properties:
              token: { type: string }
              user: { $ref: '#/components/schemas/User' }
    PasskeyOptions:
      description: The options for the authenticator, with the challenge.
      content:
        application/json:
          schema:
            type: object
            required: [publicKey]
            properties:
              publicKey:
                description: WebAuthn's PublicKeyCredentialRequestOptionsJSON or PublicKeyCredentialCreationOptionsJSON.
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Extra:
      description: The order.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Extra' }
    Visitor:
      description: The visitor.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Visitor' }
    Booking:
      description: The booking.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Booking' }
    Photo:
      description: The photo.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Photo' }
    Photos:
      description: The photos, newest first.
      content:
        application/json:
          schema:
            type: object
            required: [items]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/Photo' } }

  schemas:
    # Errors
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: For developers. Clients translate `code`. }
        contactEmail: { type: string, description: 'With `extras_locked`, the address of facilities.' }
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - unauthenticated # 401
        - invalid_credentials # 401
        - invalid_code # 401: wrong, used or expired
        - invalid_passkey # 401
        - forbidden # 403
        - no_active_licence # 403: the organisation has neither licence
        - licence_required # 403: the type of the space is not licensed
        - not_found # 404
        - method_not_allowed # 405
        - booking_conflict # 409
        - version_conflict # 409
        - extension_blocked # 409
        - extension_limit # 409
        - locker_limit # 409
        - desk_already_booked # Only in the preview of a series
        - space_not_bookable # 409
        - booking_released # 409
        - booking_not_active # 409: cancelled or ended
        - booking_not_running # 409
        - check_in_not_open # 409
        - not_checked_in # 409
        - start_locked # 409: the booking is checked in
        - extras_locked # 409: delivery is less than 2 hours away
        - extras_limit # 409: 100 per booking
        - extra_conflict # 409: the order has changed or was cancelled
        - visitor_limit # 409: 100 per booking
        - visitor_status_conflict # 409: the status of the visitor does not allow the change
        - mail_unavailable # 409: the server has no SMTP settings
        - passkeys_unavailable # 409: the server is associated with no app
        - passkey_limit # 409: 20 per user
        - photo_limit # 409: 30 photos per space or department
        - payload_too_large # 413
        - photo_too_large # 413
        - photo_invalid # 422: not a JPEG file, or truncated
        - booking_too_short # 422
        - booking_too_long # 422
        - booking_in_past # 422
        - booking_too_far_ahead # 422
        - delivery_time_invalid # 422
        - visit_time_invalid # 422
        - idempotency_key_reused # 422
        - password_too_short # 422
        - password_too_long # 422
        - too_many_attempts # 429
        - internal_error # 500

    # Accounts
    User:
      type: object
      required:
        - id
        - displayName
        - email
        - role
        - shareLocation
        - reminderMinutes
        - language
        - defaultArrivalTime
        - organisation
      properties:
        id: { type: string }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        shareLocation: { type: boolean }
        reminderMinutes: { $ref: '#/components/schemas/ReminderMinutes' }
        language: { $ref: '#/components/schemas/Language' }
        defaultArrivalTime:
          type: string
          example: '09:00'
          description: The arrival time that the user last chose for a whole-day desk.
        organisation: { $ref: '#/components/schemas/Organisation' }
    Role: { type: string, enum: [employee, manager] }
    ReminderMinutes: { type: integer, enum: [5, 10, 15] }
    Language:
      type: string
      enum: [en, nl, de]
      description: The language of the mail and pushes that the server sends to the user.
    NewPassword:
      type: string
      maxLength: 200
      description: At least 10 characters (`password_too_short`) and at most 72 bytes (`password_too_long`).
    Passkey:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string }
        name: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    PasskeyCredential:
      description: WebAuthn's RegistrationResponseJSON or AuthenticationResponseJSON.
      x-go-type: json.RawMessage
    CrashReport:
      type: object
      additionalProperties: false
      required: [errorType, frames, appVersion, platform]
      properties:
        errorType: { type: string, pattern: '^\w{1,100}$', example: TypeError }
        frames: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/StackFrame' } }
        appVersion: { type: string, pattern: '^[\w.+-]{1,40}$' }
        platform: { type: string, pattern: '^[a-z]{1,20}$', example: ios }
    StackFrame:
      type: object
      additionalProperties: false
      required: [function, line, column]
      description: A position in the app's JavaScript bundle.
      properties:
        function: { type: string, pattern: '^[\w$.]{0,100}$' }
        line: { type: integer, minimum: 0 }
        column: { type: integer, minimum: 0 }
    Organisation:
      type: object
      required: [id, name, licenceRoom, licenceDesk, licenceExpires]
      properties:
        id: { type: string }
        name: { type: string }
        licenceRoom: { type: boolean, description: False once the licence has expired. }
        licenceDesk: { type: boolean, description: Also covers lockers. False once expired. }
        licenceExpires: { type: string, format: date, description: The last valid day. }

    # Buildings and spaces
    Building:
      type: object
      required: [id, name, timezone, floors]
      properties:
        id: { type: string }
        name: { type: string }
        timezone: { type: string, example: Europe/Amsterdam }
        address: { type: string }
        facilitiesEmail: { type: string }
        floors: { type: array, items: { $ref: '#/components/schemas/Floor' } }
    Floor:
      type: object
      required:
        [id, buildingId, name, level, planSvgUrl, planViewBox, planUsesCurrentColor, departments]
      properties:
        id: { type: string }
        buildingId: { type: string }
        name: { type: string }
        level: { type: integer }
        planSvgUrl: { type: string, description: Relative to the server. Changes with the plan. }
        planViewBox: { $ref: '#/components/schemas/ViewBox' }
        planUsesCurrentColor: { type: boolean }
        departments: { type: array, items: { $ref: '#/components/schemas/Department' } }
    ViewBox:
      type: object
      required: [minX, minY, width, height]
      properties:
        minX: { type: number, format: double }
        minY: { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    Point:
      type: object
      required: [x, y]
      properties:
        x: { type: number, format: double }
        y: { type: number, format: double }
    Department:
      type: object
      required: [id, floorId, name, area]
      properties:
        id: { type: string }
        floorId: { type: string }
        name: { type: string }
        area: { type: array, items: { $ref: '#/components/schemas/Point' } }
    SpaceType: { type: string, enum: [room, desk, locker] }
    Space:
      type: object
      required: [id, floorId, type, name, capacity, equipment, x, y, bookable]
      properties:
        id: { type: string }
        floorId: { type: string }
        departmentId: { type: string }
        type: { $ref: '#/components/schemas/SpaceType' }
        name: { type: string }
        capacity: { type: integer }
        equipment: { type: array, items: { type: string } }
        x: { type: number, format: double }
        y: { type: number, format: double }
        polygon:
          type: array
          items: { $ref: '#/components/schemas/Point' }
          x-go-type-skip-optional-pointer: true
        bookable: { type: boolean }
        closed: { type: boolean, description: Present while a manager has made the space not bookable. }
    SpaceSummary:
      type: object
      description: A space with the names of its location.
      required:
        [id, type, name, capacity, bookable, floorId, floorName, buildingId, buildingName, timezone]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/SpaceType' }
        name: { type: string }
        capacity: { type: integer }
        bookable: { type: boolean }
        departmentName: { type: string }
        floorId: { type: string }
        floorName: { type: string }
        buildingId: { type: string }
        buildingName: { type: string }
        timezone: { type: string }
    BusyInterval:
      type: object
      required: [spaceId, start, end, isOwnBooking]
      properties:
        spaceId: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        isOwnBooking: { type: boolean }
    TimelineEntry:
      type: object
      required: [start, end, isOwnBooking]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        isOwnBooking: { type: boolean }
        bookingId: { type: string, description: For the owner and for managers. }
        title: { type: string, description: For the owner. }
        holderName:
          type: string
          description: Only today, only if the holder shares their location, never for a locker.

    # Bookings
    BookingStatus: { type: string, enum: [reserved, checkedIn, checkedOut, cancelled, released] }
    BookingSource: { type: string, enum: [app, portal, calendar] }
    Booking:
      type: object
      required:
        - id
        - spaceId
        - space
        - start
        - end
        - status
        - checkInOpensAt
        - checkInClosesAt
        - remainingExtensionCount
        - source
        - version
      properties:
        id: { type: string }
        spaceId: { type: string }
        space: { $ref: '#/components/schemas/SpaceSummary' }
        userId: { type: string, description: Omitted for all but the owner. }
        title: { type: string, description: Omitted for all but the owner. }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        arrivalAt: { type: string, format: date-time, description: Only on a whole-day desk. }
        status: { $ref: '#/components/schemas/BookingStatus' }
        checkInOpensAt: { type: string, format: date-time }
        checkInClosesAt:
          type: string
          format: date-time
          description: A room or desk that is still `reserved` is released at this instant.
        checkedInAt: { type: string, format: date-time }
        remainingExtensionCount:
          type: integer
          description: Within the limits of 4 extensions and 8 hours. 0 for desks and lockers.
        source: { $ref: '#/components/schemas/BookingSource' }
        calendarEventId: { type: string }
        seriesId: { type: string, description: Shared by the weekly repeats of a booking. }
        extras:
          type: array
          description: Omitted for all but the owner. Includes cancelled orders.
          items: { $ref: '#/components/schemas/Extra' }
        visitors:
          type: array
          description: Omitted for all but the owner. Includes cancelled visitors.
          items: { $ref: '#/components/schemas/Visitor' }
        version: { type: integer }
    BookingRequest:
      type: object
      description: |
        A room takes `start`, `end` and an optional `title`. A desk takes either `start`, or `date`
        and an optional `arrivalAt`. A locker takes `date`. Seconds are dropped.
      required: [spaceId]
      properties:
        spaceId: { type: string, maxLength: 200 }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        date: { type: string, format: date }
        arrivalAt: { type: string, format: date-time }
        title: { type: string, maxLength: 200 }
        checkIn: { type: boolean, description: Also check in. The check-in window must be open. }
        extras:
          type: array
          description: Rooms only.
          maxItems: 100
          items: { $ref: '#/components/schemas/ExtraRequest' }
        visitors:
          type: array
          description: Rooms only.
          maxItems: 100
          items: { $ref: '#/components/schemas/VisitorRequest' }
        replacesBookingId:
          type: string
          maxLength: 200
          description: An own released booking that this one replaces.
        source: { $ref: '#/components/schemas/BookingSource' }
        calendarEventId:
          type: string
          maxLength: 1024
          description: Like `source`, for a `portal` API key only.
    BookingChanges:
      type: object
      description: The fields that `BookingRequest` allows for the type of the space.
      required: [version]
      properties:
        version: { type: integer }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        date: { type: string, format: date }
        arrivalAt: { type: string, format: date-time }
        title: { type: string, maxLength: 200, description: An empty string removes the title. }

    # Stickers and lockers
    ScanResult:
      type: object
      required: [outcome, space]
      properties:
        outcome: { $ref: '#/components/schemas/ScanOutcome' }
        space: { $ref: '#/components/schemas/SpaceSummary' }
        booking: { $ref: '#/components/schemas/Booking' }
        offer: { $ref: '#/components/schemas/ScanOffer' }
        busyFrom:
          type: string
          format: date-time
          description: The start of the next booking today, when the space is free now.
        busyUntil:
          type: string
          format: date-time
          description: When the space is free again, when it is booked now.
    ScanOutcome:
      type: string
      enum:
        - checkIn # The check-in window of `booking` is open.
        - checkOut # `booking` is checked in.
        - startEarly # `booking` is later today and can move to `offer.start`.
        - tooEarly # `booking` is later today and cannot start now.
        - instantBooking # The space can be booked as in `offer`.
        - taken # The space is booked until `busyUntil`.
        - bookedLater # The space is free, but a booking from `busyFrom` leaves no room for another.
        - lockerLimit # The user has had a locker today.
        - notBookable
    ScanOffer:
      type: object
      description: The times of a booking that starts now.
      required: [start, ends]
      properties:
        start: { type: string, format: date-time }
        ends:
          type: array
          description: The ends to choose from, the latest last. Empty if no new booking fits.
          items: { type: string, format: date-time }
    Locker:
      type: object
      required: [space, status]
      properties:
        space: { $ref: '#/components/schemas/SpaceSummary' }
        status: { $ref: '#/components/schemas/LockerStatus' }
    LockerStatus: { type: string, enum: [free, booked, mine] }

    # Visitors
    VisitorStatus: { type: string, enum: [expected, arrived, left, cancelled] }
    ServiceKind: { type: string, enum: [catering, av] }
    ServiceItem:
      type: object
      required: [id, key, kind, name, unit]
      properties:
        id: { type: string }
        key: { type: string, description: The key in `office.yaml`. }
        kind: { $ref: '#/components/schemas/ServiceKind' }
        name: { type: string }
        unit: { type: string, example: cup }
    ExtraStatus: { type: string, enum: [requested, confirmed, cancelled] }
    Extra:
      type: object
      required:
        - id
        - bookingId
        - bookingStatus
        - space
        - serviceItemId
        - serviceItem
        - quantity
        - deliverAt
        - changeableUntil
        - status
        - cancelledLate
        - version
      properties:
        id: { type: string }
        bookingId: { type: string }
        bookingStatus: { $ref: '#/components/schemas/BookingStatus' }
        space: { $ref: '#/components/schemas/SpaceSummary' }
        hostName: { type: string, description: For managers. }
        serviceItemId: { type: string }
        serviceItem: { $ref: '#/components/schemas/ServiceItem' }
        quantity: { type: integer }
        deliverAt: { type: string, format: date-time }
        changeableUntil: { type: string, format: date-time, description: 2 hours before `deliverAt`. }
        status: { $ref: '#/components/schemas/ExtraStatus' }
        cancelledLate: { type: boolean, description: It was cancelled after `changeableUntil`. }
        version: { type: integer }
    ExtraRequest:
      type: object
      required: [serviceItemId, quantity]
      properties:
        serviceItemId: { type: string, maxLength: 200 }
        quantity: { type: integer, minimum: 1, maximum: 999 }
        deliverAt:
          type: string
          format: date-time
          description: |
            From 2 hours before the start to the end, and not in the past. By default the start,
            or now if that is later.
    ExtraChanges:
      type: object
      properties:
        quantity: { type: integer, minimum: 1, maximum: 999 }
        deliverAt: { type: string, format: date-time }

    InvitationStatus:
      type: string
      description: The state of the latest mail to a visitor. Omitted when there is no `email`.
      enum:
        - pending
        - sent
        - failed
        - notSent # The server had no SMTP settings.
    Visitor:
      type: object
      required: [id, hostId, hostName, buildingId, buildingName, timezone, name, expectedAt, status]
      properties:
        id: { type: string }
        hostId: { type: string }
        hostName: { type: string }
        buildingId: { type: string }
        buildingName: { type: string }
        timezone: { type: string }
        bookingId: { type: string }
        bookingStatus: { $ref: '#/components/schemas/BookingStatus' }
        roomName: { type: string }
        name: { type: string }
        company: { type: string }
        email: { type: string }
        expectedAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitorStatus' }
        arrivedAt: { type: string, format: date-time }
        leftAt: { type: string, format: date-time }
        invitationStatus: { $ref: '#/components/schemas/InvitationStatus' }
    VisitorRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254, description: The invitation goes to this address. }
        expectedAt:
          type: string
          format: date-time
          description: With a booking, its start by default, and at most 24 hours earlier.
    VisitorChanges:
      type: object
      description: An empty string removes `company` or `email`.
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254 }
        expectedAt: { type: string, format: date-time }
    WalkInRequest:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        company: { type: string, maxLength: 200 }
        hostId: { type: string, maxLength: 200, description: The caller by default. }
    VisitorContact:
      type: object
      required: [name]
      properties:
        name: { type: string }
        company: { type: string }
        email: { type: string }
    VisitorHost:
      type: object
      required: [id, displayName, email]
      properties:
        id: { type: string }
        displayName: { type: string }
        email: { type: string }

    # Colleagues and occupancy
    Colleague:
      type: object
      required: [id, displayName, locationHidden]
      properties:
        id: { type: string }
        displayName: { type: string }
        locationHidden: { type: boolean }
        location: { $ref: '#/components/schemas/ColleagueLocation' }
    ColleagueLocation:
      type: object
      description: The running booking, a room before a desk; else the next today; else the last today.
      required: [spaceId, spaceName, floorId, floorName, buildingId, buildingName, timezone]
      properties:
        spaceId: { type: string }
        spaceName: { type: string }
        floorId: { type: string }
        floorName: { type: string }
        buildingId: { type: string }
        buildingName: { type: string }
        timezone: { type: string }
        arrivesAt: { type: string, format: date-time, description: Only before the arrival. }
        endedAt: { type: string, format: date-time, description: Only after the end. }
    SensorReading:
      type: object
      description: Names its space by exactly one of `spaceId` and `spaceKey`.
      required: [occupied]
      properties:
        spaceId: { type: string, maxLength: 200 }
        spaceKey: { type: string, maxLength: 200, description: The `key` in spaces.csv. }
        occupied: { type: boolean }
        measuredAt: { type: string, format: date-time, description: Now when omitted. }
    SkippedReading:
      type: object
      required: [index, reason]
      properties:
        index: { type: integer, description: The zero-based index in `items`. }
        reason:
          type: string
          enum:
            - unknown_space
            - in_future # by more than a minute
            - expired # older than 10 minutes
            - superseded # the space has a later reading
    OccupancyReading:
      type: object
      required: [spaceId, occupied, measuredAt, expiresAt]
      properties:
        spaceId: { type: string }
        occupied: { type: boolean }
        measuredAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, description: Ignore a cached reading after this. }
    OccupancyCounts:
      type: object
      description: Each bookable space is counted once, as occupied, else booked, else free.
      required: [floorId, type, occupiedCount, bookedCount, freeCount, sensorCount]
      properties:
        floorId: { type: string }
        type: { $ref: '#/components/schemas/SpaceType' }
        occupiedCount: { type: integer }
        bookedCount: { type: integer }
        freeCount: { type: integer }
        sensorCount: { type: integer, description: The spaces that have a current reading. }

    # Suggestions and series
    Suggestion:
      type: object
      required: [space, start, end, reason]
      properties:
        space: { $ref: '#/components/schemas/SpaceSummary' }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { $ref: '#/components/schemas/SuggestionReason' }
        nearSpaceName: { type: string, description: Set when `reason` is `nearby`. }
    SuggestionReason:
      type: string
      enum:
        - favourite
        - mostUsed
        - requested # The space that `nearSpaceId` names is free itself.
        - nearby # On the floor of `nearSpaceName`.
        - otherTime # `start` differs from the requested start.
        - available
    SeriesRequest:
      type: object
      required: [items]
      properties:
        items:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/BookingRequest' }
        weekCount: { type: integer, minimum: 1, maximum: 12, description: 1 when omitted. }
        dryRun: { type: boolean, description: Report the result and store nothing. }
        replaceTakenDesks:
          type: boolean
          description: |
            Only with `dryRun`. Previews the nearest free desk in place of a taken one, and gives
            `desk_already_booked` for a date on which the user has a desk. To book what was
            previewed, send one item per date.
    SeriesItem:
      type: object
      description: Has either `booking` or `code`.
      required: [date]
      properties:
        date: { type: string, format: date }
        booking: { $ref: '#/components/schemas/Booking' }
        code: { $ref: '#/components/schemas/ErrorCode' }

    # Photos
    Photo:
      type: object
      description: Has either `spaceId` or `departmentId`.
      required: [id, url, width, height, createdAt, hidden, isOwnPhoto]
      properties:
        id: { type: string }
        spaceId: { type: string }
        departmentId: { type: string }
        url: { type: string, description: Relative to the server. Needs the bearer token. }
        width: { type: integer }
        height: { type: integer }
        createdAt: { type: string, format: date-time }
        hidden: { type: boolean }
        isOwnPhoto: { type: boolean }
    RecentPhoto:
      type: object
      required: [photo, subjectName, floorName, buildingName]
      properties:
        photo: { $ref: '#/components/schemas/Photo' }
        subjectName: { type: string, description: The name of the space or department. }
        floorName: { type: string }
        buildingName: { type: string }
        uploaderName: { type: string, description: Omitted once the uploader has been erased. }

    # Live updates
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        floorId: { type: string }
        bookingId: { type: string }
        message: { type: string, description: The text of a notice in the language of the user. }
        route: { type: string, description: The screen of the app that a notice links to. }
    EventType:
      type: string
      enum:
        - ready # The token was accepted.
        - floorChanged # The availability on `floorId` changed; at most one a second per floor.
        - spacesChanged # A space on `floorId` was closed or reopened.
        - photosChanged # A photo was added, hidden, shown again or deleted.
        - extrasChanged # For managers: an order changed.
        - visitorsChanged # An own visitor changed or, for a manager, any visitor.
        - occupancyChanged # A space on `floorId` became occupied or vacant; coalesced likewise.
        - bookingChanged # The own booking `bookingId` changed.
        - notice # Show `message` to the user.
