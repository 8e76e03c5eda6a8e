openapi: 3.0.3
info:
  title: Marguerite API
  version: 1.0.0
  description: >
    Accounts, record sync, invoice images and mail. Any route can answer 400 invalid_request,
    413 payload_too_large, 500 internal_error or 503 unavailable, and any route that needs a
    session can answer 401 unauthorized.

security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether the server reaches its database
      security: []
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and mail it a verification code
      description: 'Errors: 409 email_taken, 429 rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: A session of the new account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signin:
    post:
      operationId: signIn
      summary: Open a session
      description: 'Errors: 401 invalid_credentials, 429 rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /auth/signout:
    post:
      operationId: signOut
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code if the address has an account
      description: 'Errors: 429 rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204':
          description: The same reply whether or not the address has an account.
        default: { $ref: '#/components/responses/Failure' }

  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code, and revoke every earlier session
      description: 'Errors: 400 invalid_code, 429 rate_limited.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmPasswordResetRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    get:
      operationId: getAccount
      summary: Read the account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      summary: Set the language of mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateAccountRequest' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with all its records and files
      description: 'Errors: 403 wrong_password, 429 rate_limited.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Failure' }

  /account/password:
    post:
      operationId: changePassword
      summary: Change the password, and revoke every earlier session
      description: 'Errors: 403 wrong_password, 429 rate_limited.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /account/email-verification:
    post:
      operationId: requestEmailVerification
      summary: Mail a verification code
      description: 'Errors: 429 rate_limited.'
      responses:
        '204':
          description: The code is queued, unless the address is already verified.
        default: { $ref: '#/components/responses/Failure' }

  /account/email-verification/confirm:
    post:
      operationId: confirmEmailVerification
      summary: Verify the address with a code
      description: 'Errors: 400 invalid_code, 429 rate_limited.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmEmailRequest' }
      responses:
        '200':
          description: The verified account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/push:
    post:
      operationId: pushRecords
      summary: Store a batch of at most 2,000 records and 8 MiB
      description: 'Errors: 413 payload_too_large, 426 update_required.'
      parameters:
        - $ref: '#/components/parameters/SchemaVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result for each record. An invalid record is rejected alone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/pull:
    get:
      operationId: pullRecords
      summary: Read the records stored after a version, oldest first
      description: 'Errors: 426 update_required.'
      parameters:
        - $ref: '#/components/parameters/SchemaVersion'
        - {
            name: since,
            in: query,
            required: true,
            schema: { type: integer, format: int64, minimum: 0 },
          }
      responses:
        '200':
          description: One page of at most 5,000 records and about 4 MiB.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Failure' }

  /sync/live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that announces changes
      description: An account with 50 sockets on the replica gets `rate_limited`.
      responses:
        '101':
          description: The server sends the text `changed`, and closes with code 4401 when the session ends.
        default: { $ref: '#/components/responses/Failure' }

  /media:
    post:
      operationId: uploadMedia
      summary: Store one page of an invoice as a JPEG, PNG or WebP image of at most 10 MiB
      description: 'Errors: 413 payload_too_large, 413 media_quota_exceeded, 415 unsupported_media_type.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUploadRequest' }
      responses:
        '200':
          description: The path `/media/{id}`. A repeated id and page replaces the image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Failure' }

  /media/{id}:
    get:
      operationId: downloadMedia
      summary: Read one page of an invoice
      description: 'Errors: 404 not_found.'
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: page, in: query, schema: { type: integer, minimum: 1, maximum: 20, default: 1 } }
      responses:
        '200':
          description: The image.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /mail/order:
    post:
      operationId: sendOrderMail
      summary: Mail an order to a supplier, with replies going to the account
      description: 'Errors: 403 email_not_verified, 429 mail_limit_reached.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderMailRequest' }
      responses:
        '202':
          description: The message is queued.
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    SchemaVersion:
      name: X-Schema-Version
      in: header
      required: true
      description: The app's record schema version. The account remembers the highest one.
      schema: { type: integer, minimum: 1, maximum: 10000 }

  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_credentials
        - unauthorized
        - wrong_password
        - email_taken
        - invalid_code
        - email_not_verified
        - rate_limited
        - mail_limit_reached
        - update_required
        - payload_too_large
        - unsupported_media_type
        - media_quota_exceeded
        - not_found
        - unavailable
        - internal_error

    Error:
      description: '`code` is stable. `message` is for developers and is never shown to users.'
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    Language:
      type: string
      enum: [en, fr]

    Account:
      type: object
      additionalProperties: false
      required: [id, email, isEmailVerified, language]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isEmailVerified: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }

    Session:
      type: object
      additionalProperties: false
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }

    SignUpRequest:
      description: E-mail addresses ignore case and surrounding spaces in every request.
      type: object
      additionalProperties: false
      required: [email, password, language]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, format: email }
        password:
          { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }
        language: { $ref: '#/components/schemas/Language' }

    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, format: email }
        password: { type: string, minLength: 1, maxLength: 1000 }

    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, format: email }

    ConfirmPasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email, code, newPassword]
      properties:
        email: { type: string, minLength: 3, maxLength: 254, format: email }
        code: { type: string, minLength: 8, maxLength: 8, pattern: '^[0-9]{8}$' }
        newPassword:
          { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }

    UpdateAccountRequest:
      type: object
      additionalProperties: false
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }

    DeleteAccountRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, minLength: 1, maxLength: 1000 }

    ChangePasswordRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 1000 }
        newPassword:
          { type: string, minLength: 8, maxLength: 72, description: At most 72 bytes in UTF-8. }

    ConfirmEmailRequest:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { type: string, minLength: 8, maxLength: 8, pattern: '^[0-9]{8}$' }

    OrderMailRequest:
      description: '`id` is the idempotency key. A repeated id is answered 202 and sends nothing.'
      type: object
      additionalProperties: false
      required: [id, to, shopName, subject, text]
      properties:
        id: { type: string, format: uuid }
        to: { type: string, minLength: 3, maxLength: 254, format: email }
        shopName: { type: string, maxLength: 200 }
        subject: { type: string, minLength: 1, maxLength: 300 }
        text: { type: string, minLength: 1, maxLength: 50000 }

    MediaUploadRequest:
      type: object
      additionalProperties: false
      required: [id, page, file]
      properties:
        id: { type: string, format: uuid }
        page: { type: integer, minimum: 1, maximum: 20 }
        file: { type: string, format: binary }

    Media:
      type: object
      additionalProperties: false
      required: [path]
      properties:
        path: { type: string }

    RecordType:
      description: The schema of a record's `data` is named after its type, capitalised.
      type: string
      enum:
        - settings
        - contactDetails
        - entitlement
        - supplier
        - item
        - priceHistory
        - stockMove
        - composition
        - purchase
        - sale
        - fixedCost
        - order
        - posNameMapping
        - invoiceAlias
        - event

    Record:
      description: The unit of sync, at most 256 KiB. Ids are lower-case; timestamps are epoch milliseconds.
      type: object
      x-go-type: json.RawMessage
      additionalProperties: false
      required: [type, id, updatedAt, deleted, data]
      properties:
        type: { $ref: '#/components/schemas/RecordType' }
        id: { type: string, format: uuid }
        updatedAt: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }
        deleted: { type: boolean }
        data: { type: object, additionalProperties: true }

    PushRequest:
      type: object
      additionalProperties: false
      required: [records]
      properties:
        records: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/Record' } }

    PushResult:
      description: '`record` is the stored record, present when `stale`. `reason` is present when `rejected`.'
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [accepted, stale, clock_skew, rejected] }
        record: { $ref: '#/components/schemas/Record' }
        reason: { type: string }

    PushResponse:
      description: >
        `results` follow the order of the request. `previousVersion` and `version` are the account's
        latest version before and after this push. A client whose pull cursor equals `previousVersion`
        may move it to `version`, since every version between them belongs to this push.
      type: object
      additionalProperties: false
      required: [serverTime, generationId, previousVersion, version, results]
      properties:
        serverTime: { type: integer, format: int64 }
        generationId: { type: string, format: uuid }
        previousVersion: { type: integer, format: int64 }
        version: { type: integer, format: int64 }
        results: { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/PushResult' } }

    PullResponse:
      description: '`version` is the `since` of the next pull.'
      type: object
      additionalProperties: false
      required: [serverTime, generationId, records, version, hasMore]
      properties:
        serverTime: { type: integer, format: int64 }
        generationId: { type: string, format: uuid }
        records: { type: array, maxItems: 5000, items: { $ref: '#/components/schemas/Record' } }
        version: { type: integer, format: int64 }
        hasMore: { type: boolean }

    Settings:
      type: object
      additionalProperties: false
      required:
        [
          country,
          currency,
          isVatRegistered,
          vatRate,
          pricingMethod,
          pricingValue,
          labourRatePerHour,
          chargeRate,
          turnoverChargeRate,
          gaugePeriod,
          categoryCoefficients,
          designFeePct,
          accountCodes,
        ]
      properties:
        country: { type: string, minLength: 2, maxLength: 2, pattern: '^[A-Z]{2}$' }
        currency: { type: string, minLength: 3, maxLength: 3, pattern: '^[A-Z]{3}$' }
        isVatRegistered: { type: boolean }
        vatRate: { type: number, format: double, minimum: 0, maximum: 100 }
        pricingMethod: { type: string, enum: [coefficient, markup, grossMargin] }
        pricingValue: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        labourRatePerHour: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        chargeRate: { type: number, format: double, minimum: 0, maximum: 100 }
        turnoverChargeRate: { type: number, format: double, minimum: 0, maximum: 100 }
        gaugePeriod: { type: string, enum: [week, month, year] }
        categoryCoefficients: { $ref: '#/components/schemas/CategoryCoefficients' }
        designFeePct: { type: number, format: double, minimum: 0, maximum: 500 }
        accountCodes: { $ref: '#/components/schemas/AccountCodes' }

    CategoryCoefficients:
      type: object
      nullable: true
      additionalProperties: false
      required: [flower, foliage, container, supply]
      properties:
        flower: { type: number, format: double, minimum: 1, maximum: 1000000000000, nullable: true }
        foliage:
          { type: number, format: double, minimum: 1, maximum: 1000000000000, nullable: true }
        container:
          { type: number, format: double, minimum: 1, maximum: 1000000000000, nullable: true }
        supply: { type: number, format: double, minimum: 1, maximum: 1000000000000, nullable: true }

    AccountCodes:
      type: object
      nullable: true
      additionalProperties: false
      required: [sales, outputTax, purchases, inputTax, suppliers, customers]
      properties:
        sales: { type: string, minLength: 1, maxLength: 20 }
        outputTax: { type: string, minLength: 1, maxLength: 20 }
        purchases: { type: string, minLength: 1, maxLength: 20 }
        inputTax: { type: string, minLength: 1, maxLength: 20 }
        suppliers: { type: string, minLength: 1, maxLength: 20 }
        customers: { type: string, minLength: 1, maxLength: 20 }

    ContactDetails:
      type: object
      additionalProperties: false
      required: [shopName, phone, address]
      properties:
        shopName: { type: string, maxLength: 200 }
        phone: { type: string, maxLength: 200 }
        address: { type: string, maxLength: 2000 }

    Entitlement:
      description: One record for each device.
      type: object
      additionalProperties: false
      required: [premium, trialEndsAt, expiresAt]
      properties:
        premium: { type: boolean }
        trialEndsAt:
          { type: integer, format: int64, minimum: 0, maximum: 8640000000000000, nullable: true }
        expiresAt:
          { type: integer, format: int64, minimum: 0, maximum: 8640000000000000, nullable: true }

    Supplier:
      type: object
      additionalProperties: false
      required: [name, contact, email, createdAt]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        contact: { type: string, maxLength: 2000, nullable: true }
        email: { type: string, maxLength: 254, nullable: true }
        createdAt: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }

    Item:
      type: object
      additionalProperties: false
      required:
        [
          name,
          category,
          unit,
          unitsPerPack,
          lossPct,
          supplierId,
          threshold,
          targetLevel,
          seasonMonths,
          shape,
          color,
          catalogueKey,
        ]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        category: { type: string, enum: [flower, foliage, container, supply] }
        unit: { type: string, enum: [stem, piece] }
        unitsPerPack: { type: integer, minimum: 1, maximum: 100000 }
        lossPct: { type: number, format: double, minimum: 0, maximum: 90 }
        supplierId: { type: string, format: uuid, nullable: true }
        threshold: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        targetLevel: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        seasonMonths:
          { type: array, maxItems: 12, items: { type: integer, minimum: 1, maximum: 12 } }
        shape: { type: string, minLength: 1, maxLength: 200 }
        color: { type: string, minLength: 1, maxLength: 200 }
        catalogueKey: { type: string, minLength: 1, maxLength: 200, nullable: true }

    PriceHistory:
      description: A price entry, as a record of its own or inside a purchase.
      type: object
      additionalProperties: false
      required: [itemId, packPrice, unitsPerPack, date, enteredAt, source]
      properties:
        itemId: { type: string, format: uuid }
        packPrice: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        unitsPerPack: { type: integer, minimum: 1, maximum: 100000 }
        date: { type: string, format: date }
        enteredAt: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }
        source: { type: string, enum: [manual, invoice, estimate] }

    StockMove:
      description: A stock move that belongs to no sale or purchase.
      type: object
      additionalProperties: false
      required: [itemId, delta, reason, at, countedQty, cause, note]
      properties:
        itemId: { type: string, format: uuid }
        delta: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
        reason: { type: string, enum: [sale, purchase, adjust, count] }
        at: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }
        countedQty:
          { type: number, format: double, minimum: 0, maximum: 1000000000000, nullable: true }
        cause:
          {
            type: string,
            enum: [discarded, damagedOnDelivery, shortDelivery, ownUse, other, null],
            nullable: true,
          }
        note: { type: string, maxLength: 2000, nullable: true }

    Composition:
      type: object
      additionalProperties: false
      required: [name, kind, labourMinutes, priceOverrideHT, vatRate, lines]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        kind: { type: string, enum: [base, product] }
        labourMinutes: { type: integer, minimum: 0, maximum: 100000 }
        priceOverrideHT:
          { type: number, format: double, minimum: 0, maximum: 1000000000000, nullable: true }
        vatRate: { type: number, format: double, minimum: 0, maximum: 100, nullable: true }
        lines:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/CompositionLine' } }

    CompositionLine:
      type: object
      additionalProperties: false
      required: [itemId, subCompositionId, qty]
      properties:
        itemId: { type: string, format: uuid, nullable: true }
        subCompositionId: { type: string, format: uuid, nullable: true }
        qty:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1000000000000,
            exclusiveMinimum: true,
          }

    Purchase:
      type: object
      additionalProperties: false
      required:
        [
          supplierId,
          date,
          status,
          totalHT,
          invoiceNumber,
          taxAmount,
          surcharges,
          scanImagePath,
          scanPageCount,
          orderId,
          isAlreadyCounted,
          lines,
          stockMoves,
          priceEntries,
        ]
      properties:
        supplierId: { type: string, format: uuid, nullable: true }
        date: { type: string, format: date }
        status: { type: string, enum: [draft, confirmed] }
        totalHT: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
        invoiceNumber: { type: string, maxLength: 200, nullable: true }
        taxAmount:
          {
            type: number,
            format: double,
            minimum: -1000000000000,
            maximum: 1000000000000,
            nullable: true,
          }
        surcharges:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/PurchaseSurcharge' } }
        scanImagePath: { type: string, maxLength: 200, nullable: true }
        scanPageCount: { type: integer, minimum: 0, maximum: 20 }
        orderId: { type: string, format: uuid, nullable: true }
        isAlreadyCounted: { type: boolean }
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/PurchaseLine' } }
        stockMoves:
          { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/ChildStockMove' } }
        priceEntries:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/PriceHistory' } }

    PurchaseLine:
      description: '`qty` counts packs, and `unitPriceHT` is the price of one pack.'
      type: object
      additionalProperties: false
      required: [itemId, qty, unitPriceHT, unitsPerPack]
      properties:
        itemId: { type: string, format: uuid }
        qty:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1000000000000,
            exclusiveMinimum: true,
          }
        unitPriceHT: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        unitsPerPack: { type: integer, minimum: 1, maximum: 100000 }

    PurchaseSurcharge:
      type: object
      additionalProperties: false
      required: [label, amount]
      properties:
        label: { type: string, maxLength: 200 }
        amount: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }

    ChildStockMove:
      description: A stock move inside a sale or a purchase.
      type: object
      additionalProperties: false
      required: [itemId, delta, reason, at]
      properties:
        itemId: { type: string, format: uuid }
        delta: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
        reason: { type: string, enum: [sale, purchase, adjust, count] }
        at: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }

    Sale:
      type: object
      additionalProperties: false
      required:
        [
          compositionId,
          rawName,
          date,
          at,
          qty,
          totalTTC,
          vatRate,
          hasOwnVatRate,
          materialCostHT,
          source,
          importBatchId,
          eventId,
          isExcluded,
          stockMoves,
        ]
      properties:
        compositionId: { type: string, format: uuid, nullable: true }
        rawName: { type: string, maxLength: 200 }
        date: { type: string, format: date }
        at: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }
        qty: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
        totalTTC: { type: number, format: double, minimum: -1000000000000, maximum: 1000000000000 }
        vatRate: { type: number, format: double, minimum: 0, maximum: 100 }
        hasOwnVatRate: { type: boolean }
        materialCostHT:
          {
            type: number,
            format: double,
            minimum: -1000000000000,
            maximum: 1000000000000,
            nullable: true,
          }
        source: { type: string, enum: [manual, import, event] }
        importBatchId: { type: string, minLength: 1, maxLength: 200, nullable: true }
        eventId: { type: string, format: uuid, nullable: true }
        isExcluded: { type: boolean }
        stockMoves:
          { type: array, maxItems: 2000, items: { $ref: '#/components/schemas/ChildStockMove' } }

    FixedCost:
      type: object
      additionalProperties: false
      required: [label, amount, frequency, presetKey]
      properties:
        label: { type: string, minLength: 1, maxLength: 200 }
        amount: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        frequency: { type: string, enum: [week, month, quarter, year] }
        presetKey: { type: string, minLength: 1, maxLength: 200, nullable: true }

    Order:
      type: object
      additionalProperties: false
      required: [supplierId, status, lines, createdAt, sentAt, eventId]
      properties:
        supplierId: { type: string, format: uuid, nullable: true }
        status: { type: string, enum: [draft, sent, received, cancelled] }
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/OrderLine' } }
        createdAt: { type: integer, format: int64, minimum: 0, maximum: 8640000000000000 }
        sentAt:
          { type: integer, format: int64, minimum: 0, maximum: 8640000000000000, nullable: true }
        eventId: { type: string, format: uuid, nullable: true }

    OrderLine:
      description: '`qty` counts stems or pieces.'
      type: object
      additionalProperties: false
      required: [itemId, qty]
      properties:
        itemId: { type: string, format: uuid }
        qty: { type: number, format: double, minimum: 0, maximum: 1000000000000 }

    PosNameMapping:
      description: Its id derives from `name`.
      type: object
      additionalProperties: false
      required: [name, kind, compositionId]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        kind: { type: string, enum: [composition, noMaterialCost, notASale] }
        compositionId: { type: string, format: uuid, nullable: true }

    InvoiceAlias:
      description: Its id derives from `supplierId` and `description`.
      type: object
      additionalProperties: false
      required: [supplierId, description, itemId, priceUnit, unitsPerPack]
      properties:
        supplierId: { type: string, format: uuid }
        description: { type: string, minLength: 1, maxLength: 200 }
        itemId: { type: string, format: uuid }
        priceUnit: { type: string, enum: [stem, pack, piece, null], nullable: true }
        unitsPerPack: { type: integer, minimum: 1, maximum: 100000, nullable: true }

    Event:
      type: object
      additionalProperties: false
      required:
        [name, client, date, venue, notes, status, discountKind, discountValue, validUntil, lines]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        client: { type: string, maxLength: 200 }
        date: { type: string, format: date }
        venue: { type: string, maxLength: 200 }
        notes: { type: string, maxLength: 2000 }
        status: { type: string, enum: [draft, quoted, booked, done, cancelled] }
        discountKind: { type: string, enum: [percent, amount] }
        discountValue: { type: number, format: double, minimum: 0, maximum: 1000000000000 }
        validUntil: { type: string, format: date, nullable: true }
        lines: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/EventLine' } }

    EventLine:
      description: A line with no `compositionId` is a fee.
      type: object
      additionalProperties: false
      required: [id, compositionId, label, qty, unitPriceHT, vatRate, quotedUnitCostHT]
      properties:
        id: { type: string, format: uuid }
        compositionId: { type: string, format: uuid, nullable: true }
        label: { type: string, maxLength: 200 }
        qty:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1000000000000,
            exclusiveMinimum: true,
          }
        unitPriceHT:
          { type: number, format: double, minimum: 0, maximum: 1000000000000, nullable: true }
        vatRate: { type: number, format: double, minimum: 0, maximum: 100, nullable: true }
        quotedUnitCostHT:
          { type: number, format: double, minimum: 0, maximum: 1000000000000, nullable: true }
