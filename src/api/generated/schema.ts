// Generated from server/src/schemas by `npm --prefix server run api:generate`.

export interface paths {
  "/auth/code/request": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send a sign-in code, whether or not the account exists */
    post: operations["requestCode"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/code/verify": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a sign-in code for tokens, creating the account if needed */
    post: operations["verifyCode"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/refresh": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Rotate the refresh token; the old one works until the new one is used */
    post: operations["refreshTokens"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/auth/logout": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** End the session of a refresh token */
    post: operations["logOut"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/profile": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the profile */
    get: operations["getProfile"];
    /** Update the given fields of the profile */
    put: operations["updateProfile"];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/account": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Delete the account and all of its data */
    delete: operations["deleteAccount"];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/sync/push": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Store records; every record that is not rejected is acknowledged */
    post: operations["pushRecords"];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/sync/pull": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the next page of stored copies, which replace acknowledged local copies */
    get: operations["pullRecords"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/leaderboard": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the top 100 and the caller's rank */
    get: operations["getLeaderboard"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/content/version": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the published content version */
    get: operations["getContentVersion"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/content/phrases": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Get the phrases added, changed or removed after a version */
    get: operations["getContentDelta"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  "/health": {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that the database answers */
    get: operations["getHealth"];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    ErrorResponse: {
      code: components["schemas"]["ErrorCode"];
      message: string;
    };
    /** @enum {string} */
    ErrorCode:
      | "malformed_request"
      | "code_incorrect"
      | "code_expired"
      | "too_many_attempts"
      | "access_token_invalid"
      | "access_token_expired"
      | "refresh_token_invalid"
      | "account_deleted"
      | "not_found"
      | "display_name_taken"
      | "payload_too_large"
      | "invalid_request"
      | "display_name_invalid"
      | "display_name_blocked"
      | "rate_limited"
      | "internal_error"
      | "mail_failed"
      | "service_unavailable";
    CodeRequest: {
      /**
       * Format: email
       * @description Case, surrounding spaces and full-width forms are ignored.
       */
      email: string;
      uiLanguage?: components["schemas"]["Language"];
    };
    /** @enum {string} */
    Language: "en" | "zh-Hant" | "zh-Hans" | "ja" | "ko" | "es" | "pt";
    SignInResponse: {
      accessToken: string;
      refreshToken: string;
      user: components["schemas"]["Profile"];
    };
    Profile: {
      /** Format: uuid */
      id: string;
      email: string;
      displayName: string | null;
      uiLanguage: components["schemas"]["Language"];
      /** @description 20, 50 or 100. */
      dailyGoal: number;
      speechRate: number;
      totalXp: number;
      weeklyXp: number;
      /**
       * Format: date
       * @description The Monday (UTC) of the current week.
       */
      weekStart: string;
      /** @description The number of completed lessons. */
      lessonCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    CodeVerification: {
      /**
       * Format: email
       * @description Case, surrounding spaces and full-width forms are ignored.
       */
      email: string;
      /** @description Six digits. Spaces, hyphens and full-width digits are accepted. */
      code: string;
    };
    TokenPair: {
      accessToken: string;
      refreshToken: string;
    };
    RefreshRequest: {
      refreshToken: string;
    };
    ProfileUpdate: {
      displayName?: string;
      uiLanguage?: components["schemas"]["Language"];
      /** @description 20, 50 or 100. */
      dailyGoal?: number;
      speechRate?: number;
    };
    PushResponse: {
      totalXp: number;
      weeklyXp: number;
      rejectedRecords: components["schemas"]["RejectedRecord"][];
    };
    RejectedRecord: {
      type: components["schemas"]["RecordType"];
      /** @description The record's id, phraseId, achievementId, or `categoryId:lessonIndex` for a lesson. */
      id: string;
      /** @enum {string} */
      code: "invalid_record";
      message: string;
    };
    /** @enum {string} */
    RecordType: "xpEvents" | "reviewItems" | "lessonProgress" | "achievements" | "bookmarks";
    PushRequest: {
      xpEvents?: components["schemas"]["XpEvent"][];
      reviewItems?: components["schemas"]["ReviewItem"][];
      lessonProgress?: components["schemas"]["LessonProgress"][];
      achievements?: components["schemas"]["Achievement"][];
      bookmarks?: components["schemas"]["Bookmark"][];
    };
    XpEvent: {
      /**
       * Format: uuid
       * @description Unique per user. The first stored copy of an id stays.
       */
      id: string;
      /** @description lesson 10, quiz_correct 2, perfect_quiz 5, review 1. */
      amount: number;
      reason: components["schemas"]["XpReason"];
      /** Format: date-time */
      createdAt: string;
      /**
       * Format: date
       * @description Stored as the nearest date that some time zone gives for createdAt.
       */
      localDate: string;
      /** @description 20, 50 or 100. */
      dailyGoal: number;
    };
    /** @enum {string} */
    XpReason: "lesson" | "quiz_correct" | "perfect_quiz" | "review";
    ReviewItem: {
      phraseId: string;
      ease: number;
      intervalDays: number;
      repetitions: number;
      /** Format: date-time */
      dueAt: string;
      lapses: number;
      lastGrade: number | null;
      /** Format: date-time */
      updatedAt: string;
    };
    LessonProgress: {
      categoryId: string;
      lessonIndex: number;
      /** @enum {string} */
      status: "completed";
      bestScore: number;
      /** Format: date-time */
      completedAt: string;
    };
    Achievement: {
      achievementId: string;
      /** Format: date-time */
      unlockedAt: string;
    };
    Bookmark: {
      phraseId: string;
      isBookmarked: boolean;
      /** Format: date-time */
      updatedAt: string;
    };
    PullResponse: {
      xpEvents: components["schemas"]["XpEvent"][];
      reviewItems: components["schemas"]["ReviewItem"][];
      lessonProgress: components["schemas"]["LessonProgress"][];
      achievements: components["schemas"]["Achievement"][];
      bookmarks: components["schemas"]["Bookmark"][];
      profile: components["schemas"]["Profile"];
      nextSince: string;
      hasMore: boolean;
    };
    Leaderboard: {
      /** @description The top 100 users who have a display name and XP. Equal XP shares a rank. */
      entries: components["schemas"]["LeaderboardEntry"][];
      /** @description Null until the caller has a display name. */
      currentUser: {
        rank: number;
        xp: number;
      } | null;
      /** Format: date-time */
      weekEndsAt: string;
    };
    LeaderboardEntry: {
      rank: number;
      displayName: string;
      xp: number;
      isCurrentUser: boolean;
    };
    /** @enum {string} */
    LeaderboardPeriod: "weekly" | "all";
    ContentVersion: {
      /** @description 0 until a version is published. */
      version: number;
      checksum: string;
    };
    ContentDelta: {
      /** @description 0 until a version is published. */
      version: number;
      checksum: string;
      categories: components["schemas"]["Category"][];
      phrases: components["schemas"]["Phrase"][];
      removedPhraseIds: string[];
    };
    Category: {
      id: string;
      order: number;
      names: components["schemas"]["LocalizedText"];
      icon: string;
      phraseCount: number;
      lessonTitles: components["schemas"]["LocalizedText"][];
    };
    LocalizedText: {
      en: string;
      "zh-Hant": string;
      "zh-Hans": string;
      ja: string;
      ko: string;
      es: string;
      pt: string;
    };
    Phrase: {
      id: string;
      categoryId: string;
      lessonIndex: number;
      order: number;
      hanzi: string;
      jyutping: string;
      translations: components["schemas"]["LocalizedText"];
      note?: components["schemas"]["LocalizedText"];
      isSlang: boolean;
      contentVersion: number;
      synonymGroup?: string;
      isEssential?: boolean;
    };
    Health: {
      /** @enum {string} */
      status: "ok";
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  requestCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CodeRequest"];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `rate_limited`: Too many requests. Retry-After gives the delay. */
      429: {
        headers: {
          /** @description Seconds. */
          "Retry-After"?: number;
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `mail_failed`: The SMTP server did not accept the message. */
      502: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  verifyCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["CodeVerification"];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["SignInResponse"];
        };
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `code_incorrect`: The sign-in code is wrong. `code_expired`: The sign-in code has expired, has been used or was never requested. `too_many_attempts`: The sign-in code is locked after five wrong attempts. Request a new one. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `rate_limited`: Too many requests. Retry-After gives the delay. */
      429: {
        headers: {
          /** @description Seconds. */
          "Retry-After"?: number;
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  refreshTokens: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["RefreshRequest"];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["TokenPair"];
        };
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `refresh_token_invalid`: The refresh token is unknown, superseded or expired. Sign in again. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  logOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["RefreshRequest"];
      };
    };
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  getProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Profile"];
        };
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["ProfileUpdate"];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Profile"];
        };
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `display_name_taken`: Another user has this displayName. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `display_name_invalid`: displayName must be 3 to 20 letters, digits, spaces, _ or -. `display_name_blocked`: displayName contains a blocked term. `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  pushRecords: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        "application/json": components["schemas"]["PushRequest"];
      };
    };
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PushResponse"];
        };
      };
      /** @description `malformed_request`: The body is not readable as JSON. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `payload_too_large`: The body exceeds the size limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  pullRecords: {
    parameters: {
      query?: {
        /** @description The opaque nextSince of the previous pull. Omit it for everything. */
        since?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["PullResponse"];
        };
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  getLeaderboard: {
    parameters: {
      query: {
        period: components["schemas"]["LeaderboardPeriod"];
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Leaderboard"];
        };
      };
      /** @description `access_token_invalid`: The access token is missing or malformed, or its session has ended. `access_token_expired`: The access token has expired. `account_deleted`: The account of this token has been deleted. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  getContentVersion: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ContentVersion"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  getContentDelta: {
    parameters: {
      query?: {
        /** @description The installed version. Omit it or use 0 for all. */
        since?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ContentDelta"];
        };
      };
      /** @description `invalid_request`: A field is invalid. The message names it. */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
  getHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success. */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["Health"];
        };
      };
      /** @description `internal_error`: The server failed unexpectedly. */
      500: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
      /** @description `service_unavailable`: The database is unavailable. Retry later. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          "application/json": components["schemas"]["ErrorResponse"];
        };
      };
    };
  };
}
