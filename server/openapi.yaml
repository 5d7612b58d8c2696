# Generated from server/src/schemas by `npm --prefix server run api:generate`.
openapi: 3.1.0
info:
  title: Hou Lek API
  version: 1.0.0
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
  schemas:
    ErrorResponse:
      type: object
      properties:
        code:
          $ref: "#/components/schemas/ErrorCode"
        message:
          type: string
      required:
        - code
        - message
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - code_incorrect
        - code_expired
        - too_many_attempts
        - access_token_invalid
        - access_token_expired
        - refresh_token_invalid
        - account_deleted
        - not_found
        - display_name_taken
        - payload_too_large
        - invalid_request
        - display_name_invalid
        - display_name_blocked
        - rate_limited
        - internal_error
        - mail_failed
        - service_unavailable
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
          description: Case, surrounding spaces and full-width forms are ignored.
        uiLanguage:
          $ref: "#/components/schemas/Language"
      required:
        - email
    Language:
      type: string
      enum:
        - en
        - zh-Hant
        - zh-Hans
        - ja
        - ko
        - es
        - pt
    SignInResponse:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: "#/components/schemas/Profile"
      required:
        - accessToken
        - refreshToken
        - user
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type:
            - string
            - "null"
        uiLanguage:
          $ref: "#/components/schemas/Language"
        dailyGoal:
          type: integer
          description: 20, 50 or 100.
        speechRate:
          type: number
          minimum: 0.5
          maximum: 1
        totalXp:
          type: integer
        weeklyXp:
          type: integer
        weekStart:
          type: string
          format: date
          description: The Monday (UTC) of the current week.
        lessonCount:
          type: integer
          description: The number of completed lessons.
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - email
        - displayName
        - uiLanguage
        - dailyGoal
        - speechRate
        - totalXp
        - weeklyXp
        - weekStart
        - lessonCount
        - createdAt
    CodeVerification:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
          description: Case, surrounding spaces and full-width forms are ignored.
        code:
          type: string
          description: Six digits. Spaces, hyphens and full-width digits are accepted.
      required:
        - email
        - code
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
        - accessToken
        - refreshToken
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          maxLength: 512
      required:
        - refreshToken
    ProfileUpdate:
      type: object
      properties:
        displayName:
          type: string
        uiLanguage:
          $ref: "#/components/schemas/Language"
        dailyGoal:
          type: integer
          description: 20, 50 or 100.
        speechRate:
          type: number
          minimum: 0.5
          maximum: 1
    PushResponse:
      type: object
      properties:
        totalXp:
          type: integer
        weeklyXp:
          type: integer
        rejectedRecords:
          type: array
          items:
            $ref: "#/components/schemas/RejectedRecord"
      required:
        - totalXp
        - weeklyXp
        - rejectedRecords
    RejectedRecord:
      type: object
      properties:
        type:
          $ref: "#/components/schemas/RecordType"
        id:
          type: string
          description: The record's id, phraseId, achievementId, or
            `categoryId:lessonIndex` for a lesson.
        code:
          type: string
          enum:
            - invalid_record
        message:
          type: string
      required:
        - type
        - id
        - code
        - message
    RecordType:
      type: string
      enum:
        - xpEvents
        - reviewItems
        - lessonProgress
        - achievements
        - bookmarks
    PushRequest:
      type: object
      properties:
        xpEvents:
          type: array
          items:
            $ref: "#/components/schemas/XpEvent"
          maxItems: 500
        reviewItems:
          type: array
          items:
            $ref: "#/components/schemas/ReviewItem"
          maxItems: 500
        lessonProgress:
          type: array
          items:
            $ref: "#/components/schemas/LessonProgress"
          maxItems: 500
        achievements:
          type: array
          items:
            $ref: "#/components/schemas/Achievement"
          maxItems: 500
        bookmarks:
          type: array
          items:
            $ref: "#/components/schemas/Bookmark"
          maxItems: 500
    XpEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Unique per user. The first stored copy of an id stays.
        amount:
          type: integer
          description: lesson 10, quiz_correct 2, perfect_quiz 5, review 1.
        reason:
          $ref: "#/components/schemas/XpReason"
        createdAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
          description: Stored as the nearest date that some time zone gives for createdAt.
        dailyGoal:
          type: integer
          description: 20, 50 or 100.
      required:
        - id
        - amount
        - reason
        - createdAt
        - localDate
        - dailyGoal
    XpReason:
      type: string
      enum:
        - lesson
        - quiz_correct
        - perfect_quiz
        - review
    ReviewItem:
      type: object
      properties:
        phraseId:
          type: string
          pattern: ^[\w.:-]{1,64}$
        ease:
          type: number
          minimum: 1.3
          maximum: 1000000
        intervalDays:
          type: integer
          minimum: 0
          maximum: 365
        repetitions:
          type: integer
          minimum: 0
          maximum: 1000000
        dueAt:
          type: string
          format: date-time
        lapses:
          type: integer
          minimum: 0
          maximum: 1000000
        lastGrade:
          type:
            - integer
            - "null"
          minimum: 0
          maximum: 3
        updatedAt:
          type: string
          format: date-time
      required:
        - phraseId
        - ease
        - intervalDays
        - repetitions
        - dueAt
        - lapses
        - lastGrade
        - updatedAt
    LessonProgress:
      type: object
      properties:
        categoryId:
          type: string
          pattern: ^[\w.:-]{1,64}$
        lessonIndex:
          type: integer
          minimum: 0
          maximum: 1000000
        status:
          type: string
          enum:
            - completed
        bestScore:
          type: integer
          minimum: 0
          maximum: 5
        completedAt:
          type: string
          format: date-time
      required:
        - categoryId
        - lessonIndex
        - status
        - bestScore
        - completedAt
    Achievement:
      type: object
      properties:
        achievementId:
          type: string
          pattern: ^[\w.:-]{1,64}$
        unlockedAt:
          type: string
          format: date-time
      required:
        - achievementId
        - unlockedAt
    Bookmark:
      type: object
      properties:
        phraseId:
          type: string
          pattern: ^[\w.:-]{1,64}$
        isBookmarked:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
        - phraseId
        - isBookmarked
        - updatedAt
    PullResponse:
      type: object
      properties:
        xpEvents:
          type: array
          items:
            $ref: "#/components/schemas/XpEvent"
          maxItems: 500
        reviewItems:
          type: array
          items:
            $ref: "#/components/schemas/ReviewItem"
          maxItems: 500
        lessonProgress:
          type: array
          items:
            $ref: "#/components/schemas/LessonProgress"
          maxItems: 500
        achievements:
          type: array
          items:
            $ref: "#/components/schemas/Achievement"
          maxItems: 500
        bookmarks:
          type: array
          items:
            $ref: "#/components/schemas/Bookmark"
          maxItems: 500
        profile:
          $ref: "#/components/schemas/Profile"
        nextSince:
          type: string
        hasMore:
          type: boolean
      required:
        - xpEvents
        - reviewItems
        - lessonProgress
        - achievements
        - bookmarks
        - profile
        - nextSince
        - hasMore
    Leaderboard:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: "#/components/schemas/LeaderboardEntry"
          description: The top 100 users who have a display name and XP. Equal XP shares a
            rank.
        currentUser:
          type:
            - object
            - "null"
          properties:
            rank:
              type: integer
            xp:
              type: integer
          required:
            - rank
            - xp
          description: Null until the caller has a display name.
        weekEndsAt:
          type: string
          format: date-time
      required:
        - entries
        - currentUser
        - weekEndsAt
    LeaderboardEntry:
      type: object
      properties:
        rank:
          type: integer
        displayName:
          type: string
        xp:
          type: integer
        isCurrentUser:
          type: boolean
      required:
        - rank
        - displayName
        - xp
        - isCurrentUser
    LeaderboardPeriod:
      type: string
      enum:
        - weekly
        - all
    ContentVersion:
      type: object
      properties:
        version:
          type: integer
          description: 0 until a version is published.
        checksum:
          type: string
      required:
        - version
        - checksum
    ContentDelta:
      type: object
      properties:
        version:
          type: integer
          description: 0 until a version is published.
        checksum:
          type: string
        categories:
          type: array
          items:
            $ref: "#/components/schemas/Category"
        phrases:
          type: array
          items:
            $ref: "#/components/schemas/Phrase"
        removedPhraseIds:
          type: array
          items:
            type: string
      required:
        - version
        - checksum
        - categories
        - phrases
        - removedPhraseIds
    Category:
      type: object
      properties:
        id:
          type: string
        order:
          type: integer
        names:
          $ref: "#/components/schemas/LocalizedText"
        icon:
          type: string
        phraseCount:
          type: integer
        lessonTitles:
          type: array
          items:
            $ref: "#/components/schemas/LocalizedText"
      required:
        - id
        - order
        - names
        - icon
        - phraseCount
        - lessonTitles
    LocalizedText:
      type: object
      properties:
        en:
          type: string
        zh-Hant:
          type: string
        zh-Hans:
          type: string
        ja:
          type: string
        ko:
          type: string
        es:
          type: string
        pt:
          type: string
      required:
        - en
        - zh-Hant
        - zh-Hans
        - ja
        - ko
        - es
        - pt
    Phrase:
      type: object
      properties:
        id:
          type: string
        categoryId:
          type: string
        lessonIndex:
          type: integer
        order:
          type: integer
        hanzi:
          type: string
        jyutping:
          type: string
        translations:
          $ref: "#/components/schemas/LocalizedText"
        note:
          $ref: "#/components/schemas/LocalizedText"
        isSlang:
          type: boolean
        contentVersion:
          type: integer
        synonymGroup:
          type: string
        isEssential:
          type: boolean
      required:
        - id
        - categoryId
        - lessonIndex
        - order
        - hanzi
        - jyutping
        - translations
        - isSlang
        - contentVersion
    Health:
      type: object
      properties:
        status:
          type: string
          enum:
            - ok
      required:
        - status
  parameters: {}
