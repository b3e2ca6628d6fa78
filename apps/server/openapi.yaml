openapi: 3.0.3
info:
  title: Xóm Nhỏ API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: authCodeCreate
      description: Mails a one-time code, in the locale of Accept-Language.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: authLogoutCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: authRefreshCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: Exchanges a code for tokens. A new user gets the locale of Accept-Language.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: healthRetrieve
      description: Reports that the server is reachable, without using the database.
      tags:
      - health
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: meRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: mePartialUpdate
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/assistants:
    put:
      operationId: meAssistantsUpdate
      description: Replaces the active assistants; there must be 1 to 3.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActiveAssistantsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ActiveAssistantsRequest:
      type: object
      properties:
        assistantKeys:
          type: array
          items:
            $ref: '#/components/schemas/AssistantKey'
      required:
      - assistantKeys
    AssistantKey:
      type: string
      enum:
      - money
      - english
      - nutrition
      - info
      - cards
      - leisure
    Locale:
      type: string
      enum:
      - vi
      - en
    PatchedUserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 50
        locale:
          $ref: '#/components/schemas/Locale'
        timeZone:
          type: string
          minLength: 1
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    Tier:
      type: string
      enum:
      - free
      - premium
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
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        displayName:
          type: string
          maxLength: 50
        locale:
          $ref: '#/components/schemas/Locale'
        timeZone:
          type: string
        tier:
          readOnly: true
          allOf:
          - $ref: '#/components/schemas/Tier'
        premiumUntil:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        billingAccountId:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        assistantKeys:
          type: array
          items:
            $ref: '#/components/schemas/AssistantKey'
          readOnly: true
      required:
      - assistantKeys
      - billingAccountId
      - createdAt
      - displayName
      - email
      - id
      - locale
      - premiumUntil
      - tier
      - timeZone
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 6
          maxLength: 6
      required:
      - code
      - email
    Error:
      type: object
      required:
      - code
      - message
      properties:
        code:
          type: string
          description: A stable identifier in snake_case.
        message:
          type: string
          description: Text for the user, in their locale.
        fields:
          type: object
          description: Messages by field path, such as `amount` or `members.0.name`.
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
