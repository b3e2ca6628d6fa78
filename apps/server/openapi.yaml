openapi: 3.0.3
info:
  title: Xóm Nhỏ API
  version: 1.0.0
paths:
  /anniversaries:
    get:
      operationId: anniversariesList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - anniversaries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAnniversaryList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: anniversariesCreate
      tags:
      - anniversaries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AnniversaryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Anniversary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /anniversaries/{id}:
    get:
      operationId: anniversariesRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this anniversary.
        required: true
      tags:
      - anniversaries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Anniversary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: anniversariesPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this anniversary.
        required: true
      tags:
      - anniversaries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAnniversaryRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Anniversary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: anniversariesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this anniversary.
        required: true
      tags:
      - anniversaries
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
  /books:
    get:
      operationId: booksRetrieve
      description: Searches by title or author. An empty `q`, or a genre's name, gives
        suggestions.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - books
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogResult'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /budgets:
    get:
      operationId: budgetsList
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: The default is the user's current month.
      tags:
      - budgets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BudgetStatus'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: budgetsCreate
      description: Sets or changes a category's limit from `month` on.
      tags:
      - budgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BudgetRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Budget'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /budgets/{id}:
    delete:
      operationId: budgetsDestroy
      description: Ends the budget from `month` on.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this budget.
        required: true
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: The default is the user's current month.
      tags:
      - budgets
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-draws:
    get:
      operationId: cardDrawsList
      description: Every draw, newest first.
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - card-draws
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCardDrawList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: cardDrawsCreate
      description: Returns today's draw of the spread's deck, and draws it first if
        there is none.
      tags:
      - card-draws
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCardDrawRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardDraw'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /card-draws/today:
    get:
      operationId: cardDrawsTodayRetrieve
      description: The draws of the user's local day, at most one per deck.
      tags:
      - card-draws
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyCardDraws'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /debt-repayments:
    post:
      operationId: debtRepaymentsCreate
      tags:
      - debt-repayments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DebtRepaymentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DebtRepayment'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /debt-repayments/{id}:
    delete:
      operationId: debtRepaymentsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this debt repayment.
        required: true
      tags:
      - debt-repayments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /debts:
    get:
      operationId: debtsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - debts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDebtList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: debtsCreate
      tags:
      - debts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DebtRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Debt'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /debts/{id}:
    get:
      operationId: debtsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this debt.
        required: true
      tags:
      - debts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Debt'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: debtsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this debt.
        required: true
      tags:
      - debts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDebtRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Debt'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: debtsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this debt.
        required: true
      tags:
      - debts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /debts/summary:
    get:
      operationId: debtsSummaryRetrieve
      tags:
      - debts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DebtSummary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /device-exchanges:
    post:
      operationId: deviceExchangesCreate
      description: Stores a message with the device's reply. A repeated id returns
        the stored exchange.
      tags:
      - device-exchanges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceExchangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /digest:
    get:
      operationId: digestRetrieve
      parameters:
      - in: query
        name: topics
        schema:
          type: string
          minLength: 1
        description: Comma-separated NewsTopic values. The default is all of them.
      tags:
      - digest
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Digest'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /dishes:
    get:
      operationId: dishesRetrieve
      description: The whole table, which the app stores and searches offline.
      tags:
      - dishes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DishTable'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /films:
    get:
      operationId: filmsRetrieve
      description: Searches by title or author. An empty `q`, or a genre's name, gives
        suggestions.
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - films
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CatalogResult'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /game-save:
    get:
      operationId: gameSaveRetrieve
      description: gameSave is null until the first upload.
      tags:
      - game-save
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredGame'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: gameSaveUpdate
      description: Keeps the save with the higher moveCount, and returns it.
      tags:
      - game-save
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameSaveRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameSave'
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
  /journal-entries:
    get:
      operationId: journalEntriesList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - journal-entries
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedJournalEntryList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /journal-entries/{id}:
    delete:
      operationId: journalEntriesDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this journal entry.
        required: true
      tags:
      - journal-entries
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /journal-entries/{id}/edit:
    post:
      operationId: journalEntriesEditCreate
      description: Replaces the text. If it has changed since baseVersion, both texts
        are kept.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this journal entry.
        required: true
      tags:
      - journal-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JournalEditRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JournalEntry'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /journal-entries/append:
    post:
      operationId: journalEntriesAppendCreate
      description: Adds a line or a mood to the entry of a date, and creates that
        entry if necessary.
      tags:
      - journal-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JournalAppendRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /market:
    get:
      operationId: marketRetrieve
      parameters:
      - in: query
        name: kind
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/MarketKind'
      tags:
      - market
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Market'
          description: ''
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
    delete:
      operationId: meDestroy
      description: Ends access at once. A background job erases the account's rows
        and photos.
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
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
  /me/usage:
    get:
      operationId: meUsageRetrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /meals:
    get:
      operationId: mealsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - meals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMealList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: mealsCreate
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /meals/{id}:
    get:
      operationId: mealsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this meal.
        required: true
      tags:
      - meals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: mealsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this meal.
        required: true
      tags:
      - meals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMealRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Meal'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: mealsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this meal.
        required: true
      tags:
      - meals
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /meals/week:
    get:
      operationId: mealsWeekRetrieve
      parameters:
      - in: query
        name: until
        schema:
          type: string
          format: date
        description: The last of the seven days. The default is the user's current
          date.
      tags:
      - meals
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealWeek'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages:
    get:
      operationId: messagesList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - messages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: messagesCreate
      description: Answers a message. A repeated id returns the stored exchange.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{id}/reroute:
    post:
      operationId: messagesRerouteCreate
      description: Answers the buttons of the message in the path, a skillChoice or
        an assistantOffer.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RerouteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Exchange'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pending-records/cancel:
    post:
      operationId: pendingRecordsCancelCreate
      tags:
      - pending-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordIdsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Decision'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pending-records/save:
    post:
      operationId: pendingRecordsSaveCreate
      description: Saves all the listed records or none, and cancels the other rows
        of their cards.
      tags:
      - pending-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveRecordsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Decision'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pending-records/undo:
    post:
      operationId: pendingRecordsUndoCreate
      description: Removes what the cards of these records saved, and reopens all
        their rows.
      tags:
      - pending-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordIdsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Decision'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos:
    post:
      operationId: photosCreate
      description: Analyzes a photo. After a 202, send the id alone to get the result.
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/IdempotencyKeyRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoResult'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PendingPhoto'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /photos/{id}:
    get:
      operationId: photosRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reminders:
    get:
      operationId: remindersList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - reminders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReminderList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: remindersCreate
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReminderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reminders/{id}:
    get:
      operationId: remindersRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this reminder.
        required: true
      tags:
      - reminders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: remindersPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this reminder.
        required: true
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReminderRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: remindersDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this reminder.
        required: true
      tags:
      - reminders
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reminders/{id}/fire:
    post:
      operationId: remindersFireCreate
      description: Reports that an occurrence is due. The first report adds it to
        the chat.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this reminder.
        required: true
      tags:
      - reminders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReminderOccurrenceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reminder'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits:
    get:
      operationId: splitsList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - splits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSplitList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: splitsCreate
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SplitRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}:
    get:
      operationId: splitsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this split.
        required: true
      tags:
      - splits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: splitsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this split.
        required: true
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSplitRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: splitsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this split.
        required: true
      tags:
      - splits
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/{id}/payment:
    post:
      operationId: splitsPaymentCreate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this split.
        required: true
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SplitPaymentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Split'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription:
    get:
      operationId: subscriptionRetrieve
      tags:
      - subscription
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /subscription/verify:
    post:
      operationId: subscriptionVerifyCreate
      description: Reads a purchase from its store. 200, 400 and 409 are definitive;
        retry any other.
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyPurchaseRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerifiedPurchase'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions:
    get:
      operationId: transactionsList
      parameters:
      - in: query
        name: category
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/Category'
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: direction
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/TransactionDirection'
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: Without it, every month is included.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Word prefixes of the note, ignoring case and diacritics, or an
          amount.
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransactionList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: transactionsCreate
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransactionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}:
    get:
      operationId: transactionsRetrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this transaction.
        required: true
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: transactionsPartialUpdate
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this transaction.
        required: true
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTransactionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: transactionsDestroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this transaction.
        required: true
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}/restore:
    post:
      operationId: transactionsRestoreCreate
      description: Undoes a deletion of the last 24 hours. A repeat returns the same
        transaction.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        description: A UUID string identifying this transaction.
        required: true
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/export:
    get:
      operationId: transactionsExportRetrieve
      parameters:
      - in: query
        name: category
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/Category'
      - in: query
        name: direction
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/TransactionDirection'
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: Without it, every month is included.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Word prefixes of the note, ignoring case and diacritics, or an
          amount.
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/summary:
    get:
      operationId: transactionsSummaryRetrieve
      parameters:
      - in: query
        name: category
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/Category'
      - in: query
        name: direction
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/TransactionDirection'
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: Without it, every month is included.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Word prefixes of the note, ignoring case and diacritics, or an
          amount.
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionSummary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/totals:
    get:
      operationId: transactionsTotalsRetrieve
      parameters:
      - in: query
        name: category
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/Category'
      - in: query
        name: direction
        schema:
          minLength: 1
          allOf:
          - $ref: '#/components/schemas/TransactionDirection'
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        description: Without it, every month is included.
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
        description: Word prefixes of the note, ignoring case and diacritics, or an
          amount.
      tags:
      - transactions
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionTotals'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vocabulary/answers:
    post:
      operationId: vocabularyAnswersCreate
      tags:
      - vocabulary
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VocabularyAnswerRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VocabularyWord'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vocabulary/history:
    get:
      operationId: vocabularyHistoryList
      parameters:
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - vocabulary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVocabularyWordList'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vocabulary/lesson:
    get:
      operationId: vocabularyLessonRetrieve
      description: Today's words and due reviews. The first request of a local day
        assigns the words.
      tags:
      - vocabulary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VocabularyLesson'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vocabulary/settings:
    put:
      operationId: vocabularySettingsUpdate
      tags:
      - vocabulary
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VocabularySettingsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VocabularyLesson'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /vocabulary/summary:
    get:
      operationId: vocabularySummaryRetrieve
      description: The user's progress. It assigns no words.
      tags:
      - vocabulary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VocabularySummary'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /weather:
    get:
      operationId: weatherRetrieve
      parameters:
      - in: query
        name: city
        schema:
          type: string
          minLength: 1
          default: tp-ho-chi-minh
        description: An id of /weather/cities.
      tags:
      - weather
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weather'
          description: ''
        default:
          description: Any 4xx or 5xx response.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /weather/cities:
    get:
      operationId: weatherCitiesList
      tags:
      - weather
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WeatherCity'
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
    Anniversary:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
        leapMonth:
          type: boolean
        leadDays:
          type: integer
          maximum: 30
          minimum: 0
      required:
      - id
      - leadDays
      - leapMonth
      - lunarDay
      - lunarMonth
      - name
    AnniversaryPayload:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        name:
          type: string
          maxLength: 100
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
        leapMonth:
          type: boolean
        leadDays:
          type: integer
          maximum: 30
          minimum: 0
      required:
      - leadDays
      - leapMonth
      - lunarDay
      - lunarMonth
      - name
    AnniversaryPayloadRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
        leapMonth:
          type: boolean
        leadDays:
          type: integer
          maximum: 30
          minimum: 0
      required:
      - leadDays
      - leapMonth
      - lunarDay
      - lunarMonth
      - name
    AnniversaryPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - anniversary
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/AnniversaryPayload'
      required:
      - id
      - kind
      - payload
      - state
    AnniversaryRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
        leapMonth:
          type: boolean
        leadDays:
          type: integer
          maximum: 30
          minimum: 0
      required:
      - id
      - leadDays
      - leapMonth
      - lunarDay
      - lunarMonth
      - name
    ArithmeticAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - arithmetic
        expression:
          type: string
          description: 'Decimals and + - * / ^ % √ ( ), separated by spaces: "1200.5
            / 4". The device evaluates it.'
          maxLength: 500
      required:
      - expression
      - type
    AssistantKey:
      type: string
      enum:
      - money
      - english
      - nutrition
      - info
      - cards
      - leisure
    AssistantOfferAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - assistantOffer
        assistantKey:
          $ref: '#/components/schemas/AssistantKey'
        isUsed:
          type: boolean
      required:
      - assistantKey
      - isUsed
      - type
    Attachment:
      oneOf:
      - $ref: '#/components/schemas/ArithmeticAttachment'
      - $ref: '#/components/schemas/BudgetNoteAttachment'
      - $ref: '#/components/schemas/CalendarQuestionAttachment'
      - $ref: '#/components/schemas/CardDrawAttachment'
      - $ref: '#/components/schemas/SkillChoiceAttachment'
      - $ref: '#/components/schemas/AssistantOfferAttachment'
      - $ref: '#/components/schemas/VocabularyAttachment'
      - $ref: '#/components/schemas/GameLinkAttachment'
      - $ref: '#/components/schemas/MarketAttachment'
      - $ref: '#/components/schemas/WeatherAttachment'
      - $ref: '#/components/schemas/DigestAttachment'
      - $ref: '#/components/schemas/CatalogSearchAttachment'
      - $ref: '#/components/schemas/MoneyBudgetsAttachment'
      - $ref: '#/components/schemas/MoneyCategoriesAttachment'
      - $ref: '#/components/schemas/MoneyDebtsAttachment'
      - $ref: '#/components/schemas/MoneyExportAttachment'
      - $ref: '#/components/schemas/MoneyPeriodsAttachment'
      - $ref: '#/components/schemas/MoneySharesAttachment'
      - $ref: '#/components/schemas/MoneyTransactionsAttachment'
      - $ref: '#/components/schemas/PhotoAttachment'
      - $ref: '#/components/schemas/ReceiptAttachment'
      - $ref: '#/components/schemas/DueReminderAttachment'
      discriminator:
        propertyName: type
        mapping:
          arithmetic: '#/components/schemas/ArithmeticAttachment'
          budgetNote: '#/components/schemas/BudgetNoteAttachment'
          calendarQuestion: '#/components/schemas/CalendarQuestionAttachment'
          cardDraw: '#/components/schemas/CardDrawAttachment'
          skillChoice: '#/components/schemas/SkillChoiceAttachment'
          assistantOffer: '#/components/schemas/AssistantOfferAttachment'
          vocabulary: '#/components/schemas/VocabularyAttachment'
          gameLink: '#/components/schemas/GameLinkAttachment'
          market: '#/components/schemas/MarketAttachment'
          weather: '#/components/schemas/WeatherAttachment'
          digest: '#/components/schemas/DigestAttachment'
          catalogSearch: '#/components/schemas/CatalogSearchAttachment'
          moneyBudgets: '#/components/schemas/MoneyBudgetsAttachment'
          moneyCategories: '#/components/schemas/MoneyCategoriesAttachment'
          moneyDebts: '#/components/schemas/MoneyDebtsAttachment'
          moneyExport: '#/components/schemas/MoneyExportAttachment'
          moneyPeriods: '#/components/schemas/MoneyPeriodsAttachment'
          moneyShares: '#/components/schemas/MoneySharesAttachment'
          moneyTransactions: '#/components/schemas/MoneyTransactionsAttachment'
          photo: '#/components/schemas/PhotoAttachment'
          receipt: '#/components/schemas/ReceiptAttachment'
          dueReminder: '#/components/schemas/DueReminderAttachment'
    Budget:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        monthlyLimit:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
          description: The limit applies from this month on.
      required:
      - category
      - id
      - month
      - monthlyLimit
    BudgetLevel:
      type: string
      enum:
      - within
      - near
      - reached
    BudgetNoteAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - budgetNote
        budget:
          $ref: '#/components/schemas/BudgetStatus'
      required:
      - budget
      - type
    BudgetPayload:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/Category'
        monthlyLimit:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
          description: The limit applies from this month on.
      required:
      - category
      - month
      - monthlyLimit
    BudgetPayloadRequest:
      type: object
      properties:
        category:
          $ref: '#/components/schemas/Category'
        monthlyLimit:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
          description: The limit applies from this month on.
      required:
      - category
      - month
      - monthlyLimit
    BudgetPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - budget
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/BudgetPayload'
      required:
      - id
      - kind
      - payload
      - state
    BudgetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        monthlyLimit:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
          description: The limit applies from this month on.
      required:
      - category
      - id
      - month
      - monthlyLimit
    BudgetStatus:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/Category'
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        monthlyLimit:
          type: integer
        spentAmount:
          type: integer
        remainingAmount:
          type: integer
          description: Negative when the limit is exceeded.
        spentPercent:
          type: integer
        level:
          $ref: '#/components/schemas/BudgetLevel'
      required:
      - category
      - id
      - level
      - month
      - monthlyLimit
      - remainingAmount
      - spentAmount
      - spentPercent
    CalendarQuestionAttachment:
      type: object
      description: A question that the app answers, because the lunar calendar is
        on the device.
      properties:
        type:
          type: string
          enum:
          - calendarQuestion
        text:
          type: string
        askedOn:
          type: string
          format: date
          description: The sender's date, which the question calls today.
      required:
      - askedOn
      - text
      - type
    CardDeck:
      type: string
      enum:
      - tarot
      - lenormand
    CardDraw:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deck:
          $ref: '#/components/schemas/CardDeck'
        spread:
          $ref: '#/components/schemas/CardSpread'
        drawnOn:
          type: string
          format: date
        cards:
          type: array
          items:
            $ref: '#/components/schemas/DrawnCard'
        reading:
          type: string
      required:
      - cards
      - deck
      - drawnOn
      - id
      - reading
      - spread
    CardDrawAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - cardDraw
        draw:
          allOf:
          - $ref: '#/components/schemas/CardDraw'
          nullable: true
          description: Null for a link to the Cards screen.
      required:
      - draw
      - type
    CardFace:
      type: object
      properties:
        glyph:
          enum:
          - anchor
          - baby
          - bird
          - book
          - chess-king
          - chess-knight
          - chess-pawn
          - chess-queen
          - chess-rook
          - church
          - cloud
          - clover
          - coffin
          - cross
          - crown
          - cups
          - dog
          - droplets
          - earth
          - fence
          - fish
          - flame-kindling
          - flower
          - flower-2
          - footprints
          - fox
          - heart
          - heart-handshake
          - hourglass
          - house
          - infinity
          - key-round
          - lasso
          - leaf
          - link
          - mail
          - mars
          - megaphone
          - moon
          - moon-star
          - mountain
          - origami
          - paw-print
          - pentacles
          - rat
          - ring
          - sailboat
          - scale
          - scroll
          - scythe
          - ship-wheel
          - signpost
          - snake
          - star
          - sun-face
          - swords
          - tree-deciduous
          - venus
          - wand-sparkles
          - wands
          type: string
        tint:
          $ref: '#/components/schemas/AssistantKey'
        numeral:
          type: string
        pipCount:
          type: integer
        suitGlyph:
          enum:
          - wands
          - cups
          - swords
          - pentacles
          type: string
      required:
      - glyph
      - tint
    CardSpread:
      type: string
      enum:
      - tarot_one
      - tarot_three
      - lenormand_three
    Catalog:
      type: string
      enum:
      - films
      - books
    CatalogResult:
      type: object
      properties:
        works:
          type: array
          items:
            $ref: '#/components/schemas/Work'
        fetchedAt:
          type: string
          format: date-time
        hasFetchFailed:
          type: boolean
        isSuggestion:
          type: boolean
      required:
      - fetchedAt
      - hasFetchFailed
      - isSuggestion
      - works
    CatalogSearchAttachment:
      type: object
      description: A search that the app runs, so that a slow source does not delay
        the reply.
      properties:
        type:
          type: string
          enum:
          - catalogSearch
        catalog:
          $ref: '#/components/schemas/Catalog'
        query:
          type: string
      required:
      - catalog
      - query
      - type
    Category:
      type: string
      enum:
      - food
      - transport
      - shopping
      - bills
      - housing
      - health
      - education
      - entertainment
      - family
      - gifts
      - salary
      - bonus
      - investment
      - other
    CategoryTotal:
      type: object
      properties:
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        amount:
          type: integer
      required:
      - amount
      - category
      - direction
    CounterpartyTotal:
      type: object
      properties:
        counterparty:
          type: string
        direction:
          $ref: '#/components/schemas/DebtDirection'
        remainingAmount:
          type: integer
        debtCount:
          type: integer
      required:
      - counterparty
      - debtCount
      - direction
      - remainingAmount
    DailyCardDraws:
      type: object
      properties:
        draws:
          type: array
          items:
            $ref: '#/components/schemas/CardDraw'
      required:
      - draws
    DayTotal:
      type: object
      properties:
        date:
          type: string
          format: date
        netAmount:
          type: integer
          description: Income minus expense.
      required:
      - date
      - netAmount
    Debt:
      type: object
      properties:
        id:
          type: string
          format: uuid
        counterparty:
          type: string
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/DebtDirection'
        dueOn:
          type: string
          format: date
          nullable: true
        settled:
          type: boolean
        remainingAmount:
          type: integer
          readOnly: true
        repayments:
          type: array
          items:
            $ref: '#/components/schemas/DebtRepayment'
          readOnly: true
      required:
      - amount
      - counterparty
      - direction
      - dueOn
      - id
      - remainingAmount
      - repayments
      - settled
    DebtDirection:
      type: string
      enum:
      - owe
      - owed
    DebtPayload:
      type: object
      properties:
        counterparty:
          type: string
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/DebtDirection'
        dueOn:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - counterparty
      - direction
      - dueOn
    DebtPayloadRequest:
      type: object
      properties:
        counterparty:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/DebtDirection'
        dueOn:
          type: string
          format: date
          nullable: true
      required:
      - amount
      - counterparty
      - direction
      - dueOn
    DebtPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - debt
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/DebtPayload'
      required:
      - id
      - kind
      - payload
      - state
    DebtRepayment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        debtId:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        paidOn:
          type: string
          format: date
      required:
      - amount
      - debtId
      - id
      - paidOn
    DebtRepaymentPayload:
      type: object
      properties:
        counterparty:
          type: string
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          description: That of the debt.
          allOf:
          - $ref: '#/components/schemas/DebtDirection'
        paidOn:
          type: string
          format: date
      required:
      - amount
      - counterparty
      - direction
      - paidOn
    DebtRepaymentPayloadRequest:
      type: object
      properties:
        counterparty:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          description: That of the debt.
          allOf:
          - $ref: '#/components/schemas/DebtDirection'
        paidOn:
          type: string
          format: date
      required:
      - amount
      - counterparty
      - direction
      - paidOn
    DebtRepaymentPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - debt_repayment
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/DebtRepaymentPayload'
      required:
      - id
      - kind
      - payload
      - state
    DebtRepaymentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        debtId:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        paidOn:
          type: string
          format: date
      required:
      - amount
      - debtId
      - id
      - paidOn
    DebtRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        counterparty:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/DebtDirection'
        dueOn:
          type: string
          format: date
          nullable: true
        settled:
          type: boolean
      required:
      - amount
      - counterparty
      - direction
      - dueOn
      - id
    DebtSummary:
      type: object
      properties:
        owedAmount:
          type: integer
          description: What others owe the user.
        oweAmount:
          type: integer
          description: What the user owes.
        counterpartyTotals:
          type: array
          items:
            $ref: '#/components/schemas/CounterpartyTotal'
          description: Largest amount first.
      required:
      - counterpartyTotals
      - oweAmount
      - owedAmount
    Decision:
      type: object
      properties:
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        updatedMessages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Earlier messages that changed.
      required:
      - replies
      - updatedMessages
    DeviceExchangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        sentAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        previousMessageId:
          type: string
          format: uuid
          nullable: true
          description: The last message on the sender's screen, of either role.
        reply:
          $ref: '#/components/schemas/DeviceReplyRequest'
      required:
      - id
      - reply
      - sentAt
      - text
    DeviceReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        assistantKey:
          $ref: '#/components/schemas/AssistantKey'
        skill:
          $ref: '#/components/schemas/DeviceSkill'
        text:
          type: string
          maxLength: 2000
        expression:
          $ref: '#/components/schemas/Expression'
        calculation:
          type: string
          minLength: 1
          description: Becomes the expression of an arithmetic attachment.
          maxLength: 500
      required:
      - assistantKey
      - expression
      - id
      - skill
      - text
    DeviceSkill:
      type: string
      enum:
      - arithmetic
      - calendar.query
      - journal.append
    Digest:
      type: object
      properties:
        fetchedAt:
          type: string
          format: date-time
        hasFetchFailed:
          type: boolean
          description: True when the latest fetch failed and this is the last good
            value.
        date:
          type: string
          format: date
          description: The edition's date; yesterday until 18:00 in Vietnam.
        items:
          type: array
          items:
            $ref: '#/components/schemas/DigestItem'
      required:
      - date
      - fetchedAt
      - hasFetchFailed
      - items
    DigestAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - digest
        topics:
          type: array
          items:
            $ref: '#/components/schemas/NewsTopic'
          description: Empty for the user's own.
      required:
      - topics
      - type
    DigestItem:
      type: object
      properties:
        headline:
          type: string
        summary:
          type: string
          description: Plain text; empty when the feed has none.
        url:
          type: string
          format: uri
        topic:
          $ref: '#/components/schemas/NewsTopic'
        sources:
          type: array
          items:
            type: string
      required:
      - headline
      - sources
      - summary
      - topic
      - url
    Dish:
      type: object
      properties:
        item:
          allOf:
          - $ref: '#/components/schemas/MealItem'
          description: One usual serving.
        names:
          type: array
          items:
            type: string
          description: In both languages.
      required:
      - item
      - names
    DishTable:
      type: object
      properties:
        dishes:
          type: array
          items:
            $ref: '#/components/schemas/Dish'
      required:
      - dishes
    DrawnCard:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        reversed:
          type: boolean
        theme:
          type: string
        reflection:
          type: string
        face:
          $ref: '#/components/schemas/CardFace'
      required:
      - face
      - key
      - name
      - reflection
      - reversed
      - theme
    DueReminderAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - dueReminder
        reminderId:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
      required:
      - dueDate
      - reminderId
      - type
    Entitlement:
      type: object
      properties:
        status:
          nullable: true
          description: Null if the user has no purchase.
          allOf:
          - $ref: '#/components/schemas/SubscriptionStatus'
        plan:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/SubscriptionPlan'
        nextPlan:
          nullable: true
          description: Set if the next renewal changes plan.
          allOf:
          - $ref: '#/components/schemas/SubscriptionPlan'
        platform:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/StorePlatform'
        expiresAt:
          type: string
          format: date-time
          nullable: true
        willRenew:
          type: boolean
        hasPaymentProblem:
          type: boolean
        suspendedPlatforms:
          type: array
          items:
            $ref: '#/components/schemas/StorePlatform'
          description: The stores that can still charge for a purchase that gives
            no Premium now.
      required:
      - expiresAt
      - hasPaymentProblem
      - nextPlan
      - plan
      - platform
      - status
      - suspendedPlatforms
      - willRenew
    Exchange:
      type: object
      properties:
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        updatedMessages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Earlier messages that changed.
        message:
          $ref: '#/components/schemas/Message'
      required:
      - message
      - replies
      - updatedMessages
    Expression:
      type: string
      enum:
      - happy
      - thinking
      - concerned
      - celebrating
    GameInventory:
      type: object
      properties:
        daisy:
          type: integer
          minimum: 0
        rose:
          type: integer
          minimum: 0
        tulip:
          type: integer
          minimum: 0
        lotus:
          type: integer
          minimum: 0
        apricot:
          type: integer
          minimum: 0
        orchid:
          type: integer
          minimum: 0
      required:
      - apricot
      - daisy
      - lotus
      - orchid
      - rose
      - tulip
    GameInventoryRequest:
      type: object
      properties:
        daisy:
          type: integer
          minimum: 0
        rose:
          type: integer
          minimum: 0
        tulip:
          type: integer
          minimum: 0
        lotus:
          type: integer
          minimum: 0
        apricot:
          type: integer
          minimum: 0
        orchid:
          type: integer
          minimum: 0
      required:
      - apricot
      - daisy
      - lotus
      - orchid
      - rose
      - tulip
    GameLinkAttachment:
      type: object
      description: A button that opens the flower shop.
      properties:
        type:
          type: string
          enum:
          - gameLink
      required:
      - type
    GameSave:
      type: object
      properties:
        moveCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        coins:
          type: integer
          maximum: 2147483647
          minimum: 0
        level:
          type: integer
          maximum: 32767
          minimum: 0
        inventory:
          $ref: '#/components/schemas/GameInventory'
        progress:
          type: string
          maxLength: 8000
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - coins
      - inventory
      - level
      - moveCount
      - progress
      - updatedAt
    GameSaveRequest:
      type: object
      properties:
        moveCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        coins:
          type: integer
          maximum: 2147483647
          minimum: 0
        level:
          type: integer
          maximum: 32767
          minimum: 0
        inventory:
          $ref: '#/components/schemas/GameInventoryRequest'
        progress:
          type: string
          minLength: 1
          maxLength: 8000
      required:
      - coins
      - inventory
      - level
      - moveCount
      - progress
    IdempotencyKeyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    JournalAppendRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 20000
        mood:
          nullable: true
          description: Null keeps the mood.
          allOf:
          - $ref: '#/components/schemas/JournalMood'
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
      required:
      - date
      - id
      - text
    JournalEditRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 20000
        mood:
          nullable: true
          description: Null keeps the mood.
          allOf:
          - $ref: '#/components/schemas/JournalMood'
        baseVersion:
          type: integer
          minimum: 0
          description: The version that was edited.
      required:
      - baseVersion
      - text
    JournalEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        text:
          type: string
        mood:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/JournalMood'
        version:
          type: integer
          description: Counts the changes to the text.
        appendIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - appendIds
      - date
      - id
      - mood
      - text
      - version
    JournalMood:
      type: string
      enum:
      - sad
      - tired
      - okay
      - happy
      - delighted
    Locale:
      type: string
      enum:
      - vi
      - en
    Market:
      type: object
      properties:
        boards:
          type: array
          items:
            $ref: '#/components/schemas/MarketBoard'
          description: Omits a kind that has no value yet.
      required:
      - boards
    MarketAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - market
        kind:
          $ref: '#/components/schemas/MarketKind'
        codes:
          type: array
          items:
            type: string
          description: The quotes asked for.
        quantity:
          type: number
          format: double
          nullable: true
          description: Units of the first quote.
        dongAmount:
          type: integer
          nullable: true
          description: A sum to convert to units.
      required:
      - codes
      - dongAmount
      - kind
      - quantity
      - type
    MarketBoard:
      type: object
      properties:
        fetchedAt:
          type: string
          format: date-time
        hasFetchFailed:
          type: boolean
          description: True when the latest fetch failed and this is the last good
            value.
        kind:
          $ref: '#/components/schemas/MarketKind'
        unit:
          type: string
          description: luong (37.5 g) or currency_unit.
        source:
          type: string
        publishedAt:
          type: string
          format: date-time
          nullable: true
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/MarketQuote'
      required:
      - fetchedAt
      - hasFetchFailed
      - kind
      - publishedAt
      - quotes
      - source
      - unit
    MarketKind:
      type: string
      enum:
      - gold
      - fx
    MarketQuote:
      type: object
      properties:
        code:
          type: string
          description: An ISO 4217 code, or bar, ring, jewellery24k or jewellery18k.
        buy:
          type: number
          format: double
          description: What the dealer pays per unit, in đồng.
        sell:
          type: number
          format: double
          description: What the dealer asks per unit, in đồng.
      required:
      - buy
      - code
      - sell
    Meal:
      type: object
      properties:
        eatenAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
          maxItems: 20
          minItems: 1
        id:
          type: string
          format: uuid
        totalKcal:
          type: integer
          readOnly: true
        source:
          readOnly: true
          allOf:
          - $ref: '#/components/schemas/TransactionSource'
      required:
      - eatenAt
      - id
      - items
      - source
      - totalKcal
    MealDay:
      type: object
      properties:
        date:
          type: string
          format: date
        totalKcal:
          type: integer
        meals:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
          description: Earliest first.
      required:
      - date
      - meals
      - totalKcal
    MealItem:
      type: object
      properties:
        dishKey:
          type: string
          nullable: true
          description: With a key, the name and the estimates come from the dish table.
          maxLength: 80
        name:
          type: string
          maxLength: 80
        unit:
          type: string
          readOnly: true
        quantity:
          type: number
          format: double
          maximum: 50
          minimum: 0.01
        servingKcal:
          type: integer
          maximum: 5000
          minimum: 0
          nullable: true
          description: Null for an unknown dish, which cannot be saved.
        servingProteinG:
          type: number
          format: double
          readOnly: true
          nullable: true
        kcal:
          type: integer
          readOnly: true
          nullable: true
        proteinG:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - dishKey
      - kcal
      - name
      - proteinG
      - quantity
      - servingKcal
      - servingProteinG
      - unit
    MealItemRequest:
      type: object
      properties:
        dishKey:
          type: string
          nullable: true
          minLength: 1
          description: With a key, the name and the estimates come from the dish table.
          maxLength: 80
        name:
          type: string
          minLength: 1
          maxLength: 80
        quantity:
          type: number
          format: double
          maximum: 50
          minimum: 0.01
        servingKcal:
          type: integer
          maximum: 5000
          minimum: 0
          nullable: true
          description: Null for an unknown dish, which cannot be saved.
      required:
      - dishKey
      - name
      - quantity
      - servingKcal
    MealPayload:
      type: object
      properties:
        eatenAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
          maxItems: 20
          minItems: 1
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/MealItem'
          description: Other dishes that the first item may be.
          maxItems: 20
        totalKcal:
          type: integer
          readOnly: true
      required:
      - alternatives
      - eatenAt
      - items
      - totalKcal
    MealPayloadRequest:
      type: object
      properties:
        eatenAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          maxItems: 20
          minItems: 1
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          description: Other dishes that the first item may be.
          maxItems: 20
      required:
      - alternatives
      - eatenAt
      - items
    MealPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - meal
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/MealPayload'
      required:
      - id
      - kind
      - payload
      - state
    MealRequest:
      type: object
      properties:
        eatenAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          maxItems: 20
          minItems: 1
        id:
          type: string
          format: uuid
      required:
      - eatenAt
      - id
      - items
    MealWeek:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/MealDay'
          description: Seven days, earliest first.
        averageKcal:
          type: integer
          description: Over the days that have a meal.
      required:
      - averageKcal
      - days
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
          description: Increases in server order.
        role:
          $ref: '#/components/schemas/MessageRole'
        assistantKey:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/AssistantKey'
        skill:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/Skill'
        text:
          type: string
          description: In an assistant's message, ** encloses bold text.
        expression:
          nullable: true
          allOf:
          - $ref: '#/components/schemas/Expression'
        createdAt:
          type: string
          format: date-time
        replyTo:
          type: string
          format: uuid
          nullable: true
        pendingRecords:
          type: array
          items:
            $ref: '#/components/schemas/PendingRecord'
        attachment:
          allOf:
          - $ref: '#/components/schemas/MessageAttachment'
          nullable: true
      required:
      - assistantKey
      - attachment
      - createdAt
      - expression
      - id
      - pendingRecords
      - replyTo
      - role
      - sequence
      - skill
      - text
    MessageAttachment:
      oneOf:
      - $ref: '#/components/schemas/Attachment'
    MessageRole:
      type: string
      enum:
      - user
      - assistant
    MoneyBudgetsAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyBudgets
        budgets:
          type: array
          items:
            $ref: '#/components/schemas/BudgetStatus'
      required:
      - budgets
      - type
    MoneyCategoriesAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyCategories
        categoryTotals:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
      required:
      - categoryTotals
      - type
    MoneyDebtsAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyDebts
        counterpartyTotals:
          type: array
          items:
            $ref: '#/components/schemas/CounterpartyTotal'
        omittedCount:
          type: integer
      required:
      - counterpartyTotals
      - omittedCount
      - type
    MoneyExportAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyExport
      required:
      - type
    MoneyPeriodsAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyPeriods
        periodTotals:
          type: array
          items:
            $ref: '#/components/schemas/PeriodTotal'
          description: Oldest first.
      required:
      - periodTotals
      - type
    MoneySharesAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyShares
        shares:
          type: array
          items:
            $ref: '#/components/schemas/UnpaidShare'
        omittedCount:
          type: integer
      required:
      - omittedCount
      - shares
      - type
    MoneyTransactionsAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - moneyTransactions
        transactions:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        omittedCount:
          type: integer
      required:
      - omittedCount
      - transactions
      - type
    NewCardDrawRequest:
      type: object
      properties:
        spread:
          $ref: '#/components/schemas/CardSpread'
        replacedDrawId:
          type: string
          format: uuid
          description: Today's draw of the same deck, which the user agreed to replace.
      required:
      - spread
    NewsTopic:
      type: string
      enum:
      - society
      - world
      - business
      - health
      - education
      - sports
    PaginatedAnniversaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Anniversary'
        next:
          type: string
          nullable: true
    PaginatedCardDrawList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CardDraw'
        next:
          type: string
          nullable: true
    PaginatedDebtList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Debt'
        next:
          type: string
          nullable: true
    PaginatedJournalEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/JournalEntry'
        next:
          type: string
          nullable: true
    PaginatedMealList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meal'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PaginatedReminderList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
        next:
          type: string
          nullable: true
    PaginatedSplitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Split'
        next:
          type: string
          nullable: true
    PaginatedTransactionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        next:
          type: string
          nullable: true
    PaginatedVocabularyWordList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyWord'
        next:
          type: string
          nullable: true
    ParsedPhoto:
      oneOf:
      - $ref: '#/components/schemas/ParsedReceipt'
      - $ref: '#/components/schemas/MealPayload'
    ParsedReceipt:
      type: object
      properties:
        merchant:
          type: string
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptItem'
          description: They need not add up to the total.
        isTotalUncertain:
          type: boolean
        total:
          type: integer
        date:
          type: string
          format: date
          nullable: true
      required:
      - date
      - isTotalUncertain
      - items
      - merchant
      - total
    PartOfSpeech:
      type: string
      enum:
      - noun
      - verb
      - adjective
      - adverb
      - conjunction
      - preposition
    PatchedAnniversaryRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
        leapMonth:
          type: boolean
        leadDays:
          type: integer
          maximum: 30
          minimum: 0
    PatchedDebtRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        counterparty:
          type: string
          minLength: 1
          maxLength: 80
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/DebtDirection'
        dueOn:
          type: string
          format: date
          nullable: true
        settled:
          type: boolean
    PatchedMealRequest:
      type: object
      properties:
        eatenAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/MealItemRequest'
          maxItems: 20
          minItems: 1
        id:
          type: string
          format: uuid
    PatchedReminderRequest:
      type: object
      description: The fields of a confirm card.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 200
        dueDate:
          type: string
          format: date
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        repeat:
          $ref: '#/components/schemas/ReminderRepeat'
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
          nullable: true
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
          nullable: true
        completedOn:
          type: string
          format: date
          nullable: true
        savedAt:
          type: string
          format: date-time
          writeOnly: true
          description: When the user pressed Save; by default now. The due time must
            be later.
    PatchedSplitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        total:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        mode:
          $ref: '#/components/schemas/SplitMode'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SplitMemberRequest'
          maxItems: 50
          minItems: 2
        payerIndex:
          type: integer
          maximum: 32767
          minimum: 0
    PatchedTransactionRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        note:
          type: string
          maxLength: 500
        occurredOn:
          type: string
          format: date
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
    PendingPhoto:
      type: object
      properties:
        photoId:
          type: string
          format: uuid
      required:
      - photoId
    PendingRecord:
      oneOf:
      - $ref: '#/components/schemas/BudgetPendingRecord'
      - $ref: '#/components/schemas/AnniversaryPendingRecord'
      - $ref: '#/components/schemas/DebtPendingRecord'
      - $ref: '#/components/schemas/DebtRepaymentPendingRecord'
      - $ref: '#/components/schemas/MealPendingRecord'
      - $ref: '#/components/schemas/ReminderPendingRecord'
      - $ref: '#/components/schemas/SplitPendingRecord'
      - $ref: '#/components/schemas/TransactionPendingRecord'
      discriminator:
        propertyName: kind
        mapping:
          budget: '#/components/schemas/BudgetPendingRecord'
          anniversary: '#/components/schemas/AnniversaryPendingRecord'
          debt: '#/components/schemas/DebtPendingRecord'
          debt_repayment: '#/components/schemas/DebtRepaymentPendingRecord'
          meal: '#/components/schemas/MealPendingRecord'
          reminder: '#/components/schemas/ReminderPendingRecord'
          split: '#/components/schemas/SplitPendingRecord'
          transaction: '#/components/schemas/TransactionPendingRecord'
    PendingRecordPayloadRequest:
      oneOf:
      - $ref: '#/components/schemas/BudgetPayloadRequest'
      - $ref: '#/components/schemas/AnniversaryPayloadRequest'
      - $ref: '#/components/schemas/DebtPayloadRequest'
      - $ref: '#/components/schemas/DebtRepaymentPayloadRequest'
      - $ref: '#/components/schemas/MealPayloadRequest'
      - $ref: '#/components/schemas/ReminderPayloadRequest'
      - $ref: '#/components/schemas/SplitPayloadRequest'
      - $ref: '#/components/schemas/TransactionPayloadRequest'
    PendingRecordState:
      type: string
      enum:
      - proposed
      - saved
      - cancelled
    PeriodTotal:
      type: object
      properties:
        firstDay:
          type: string
          format: date
        lastDay:
          type: string
          format: date
        amount:
          type: integer
      required:
      - amount
      - firstDay
      - lastDay
    PhotoAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - photo
        photoId:
          type: string
          format: uuid
          description: GET /photos/{id} returns the image.
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - photoId
      - type
      - width
    PhotoKind:
      type: string
      enum:
      - receipt
      - meal
    PhotoResult:
      type: object
      properties:
        replies:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        updatedMessages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: Earlier messages that changed.
        message:
          $ref: '#/components/schemas/Message'
        photoId:
          type: string
          format: uuid
        parsed:
          $ref: '#/components/schemas/ParsedPhoto'
      required:
      - message
      - parsed
      - photoId
      - replies
      - updatedMessages
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PhotoKind'
        sentAt:
          type: string
          format: date-time
          description: When the photo was queued. The default is now.
        image:
          type: string
          format: binary
      required:
      - id
      - image
      - kind
    ReceiptAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - receipt
        merchant:
          type: string
          nullable: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReceiptItem'
          description: They need not add up to the total.
        isTotalUncertain:
          type: boolean
      required:
      - isTotalUncertain
      - items
      - merchant
      - type
    ReceiptItem:
      type: object
      properties:
        name:
          type: string
        amount:
          type: integer
          description: The price of the whole quantity.
      required:
      - amount
      - name
    RecordIdsRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - ids
    RecordToSaveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        payload:
          $ref: '#/components/schemas/PendingRecordPayloadRequest'
      required:
      - id
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Reminder:
      type: object
      description: The fields of a confirm card.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 200
        dueDate:
          type: string
          format: date
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        repeat:
          $ref: '#/components/schemas/ReminderRepeat'
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
          nullable: true
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
          nullable: true
        firedOn:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: No occurrence up to this date is added to the chat.
        completedOn:
          type: string
          format: date
          nullable: true
        state:
          readOnly: true
          allOf:
          - $ref: '#/components/schemas/ReminderState'
      required:
      - completedOn
      - dueDate
      - dueTime
      - firedOn
      - id
      - lunarDay
      - lunarMonth
      - repeat
      - state
      - text
    ReminderOccurrenceRequest:
      type: object
      properties:
        dueDate:
          type: string
          format: date
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
      required:
      - dueDate
      - dueTime
    ReminderPayload:
      type: object
      description: The fields of a confirm card.
      properties:
        text:
          type: string
          maxLength: 200
        dueDate:
          type: string
          format: date
          nullable: true
          description: Null until the device resolves lunarDay and lunarMonth.
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        repeat:
          $ref: '#/components/schemas/ReminderRepeat'
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
          nullable: true
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
          nullable: true
      required:
      - dueDate
      - dueTime
      - lunarDay
      - lunarMonth
      - repeat
      - text
    ReminderPayloadRequest:
      type: object
      description: The fields of a confirm card.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        dueDate:
          type: string
          format: date
          nullable: true
          description: Null until the device resolves lunarDay and lunarMonth.
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        repeat:
          $ref: '#/components/schemas/ReminderRepeat'
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
          nullable: true
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
          nullable: true
      required:
      - dueDate
      - dueTime
      - repeat
      - text
    ReminderPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - reminder
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/ReminderPayload'
      required:
      - id
      - kind
      - payload
      - state
    ReminderRepeat:
      type: string
      enum:
      - none
      - daily
      - weekly
      - monthly
      - yearly-lunar
    ReminderRequest:
      type: object
      description: The fields of a confirm card.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 200
        dueDate:
          type: string
          format: date
        dueTime:
          type: string
          pattern: ^\d{2}:\d{2}$
        repeat:
          $ref: '#/components/schemas/ReminderRepeat'
        lunarDay:
          type: integer
          maximum: 30
          minimum: 1
          nullable: true
        lunarMonth:
          type: integer
          maximum: 12
          minimum: 1
          nullable: true
        completedOn:
          type: string
          format: date
          nullable: true
        savedAt:
          type: string
          format: date-time
          writeOnly: true
          description: When the user pressed Save; by default now. The due time must
            be later.
      required:
      - dueDate
      - dueTime
      - id
      - repeat
      - text
    ReminderState:
      type: string
      enum:
      - scheduled
      - fired
      - done
    RerouteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Becomes the id of the first reply.
        skill:
          $ref: '#/components/schemas/Skill'
      required:
      - id
    SaveRecordsRequest:
      type: object
      properties:
        records:
          type: array
          items:
            $ref: '#/components/schemas/RecordToSaveRequest'
          maxItems: 100
      required:
      - records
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
    SendMessageRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
        sentAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        previousMessageId:
          type: string
          format: uuid
          nullable: true
          description: The last message on the sender's screen, of either role.
      required:
      - id
      - sentAt
      - text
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
    Skill:
      type: string
      enum:
      - money.record
      - money.debt
      - money.budget
      - money.split
      - money.query
      - english.daily
      - english.lookup
      - nutrition.record
      - nutrition.query
      - info.gold
      - info.fx
      - info.weather
      - info.digest
      - cards.draw
      - leisure.film
      - leisure.book
      - leisure.game
      - reminder.create
      - calendar.query
      - calendar.anniversary
      - journal.append
      - arithmetic
      - smalltalk
      - unknown
    SkillChoiceAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - skillChoice
        options:
          type: array
          items:
            $ref: '#/components/schemas/SkillOption'
        isUsed:
          type: boolean
      required:
      - isUsed
      - options
      - type
    SkillOption:
      type: object
      properties:
        skill:
          $ref: '#/components/schemas/Skill'
        label:
          type: string
      required:
      - label
      - skill
    Split:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        total:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        mode:
          $ref: '#/components/schemas/SplitMode'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SplitMember'
          maxItems: 50
          minItems: 2
        payerIndex:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - id
      - members
      - mode
      - payerIndex
      - title
      - total
    SplitMember:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        share:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
          description: In equal mode, the server computes it.
        paid:
          type: boolean
          description: Always true for the payer.
      required:
      - name
      - paid
      - share
    SplitMemberRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        share:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
          description: In equal mode, the server computes it.
        paid:
          type: boolean
          description: Always true for the payer.
      required:
      - name
      - paid
      - share
    SplitMode:
      type: string
      enum:
      - equal
      - custom
    SplitPayload:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        total:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        mode:
          $ref: '#/components/schemas/SplitMode'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SplitMember'
          maxItems: 50
          minItems: 2
        payerIndex:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - members
      - mode
      - payerIndex
      - title
      - total
    SplitPayloadRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        total:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        mode:
          $ref: '#/components/schemas/SplitMode'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SplitMemberRequest'
          maxItems: 50
          minItems: 2
        payerIndex:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - members
      - mode
      - payerIndex
      - title
      - total
    SplitPaymentRequest:
      type: object
      properties:
        memberIndex:
          type: integer
          minimum: 0
        paid:
          type: boolean
      required:
      - memberIndex
      - paid
    SplitPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - split
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/SplitPayload'
      required:
      - id
      - kind
      - payload
      - state
    SplitRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        total:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        mode:
          $ref: '#/components/schemas/SplitMode'
        members:
          type: array
          items:
            $ref: '#/components/schemas/SplitMemberRequest'
          maxItems: 50
          minItems: 2
        payerIndex:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - id
      - members
      - mode
      - payerIndex
      - title
      - total
    StorePlatform:
      type: string
      enum:
      - ios
      - android
    StoredGame:
      type: object
      properties:
        gameSave:
          allOf:
          - $ref: '#/components/schemas/GameSave'
          nullable: true
      required:
      - gameSave
    SubscriptionPlan:
      type: string
      enum:
      - monthly
      - yearly
    SubscriptionStatus:
      type: string
      enum:
      - pending
      - active
      - grace_period
      - billing_retry
      - paused
      - expired
      - revoked
      - replaced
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
    Transaction:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        note:
          type: string
          maxLength: 500
        occurredOn:
          type: string
          format: date
        source:
          readOnly: true
          allOf:
          - $ref: '#/components/schemas/TransactionSource'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - category
      - createdAt
      - direction
      - id
      - note
      - occurredOn
      - source
    TransactionDirection:
      type: string
      enum:
      - in
      - out
    TransactionPayload:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        note:
          type: string
          maxLength: 500
        occurredOn:
          type: string
          format: date
      required:
      - amount
      - category
      - direction
      - note
      - occurredOn
    TransactionPayloadRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        note:
          type: string
          maxLength: 500
        occurredOn:
          type: string
          format: date
      required:
      - amount
      - category
      - direction
      - occurredOn
    TransactionPendingRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
          - transaction
        state:
          $ref: '#/components/schemas/PendingRecordState'
        payload:
          $ref: '#/components/schemas/TransactionPayload'
      required:
      - id
      - kind
      - payload
      - state
    TransactionRequest:
      type: object
      description: The fields that the user edits, on a confirm card or in the form.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        direction:
          $ref: '#/components/schemas/TransactionDirection'
        category:
          $ref: '#/components/schemas/Category'
        note:
          type: string
          maxLength: 500
        occurredOn:
          type: string
          format: date
      required:
      - amount
      - category
      - direction
      - id
      - occurredOn
    TransactionSource:
      type: string
      enum:
      - chat
      - photo
      - manual
    TransactionSummary:
      type: object
      properties:
        income:
          type: integer
        expense:
          type: integer
        transactionCount:
          type: integer
        categoryTotals:
          type: array
          items:
            $ref: '#/components/schemas/CategoryTotal'
          description: Largest amount first.
        dayTotals:
          type: array
          items:
            $ref: '#/components/schemas/DayTotal'
          description: Newest day first.
      required:
      - categoryTotals
      - dayTotals
      - expense
      - income
      - transactionCount
    TransactionTotals:
      type: object
      properties:
        income:
          type: integer
        expense:
          type: integer
        transactionCount:
          type: integer
      required:
      - expense
      - income
      - transactionCount
    UnpaidShare:
      type: object
      properties:
        title:
          type: string
        name:
          type: string
        share:
          type: integer
      required:
      - name
      - share
      - title
    Usage:
      type: object
      properties:
        transactionCount:
          type: integer
        transactionLimit:
          type: integer
          maximum: 1000
          nullable: true
          description: Null for Premium.
        photosToday:
          type: integer
        photoLimit:
          type: integer
          maximum: 15
          minimum: 1
      required:
      - photoLimit
      - photosToday
      - transactionCount
      - transactionLimit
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
    VerifiedPurchase:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        purchaseStatus:
          description: The status of the submitted receipt's purchase.
          allOf:
          - $ref: '#/components/schemas/SubscriptionStatus'
      required:
      - entitlement
      - purchaseStatus
      - user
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
    VerifyPurchaseRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/StorePlatform'
        receipt:
          type: string
          minLength: 1
          description: Apple's signed transaction or Google's purchase token.
          maxLength: 20000
      required:
      - platform
      - receipt
    VocabularyAnswerRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        wordId:
          type: string
          format: uuid
        isKnown:
          type: boolean
        answeredAt:
          type: string
          format: date-time
      required:
      - answeredAt
      - id
      - isKnown
      - wordId
    VocabularyAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - vocabulary
        entries:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyEntry'
        isLesson:
          type: boolean
      required:
      - entries
      - isLesson
      - type
    VocabularyEntry:
      type: object
      properties:
        word:
          type: string
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        meaning:
          type: string
        example:
          type: string
        exampleForm:
          type: string
          readOnly: true
          description: The word as `example` spells it.
        translation:
          type: string
      required:
      - example
      - exampleForm
      - meaning
      - partOfSpeech
      - translation
      - word
    VocabularyLesson:
      type: object
      properties:
        summary:
          $ref: '#/components/schemas/VocabularySummary'
        words:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyWord'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/VocabularyWord'
      required:
      - reviews
      - summary
      - words
    VocabularyLevel:
      type: string
      enum:
      - beginner
      - intermediate
      - advanced
    VocabularySettingsRequest:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/VocabularyLevel'
      required:
      - level
    VocabularySummary:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/VocabularyLevel'
        remainingCount:
          type: integer
        dueCount:
          type: integer
        knownCount:
          type: integer
        streakDays:
          type: integer
        isLevelFinished:
          type: boolean
      required:
      - dueCount
      - isLevelFinished
      - knownCount
      - level
      - remainingCount
      - streakDays
    VocabularyWord:
      type: object
      properties:
        word:
          type: string
        partOfSpeech:
          $ref: '#/components/schemas/PartOfSpeech'
        meaning:
          type: string
        example:
          type: string
        exampleForm:
          type: string
          readOnly: true
          description: The word as `example` spells it.
        translation:
          type: string
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/WordStatus'
        dueOn:
          type: string
          format: date
        answeredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - answeredAt
      - dueOn
      - example
      - exampleForm
      - id
      - meaning
      - partOfSpeech
      - status
      - translation
      - word
    Weather:
      type: object
      properties:
        fetchedAt:
          type: string
          format: date-time
        hasFetchFailed:
          type: boolean
          description: True when the latest fetch failed and this is the last good
            value.
        city:
          $ref: '#/components/schemas/WeatherCity'
        source:
          type: string
        current:
          $ref: '#/components/schemas/WeatherHour'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/WeatherHour'
        days:
          type: array
          items:
            $ref: '#/components/schemas/WeatherDay'
          description: The first covers only its remaining hours.
      required:
      - city
      - current
      - days
      - fetchedAt
      - hasFetchFailed
      - hours
      - source
    WeatherAttachment:
      type: object
      properties:
        type:
          type: string
          enum:
          - weather
        cityId:
          type: string
          nullable: true
          description: Null for the user's own city.
        dates:
          type: array
          items:
            type: string
            format: date
          description: The days asked for.
      required:
      - cityId
      - dates
      - type
    WeatherCity:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        province:
          type: string
        aliases:
          type: array
          items:
            type: string
      required:
      - aliases
      - id
      - name
      - province
    WeatherCondition:
      type: string
      enum:
      - clear
      - partly_cloudy
      - cloudy
      - fog
      - light_rain
      - rain
      - heavy_rain
      - snow
      - thunderstorm
    WeatherDay:
      type: object
      properties:
        date:
          type: string
          format: date
        condition:
          $ref: '#/components/schemas/WeatherCondition'
        minTemperature:
          type: number
          format: double
        maxTemperature:
          type: number
          format: double
        precipitation:
          type: number
          format: double
          description: In millimetres.
      required:
      - condition
      - date
      - maxTemperature
      - minTemperature
      - precipitation
    WeatherHour:
      type: object
      properties:
        time:
          type: string
          format: date-time
        condition:
          $ref: '#/components/schemas/WeatherCondition'
        isNight:
          type: boolean
        temperature:
          type: number
          format: double
          description: In °C.
        humidity:
          type: number
          format: double
          description: In percent.
      required:
      - condition
      - humidity
      - isNight
      - temperature
      - time
    WordStatus:
      type: string
      enum:
      - new
      - known
      - review
    Work:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        author:
          type: string
        year:
          type: integer
          nullable: true
        synopsis:
          type: string
        rating:
          allOf:
          - $ref: '#/components/schemas/WorkRating'
          nullable: true
        url:
          type: string
        sourceName:
          type: string
      required:
      - author
      - id
      - rating
      - sourceName
      - synopsis
      - title
      - url
      - year
    WorkRating:
      type: object
      properties:
        value:
          type: number
          format: double
        scale:
          type: integer
      required:
      - scale
      - value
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