paths:
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Send a sign-in code, whether or not the account exists
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeRequest"
      responses:
        "204":
          description: Success.
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "429":
          description: "`rate_limited`: Too many requests. Retry-After gives the delay."
          headers:
            Retry-After:
              description: Seconds.
              schema:
                type: integer
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "502":
          description: "`mail_failed`: The SMTP server did not accept the message."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/code/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for tokens, creating the account if needed
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CodeVerification"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResponse"
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "401":
          description: "`code_incorrect`: The sign-in code is wrong. `code_expired`: The
            sign-in code has expired, has been used or was never requested.
            `too_many_attempts`: The sign-in code is locked after five wrong
            attempts. Request a new one."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "429":
          description: "`rate_limited`: Too many requests. Retry-After gives the delay."
          headers:
            Retry-After:
              description: Seconds.
              schema:
                type: integer
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the refresh token; the old one works until the new one is used
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "401":
          description: "`refresh_token_invalid`: The refresh token is unknown, superseded
            or expired. Sign in again. `account_deleted`: The account of this
            token has been deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /auth/logout:
    post:
      operationId: logOut
      summary: End the session of a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
      responses:
        "204":
          description: Success.
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /profile:
    get:
      operationId: getProfile
      summary: Get the profile
      security:
        - accessToken: []
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
    put:
      operationId: updateProfile
      summary: Update the given fields of the profile
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProfileUpdate"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "409":
          description: "`display_name_taken`: Another user has this displayName."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`display_name_invalid`: displayName must be 3 to 20 letters,
            digits, spaces, _ or -. `display_name_blocked`: displayName contains
            a blocked term. `invalid_request`: A field is invalid. The message
            names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account and all of its data
      security:
        - accessToken: []
      responses:
        "204":
          description: Success.
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /sync/push:
    post:
      operationId: pushRecords
      summary: Store records; every record that is not rejected is acknowledged
      security:
        - accessToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushRequest"
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PushResponse"
        "400":
          description: "`malformed_request`: The body is not readable as JSON."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "413":
          description: "`payload_too_large`: The body exceeds the size limit."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /sync/pull:
    get:
      operationId: pullRecords
      summary: Get the next page of stored copies, which replace acknowledged local
        copies
      security:
        - accessToken: []
      parameters:
        - schema:
            type: string
            description: The opaque nextSince of the previous pull. Omit it for everything.
          required: false
          description: The opaque nextSince of the previous pull. Omit it for everything.
          name: since
          in: query
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PullResponse"
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Get the top 100 and the caller's rank
      security:
        - accessToken: []
      parameters:
        - schema:
            $ref: "#/components/schemas/LeaderboardPeriod"
          required: true
          name: period
          in: query
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Leaderboard"
        "401":
          description: "`access_token_invalid`: The access token is missing or malformed,
            or its session has ended. `access_token_expired`: The access token
            has expired. `account_deleted`: The account of this token has been
            deleted."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /content/version:
    get:
      operationId: getContentVersion
      summary: Get the published content version
      security: []
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContentVersion"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /content/phrases:
    get:
      operationId: getContentDelta
      summary: Get the phrases added, changed or removed after a version
      security: []
      parameters:
        - schema:
            type: integer
            description: The installed version. Omit it or use 0 for all.
          required: false
          description: The installed version. Omit it or use 0 for all.
          name: since
          in: query
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ContentDelta"
        "422":
          description: "`invalid_request`: A field is invalid. The message names it."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        "200":
          description: Success.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        "500":
          description: "`internal_error`: The server failed unexpectedly."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
        "503":
          description: "`service_unavailable`: The database is unavailable. Retry later."
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
webhooks: {}
