// Generated from apps/server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/anniversaries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["anniversariesList"];
        put?: never;
        post: operations["anniversariesCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/anniversaries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["anniversariesRetrieve"];
        put?: never;
        post?: never;
        delete: operations["anniversariesDestroy"];
        options?: never;
        head?: never;
        patch: operations["anniversariesPartialUpdate"];
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Mails a one-time code, in the locale of Accept-Language. */
        post: operations["authCodeCreate"];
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
        post: operations["authLogoutCreate"];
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
        post: operations["authRefreshCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Exchanges a code for tokens. A new user gets the locale of Accept-Language. */
        post: operations["authVerifyCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/books": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Searches by title or author. An empty `q`, or a genre's name, gives suggestions. */
        get: operations["booksRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/budgets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["budgetsList"];
        put?: never;
        /** @description Sets or changes a category's limit from `month` on. */
        post: operations["budgetsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/budgets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description Ends the budget from `month` on. */
        delete: operations["budgetsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/card-draws": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Every draw, newest first. */
        get: operations["cardDrawsList"];
        put?: never;
        /** @description Returns today's draw of the spread's deck, and draws it first if there is none. */
        post: operations["cardDrawsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/card-draws/today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The draws of the user's local day, at most one per deck. */
        get: operations["cardDrawsTodayRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/debt-repayments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["debtRepaymentsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/debt-repayments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["debtRepaymentsDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/debts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["debtsList"];
        put?: never;
        post: operations["debtsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/debts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["debtsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["debtsDestroy"];
        options?: never;
        head?: never;
        patch: operations["debtsPartialUpdate"];
        trace?: never;
    };
    "/debts/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["debtsSummaryRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/device-exchanges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Stores a message with the device's reply. A repeated id returns the stored exchange. */
        post: operations["deviceExchangesCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/digest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["digestRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dishes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The whole table, which the app stores and searches offline. */
        get: operations["dishesRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/films": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Searches by title or author. An empty `q`, or a genre's name, gives suggestions. */
        get: operations["filmsRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/game-save": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description gameSave is null until the first upload. */
        get: operations["gameSaveRetrieve"];
        /** @description Keeps the save with the higher moveCount, and returns it. */
        put: operations["gameSaveUpdate"];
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
        /** @description Reports that the server is reachable, without using the database. */
        get: operations["healthRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/journal-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["journalEntriesList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/journal-entries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["journalEntriesDestroy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/journal-entries/{id}/edit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Replaces the text. If it has changed since baseVersion, both texts are kept. */
        post: operations["journalEntriesEditCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/journal-entries/append": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Adds a line or a mood to the entry of a date, and creates that entry if necessary. */
        post: operations["journalEntriesAppendCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/market": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["marketRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["meRetrieve"];
        put?: never;
        post?: never;
        /** @description Ends access at once. A background job erases the account's rows and photos. */
        delete: operations["meDestroy"];
        options?: never;
        head?: never;
        patch: operations["mePartialUpdate"];
        trace?: never;
    };
    "/me/assistants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** @description Replaces the active assistants; there must be 1 to 3. */
        put: operations["meAssistantsUpdate"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/usage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["meUsageRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["mealsList"];
        put?: never;
        post: operations["mealsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["mealsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["mealsDestroy"];
        options?: never;
        head?: never;
        patch: operations["mealsPartialUpdate"];
        trace?: never;
    };
    "/meals/week": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["mealsWeekRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["messagesList"];
        put?: never;
        /** @description Answers a message. A repeated id returns the stored exchange. */
        post: operations["messagesCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{id}/reroute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Answers the buttons of the message in the path, a skillChoice or an assistantOffer. */
        post: operations["messagesRerouteCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pending-records/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["pendingRecordsCancelCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pending-records/save": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Saves all the listed records or none, and cancels the other rows of their cards. */
        post: operations["pendingRecordsSaveCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/pending-records/undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Removes what the cards of these records saved, and reopens all their rows. */
        post: operations["pendingRecordsUndoCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Analyzes a photo. After a 202, send the id alone to get the result. */
        post: operations["photosCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["photosRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["remindersList"];
        put?: never;
        post: operations["remindersCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reminders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["remindersRetrieve"];
        put?: never;
        post?: never;
        delete: operations["remindersDestroy"];
        options?: never;
        head?: never;
        patch: operations["remindersPartialUpdate"];
        trace?: never;
    };
    "/reminders/{id}/fire": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reports that an occurrence is due. The first report adds it to the chat. */
        post: operations["remindersFireCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["splitsList"];
        put?: never;
        post: operations["splitsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/splits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["splitsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["splitsDestroy"];
        options?: never;
        head?: never;
        patch: operations["splitsPartialUpdate"];
        trace?: never;
    };
    "/splits/{id}/payment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["splitsPaymentCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["subscriptionRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a purchase from its store. 200, 400 and 409 are definitive; retry any other. */
        post: operations["subscriptionVerifyCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["transactionsList"];
        put?: never;
        post: operations["transactionsCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transactions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["transactionsRetrieve"];
        put?: never;
        post?: never;
        delete: operations["transactionsDestroy"];
        options?: never;
        head?: never;
        patch: operations["transactionsPartialUpdate"];
        trace?: never;
    };
    "/transactions/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Undoes a deletion of the last 24 hours. A repeat returns the same transaction. */
        post: operations["transactionsRestoreCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transactions/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["transactionsExportRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transactions/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["transactionsSummaryRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/transactions/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["transactionsTotalsRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocabulary/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["vocabularyAnswersCreate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocabulary/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["vocabularyHistoryList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocabulary/lesson": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description Today's words and due reviews. The first request of a local day assigns the words. */
        get: operations["vocabularyLessonRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocabulary/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["vocabularySettingsUpdate"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vocabulary/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** @description The user's progress. It assigns no words. */
        get: operations["vocabularySummaryRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weather": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["weatherRetrieve"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weather/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["weatherCitiesList"];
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
        ActiveAssistantsRequest: {
            assistantKeys: components["schemas"]["AssistantKey"][];
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        Anniversary: {
            /** Format: uuid */
            id: string;
            name: string;
            lunarDay: number;
            lunarMonth: number;
            leapMonth: boolean;
            leadDays: number;
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        AnniversaryPayload: {
            name: string;
            lunarDay: number;
            lunarMonth: number;
            leapMonth: boolean;
            leadDays: number;
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        AnniversaryPayloadRequest: {
            name: string;
            lunarDay: number;
            lunarMonth: number;
            leapMonth: boolean;
            leadDays: number;
        };
        AnniversaryPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "anniversary";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["AnniversaryPayload"];
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        AnniversaryRequest: {
            /** Format: uuid */
            id: string;
            name: string;
            lunarDay: number;
            lunarMonth: number;
            leapMonth: boolean;
            leadDays: number;
        };
        ArithmeticAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "arithmetic";
            /** @description Decimals and + - * / ^ % √ ( ), separated by spaces: "1200.5 / 4". The device evaluates it. */
            expression: string;
        };
        /** @enum {string} */
        AssistantKey: "money" | "english" | "nutrition" | "info" | "cards" | "leisure";
        AssistantOfferAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "assistantOffer";
            assistantKey: components["schemas"]["AssistantKey"];
            isUsed: boolean;
        };
        Attachment: components["schemas"]["ArithmeticAttachment"] | components["schemas"]["BudgetNoteAttachment"] | components["schemas"]["CalendarQuestionAttachment"] | components["schemas"]["CardDrawAttachment"] | components["schemas"]["SkillChoiceAttachment"] | components["schemas"]["AssistantOfferAttachment"] | components["schemas"]["VocabularyAttachment"] | components["schemas"]["GameLinkAttachment"] | components["schemas"]["MarketAttachment"] | components["schemas"]["WeatherAttachment"] | components["schemas"]["DigestAttachment"] | components["schemas"]["CatalogSearchAttachment"] | components["schemas"]["MoneyBudgetsAttachment"] | components["schemas"]["MoneyCategoriesAttachment"] | components["schemas"]["MoneyDebtsAttachment"] | components["schemas"]["MoneyExportAttachment"] | components["schemas"]["MoneyPeriodsAttachment"] | components["schemas"]["MoneySharesAttachment"] | components["schemas"]["MoneyTransactionsAttachment"] | components["schemas"]["PhotoAttachment"] | components["schemas"]["ReceiptAttachment"] | components["schemas"]["DueReminderAttachment"];
        Budget: {
            /** Format: uuid */
            id: string;
            category: components["schemas"]["Category"];
            /** Format: int64 */
            monthlyLimit: number;
            /** @description The limit applies from this month on. */
            month: string;
        };
        /** @enum {string} */
        BudgetLevel: "within" | "near" | "reached";
        BudgetNoteAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "budgetNote";
            budget: components["schemas"]["BudgetStatus"];
        };
        BudgetPayload: {
            category: components["schemas"]["Category"];
            /** Format: int64 */
            monthlyLimit: number;
            /** @description The limit applies from this month on. */
            month: string;
        };
        BudgetPayloadRequest: {
            category: components["schemas"]["Category"];
            /** Format: int64 */
            monthlyLimit: number;
            /** @description The limit applies from this month on. */
            month: string;
        };
        BudgetPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "budget";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["BudgetPayload"];
        };
        BudgetRequest: {
            /** Format: uuid */
            id: string;
            category: components["schemas"]["Category"];
            /** Format: int64 */
            monthlyLimit: number;
            /** @description The limit applies from this month on. */
            month: string;
        };
        BudgetStatus: {
            /** Format: uuid */
            id: string;
            category: components["schemas"]["Category"];
            month: string;
            monthlyLimit: number;
            spentAmount: number;
            /** @description Negative when the limit is exceeded. */
            remainingAmount: number;
            spentPercent: number;
            level: components["schemas"]["BudgetLevel"];
        };
        /** @description A question that the app answers, because the lunar calendar is on the device. */
        CalendarQuestionAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "calendarQuestion";
            text: string;
            /**
             * Format: date
             * @description The sender's date, which the question calls today.
             */
            askedOn: string;
        };
        /** @enum {string} */
        CardDeck: "tarot" | "lenormand";
        CardDraw: {
            /** Format: uuid */
            id: string;
            deck: components["schemas"]["CardDeck"];
            spread: components["schemas"]["CardSpread"];
            /** Format: date */
            drawnOn: string;
            cards: components["schemas"]["DrawnCard"][];
            reading: string;
        };
        CardDrawAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "cardDraw";
            /** @description Null for a link to the Cards screen. */
            draw: components["schemas"]["CardDraw"] | null;
        };
        CardFace: {
            /** @enum {string} */
            glyph: "anchor" | "baby" | "bird" | "book" | "chess-king" | "chess-knight" | "chess-pawn" | "chess-queen" | "chess-rook" | "church" | "cloud" | "clover" | "coffin" | "cross" | "crown" | "cups" | "dog" | "droplets" | "earth" | "fence" | "fish" | "flame-kindling" | "flower" | "flower-2" | "footprints" | "fox" | "heart" | "heart-handshake" | "hourglass" | "house" | "infinity" | "key-round" | "lasso" | "leaf" | "link" | "mail" | "mars" | "megaphone" | "moon" | "moon-star" | "mountain" | "origami" | "paw-print" | "pentacles" | "rat" | "ring" | "sailboat" | "scale" | "scroll" | "scythe" | "ship-wheel" | "signpost" | "snake" | "star" | "sun-face" | "swords" | "tree-deciduous" | "venus" | "wand-sparkles" | "wands";
            tint: components["schemas"]["AssistantKey"];
            numeral?: string;
            pipCount?: number;
            /** @enum {string} */
            suitGlyph?: "wands" | "cups" | "swords" | "pentacles";
        };
        /** @enum {string} */
        CardSpread: "tarot_one" | "tarot_three" | "lenormand_three";
        /** @enum {string} */
        Catalog: "films" | "books";
        CatalogResult: {
            works: components["schemas"]["Work"][];
            /** Format: date-time */
            fetchedAt: string;
            hasFetchFailed: boolean;
            isSuggestion: boolean;
        };
        /** @description A search that the app runs, so that a slow source does not delay the reply. */
        CatalogSearchAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "catalogSearch";
            catalog: components["schemas"]["Catalog"];
            query: string;
        };
        /** @enum {string} */
        Category: "food" | "transport" | "shopping" | "bills" | "housing" | "health" | "education" | "entertainment" | "family" | "gifts" | "salary" | "bonus" | "investment" | "other";
        CategoryTotal: {
            direction: components["schemas"]["TransactionDirection"];
            category: components["schemas"]["Category"];
            amount: number;
        };
        CounterpartyTotal: {
            counterparty: string;
            direction: components["schemas"]["DebtDirection"];
            remainingAmount: number;
            debtCount: number;
        };
        DailyCardDraws: {
            draws: components["schemas"]["CardDraw"][];
        };
        DayTotal: {
            /** Format: date */
            date: string;
            /** @description Income minus expense. */
            netAmount: number;
        };
        Debt: {
            /** Format: uuid */
            id: string;
            counterparty: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            dueOn: string | null;
            settled: boolean;
            readonly remainingAmount: number;
            readonly repayments: components["schemas"]["DebtRepayment"][];
        };
        /** @enum {string} */
        DebtDirection: "owe" | "owed";
        DebtPayload: {
            counterparty: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            dueOn: string | null;
        };
        DebtPayloadRequest: {
            counterparty: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            dueOn: string | null;
        };
        DebtPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "debt";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["DebtPayload"];
        };
        DebtRepayment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            debtId: string;
            /** Format: int64 */
            amount: number;
            /** Format: date */
            paidOn: string;
        };
        DebtRepaymentPayload: {
            counterparty: string;
            /** Format: int64 */
            amount: number;
            /** @description That of the debt. */
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            paidOn: string;
        };
        DebtRepaymentPayloadRequest: {
            counterparty: string;
            /** Format: int64 */
            amount: number;
            /** @description That of the debt. */
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            paidOn: string;
        };
        DebtRepaymentPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "debt_repayment";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["DebtRepaymentPayload"];
        };
        DebtRepaymentRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            debtId: string;
            /** Format: int64 */
            amount: number;
            /** Format: date */
            paidOn: string;
        };
        DebtRequest: {
            /** Format: uuid */
            id: string;
            counterparty: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["DebtDirection"];
            /** Format: date */
            dueOn: string | null;
            settled?: boolean;
        };
        DebtSummary: {
            /** @description What others owe the user. */
            owedAmount: number;
            /** @description What the user owes. */
            oweAmount: number;
            /** @description Largest amount first. */
            counterpartyTotals: components["schemas"]["CounterpartyTotal"][];
        };
        Decision: {
            replies: components["schemas"]["Message"][];
            /** @description Earlier messages that changed. */
            updatedMessages: components["schemas"]["Message"][];
        };
        DeviceExchangeRequest: {
            /** Format: uuid */
            id: string;
            text: string;
            /** Format: date-time */
            sentAt: string;
            timeZone?: string;
            /**
             * Format: uuid
             * @description The last message on the sender's screen, of either role.
             */
            previousMessageId?: string | null;
            reply: components["schemas"]["DeviceReplyRequest"];
        };
        DeviceReplyRequest: {
            /** Format: uuid */
            id: string;
            assistantKey: components["schemas"]["AssistantKey"];
            skill: components["schemas"]["DeviceSkill"];
            text: string;
            expression: components["schemas"]["Expression"];
            /** @description Becomes the expression of an arithmetic attachment. */
            calculation?: string;
        };
        /** @enum {string} */
        DeviceSkill: "arithmetic" | "calendar.query" | "journal.append";
        Digest: {
            /** Format: date-time */
            fetchedAt: string;
            /** @description True when the latest fetch failed and this is the last good value. */
            hasFetchFailed: boolean;
            /**
             * Format: date
             * @description The edition's date; yesterday until 18:00 in Vietnam.
             */
            date: string;
            items: components["schemas"]["DigestItem"][];
        };
        DigestAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "digest";
            /** @description Empty for the user's own. */
            topics: components["schemas"]["NewsTopic"][];
        };
        DigestItem: {
            headline: string;
            /** @description Plain text; empty when the feed has none. */
            summary: string;
            /** Format: uri */
            url: string;
            topic: components["schemas"]["NewsTopic"];
            sources: string[];
        };
        Dish: {
            /** @description One usual serving. */
            item: components["schemas"]["MealItem"];
            /** @description In both languages. */
            names: string[];
        };
        DishTable: {
            dishes: components["schemas"]["Dish"][];
        };
        DrawnCard: {
            key: string;
            name: string;
            reversed: boolean;
            theme: string;
            reflection: string;
            face: components["schemas"]["CardFace"];
        };
        DueReminderAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "dueReminder";
            /** Format: uuid */
            reminderId: string;
            /** Format: date */
            dueDate: string;
        };
        Entitlement: {
            /** @description Null if the user has no purchase. */
            status: components["schemas"]["SubscriptionStatus"] | null;
            plan: components["schemas"]["SubscriptionPlan"] | null;
            /** @description Set if the next renewal changes plan. */
            nextPlan: components["schemas"]["SubscriptionPlan"] | null;
            platform: components["schemas"]["StorePlatform"] | null;
            /** Format: date-time */
            expiresAt: string | null;
            willRenew: boolean;
            hasPaymentProblem: boolean;
            /** @description The stores that can still charge for a purchase that gives no Premium now. */
            suspendedPlatforms: components["schemas"]["StorePlatform"][];
        };
        Exchange: {
            replies: components["schemas"]["Message"][];
            /** @description Earlier messages that changed. */
            updatedMessages: components["schemas"]["Message"][];
            message: components["schemas"]["Message"];
        };
        /** @enum {string} */
        Expression: "happy" | "thinking" | "concerned" | "celebrating";
        GameInventory: {
            daisy: number;
            rose: number;
            tulip: number;
            lotus: number;
            apricot: number;
            orchid: number;
        };
        GameInventoryRequest: {
            daisy: number;
            rose: number;
            tulip: number;
            lotus: number;
            apricot: number;
            orchid: number;
        };
        /** @description A button that opens the flower shop. */
        GameLinkAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "gameLink";
        };
        GameSave: {
            moveCount: number;
            coins: number;
            level: number;
            inventory: components["schemas"]["GameInventory"];
            progress: string;
            /** Format: date-time */
            readonly updatedAt: string;
        };
        GameSaveRequest: {
            moveCount: number;
            coins: number;
            level: number;
            inventory: components["schemas"]["GameInventoryRequest"];
            progress: string;
        };
        IdempotencyKeyRequest: {
            /** Format: uuid */
            id: string;
        };
        JournalAppendRequest: {
            text: string;
            /** @description Null keeps the mood. */
            mood?: components["schemas"]["JournalMood"] | null;
            /** Format: uuid */
            id: string;
            /** Format: date */
            date: string;
        };
        JournalEditRequest: {
            text: string;
            /** @description Null keeps the mood. */
            mood?: components["schemas"]["JournalMood"] | null;
            /** @description The version that was edited. */
            baseVersion: number;
        };
        JournalEntry: {
            /** Format: uuid */
            id: string;
            /** Format: date */
            date: string;
            text: string;
            mood: components["schemas"]["JournalMood"] | null;
            /** @description Counts the changes to the text. */
            version: number;
            appendIds: string[];
        };
        /** @enum {string} */
        JournalMood: "sad" | "tired" | "okay" | "happy" | "delighted";
        /** @enum {string} */
        Locale: "vi" | "en";
        Market: {
            /** @description Omits a kind that has no value yet. */
            boards: components["schemas"]["MarketBoard"][];
        };
        MarketAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "market";
            kind: components["schemas"]["MarketKind"];
            /** @description The quotes asked for. */
            codes: string[];
            /**
             * Format: double
             * @description Units of the first quote.
             */
            quantity: number | null;
            /** @description A sum to convert to units. */
            dongAmount: number | null;
        };
        MarketBoard: {
            /** Format: date-time */
            fetchedAt: string;
            /** @description True when the latest fetch failed and this is the last good value. */
            hasFetchFailed: boolean;
            kind: components["schemas"]["MarketKind"];
            /** @description luong (37.5 g) or currency_unit. */
            unit: string;
            source: string;
            /** Format: date-time */
            publishedAt: string | null;
            quotes: components["schemas"]["MarketQuote"][];
        };
        /** @enum {string} */
        MarketKind: "gold" | "fx";
        MarketQuote: {
            /** @description An ISO 4217 code, or bar, ring, jewellery24k or jewellery18k. */
            code: string;
            /**
             * Format: double
             * @description What the dealer pays per unit, in đồng.
             */
            buy: number;
            /**
             * Format: double
             * @description What the dealer asks per unit, in đồng.
             */
            sell: number;
        };
        Meal: {
            /** Format: date-time */
            eatenAt: string;
            items: components["schemas"]["MealItem"][];
            /** Format: uuid */
            id: string;
            readonly totalKcal: number;
            readonly source: components["schemas"]["TransactionSource"];
        };
        MealDay: {
            /** Format: date */
            date: string;
            totalKcal: number;
            /** @description Earliest first. */
            meals: components["schemas"]["Meal"][];
        };
        MealItem: {
            /** @description With a key, the name and the estimates come from the dish table. */
            dishKey: string | null;
            name: string;
            readonly unit: string;
            /** Format: double */
            quantity: number;
            /** @description Null for an unknown dish, which cannot be saved. */
            servingKcal: number | null;
            /** Format: double */
            readonly servingProteinG: number | null;
            readonly kcal: number | null;
            /** Format: double */
            readonly proteinG: number | null;
        };
        MealItemRequest: {
            /** @description With a key, the name and the estimates come from the dish table. */
            dishKey: string | null;
            name: string;
            /** Format: double */
            quantity: number;
            /** @description Null for an unknown dish, which cannot be saved. */
            servingKcal: number | null;
        };
        MealPayload: {
            /** Format: date-time */
            eatenAt: string;
            items: components["schemas"]["MealItem"][];
            /** @description Other dishes that the first item may be. */
            alternatives: components["schemas"]["MealItem"][];
            readonly totalKcal: number;
        };
        MealPayloadRequest: {
            /** Format: date-time */
            eatenAt: string;
            items: components["schemas"]["MealItemRequest"][];
            /** @description Other dishes that the first item may be. */
            alternatives: components["schemas"]["MealItemRequest"][];
        };
        MealPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "meal";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["MealPayload"];
        };
        MealRequest: {
            /** Format: date-time */
            eatenAt: string;
            items: components["schemas"]["MealItemRequest"][];
            /** Format: uuid */
            id: string;
        };
        MealWeek: {
            /** @description Seven days, earliest first. */
            days: components["schemas"]["MealDay"][];
            /** @description Over the days that have a meal. */
            averageKcal: number;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** @description Increases in server order. */
            sequence: number;
            role: components["schemas"]["MessageRole"];
            assistantKey: components["schemas"]["AssistantKey"] | null;
            skill: components["schemas"]["Skill"] | null;
            /** @description In an assistant's message, ** encloses bold text. */
            text: string;
            expression: components["schemas"]["Expression"] | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            replyTo: string | null;
            pendingRecords: components["schemas"]["PendingRecord"][];
            attachment: components["schemas"]["MessageAttachment"] | null;
        };
        MessageAttachment: components["schemas"]["Attachment"];
        /** @enum {string} */
        MessageRole: "user" | "assistant";
        MoneyBudgetsAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyBudgets";
            budgets: components["schemas"]["BudgetStatus"][];
        };
        MoneyCategoriesAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyCategories";
            categoryTotals: components["schemas"]["CategoryTotal"][];
        };
        MoneyDebtsAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyDebts";
            counterpartyTotals: components["schemas"]["CounterpartyTotal"][];
            omittedCount: number;
        };
        MoneyExportAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyExport";
        };
        MoneyPeriodsAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyPeriods";
            /** @description Oldest first. */
            periodTotals: components["schemas"]["PeriodTotal"][];
        };
        MoneySharesAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyShares";
            shares: components["schemas"]["UnpaidShare"][];
            omittedCount: number;
        };
        MoneyTransactionsAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "moneyTransactions";
            transactions: components["schemas"]["Transaction"][];
            omittedCount: number;
        };
        NewCardDrawRequest: {
            spread: components["schemas"]["CardSpread"];
            /**
             * Format: uuid
             * @description Today's draw of the same deck, which the user agreed to replace.
             */
            replacedDrawId?: string;
        };
        /** @enum {string} */
        NewsTopic: "society" | "world" | "business" | "health" | "education" | "sports";
        PaginatedAnniversaryList: {
            results: components["schemas"]["Anniversary"][];
            next: string | null;
        };
        PaginatedCardDrawList: {
            results: components["schemas"]["CardDraw"][];
            next: string | null;
        };
        PaginatedDebtList: {
            results: components["schemas"]["Debt"][];
            next: string | null;
        };
        PaginatedJournalEntryList: {
            results: components["schemas"]["JournalEntry"][];
            next: string | null;
        };
        PaginatedMealList: {
            results: components["schemas"]["Meal"][];
            next: string | null;
        };
        PaginatedMessageList: {
            results: components["schemas"]["Message"][];
            next: string | null;
        };
        PaginatedReminderList: {
            results: components["schemas"]["Reminder"][];
            next: string | null;
        };
        PaginatedSplitList: {
            results: components["schemas"]["Split"][];
            next: string | null;
        };
        PaginatedTransactionList: {
            results: components["schemas"]["Transaction"][];
            next: string | null;
        };
        PaginatedVocabularyWordList: {
            results: components["schemas"]["VocabularyWord"][];
            next: string | null;
        };
        ParsedPhoto: components["schemas"]["ParsedReceipt"] | components["schemas"]["MealPayload"];
        ParsedReceipt: {
            merchant: string | null;
            /** @description They need not add up to the total. */
            items: components["schemas"]["ReceiptItem"][];
            isTotalUncertain: boolean;
            total: number;
            /** Format: date */
            date: string | null;
        };
        /** @enum {string} */
        PartOfSpeech: "noun" | "verb" | "adjective" | "adverb" | "conjunction" | "preposition";
        /** @description The fields that the user edits, on a confirm card or in the form. */
        PatchedAnniversaryRequest: {
            /** Format: uuid */
            id?: string;
            name?: string;
            lunarDay?: number;
            lunarMonth?: number;
            leapMonth?: boolean;
            leadDays?: number;
        };
        PatchedDebtRequest: {
            /** Format: uuid */
            id?: string;
            counterparty?: string;
            /** Format: int64 */
            amount?: number;
            direction?: components["schemas"]["DebtDirection"];
            /** Format: date */
            dueOn?: string | null;
            settled?: boolean;
        };
        PatchedMealRequest: {
            /** Format: date-time */
            eatenAt?: string;
            items?: components["schemas"]["MealItemRequest"][];
            /** Format: uuid */
            id?: string;
        };
        /** @description The fields of a confirm card. */
        PatchedReminderRequest: {
            /** Format: uuid */
            id?: string;
            text?: string;
            /** Format: date */
            dueDate?: string;
            dueTime?: string;
            repeat?: components["schemas"]["ReminderRepeat"];
            lunarDay?: number | null;
            lunarMonth?: number | null;
            /** Format: date */
            completedOn?: string | null;
            /**
             * Format: date-time
             * @description When the user pressed Save; by default now. The due time must be later.
             */
            savedAt?: string;
        };
        PatchedSplitRequest: {
            /** Format: uuid */
            id?: string;
            title?: string;
            /** Format: int64 */
            total?: number;
            mode?: components["schemas"]["SplitMode"];
            members?: components["schemas"]["SplitMemberRequest"][];
            payerIndex?: number;
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        PatchedTransactionRequest: {
            /** Format: uuid */
            id?: string;
            /** Format: int64 */
            amount?: number;
            direction?: components["schemas"]["TransactionDirection"];
            category?: components["schemas"]["Category"];
            note?: string;
            /** Format: date */
            occurredOn?: string;
        };
        PatchedUserRequest: {
            displayName?: string;
            locale?: components["schemas"]["Locale"];
            timeZone?: string;
        };
        PendingPhoto: {
            /** Format: uuid */
            photoId: string;
        };
        PendingRecord: components["schemas"]["BudgetPendingRecord"] | components["schemas"]["AnniversaryPendingRecord"] | components["schemas"]["DebtPendingRecord"] | components["schemas"]["DebtRepaymentPendingRecord"] | components["schemas"]["MealPendingRecord"] | components["schemas"]["ReminderPendingRecord"] | components["schemas"]["SplitPendingRecord"] | components["schemas"]["TransactionPendingRecord"];
        PendingRecordPayloadRequest: components["schemas"]["BudgetPayloadRequest"] | components["schemas"]["AnniversaryPayloadRequest"] | components["schemas"]["DebtPayloadRequest"] | components["schemas"]["DebtRepaymentPayloadRequest"] | components["schemas"]["MealPayloadRequest"] | components["schemas"]["ReminderPayloadRequest"] | components["schemas"]["SplitPayloadRequest"] | components["schemas"]["TransactionPayloadRequest"];
        /** @enum {string} */
        PendingRecordState: "proposed" | "saved" | "cancelled";
        PeriodTotal: {
            /** Format: date */
            firstDay: string;
            /** Format: date */
            lastDay: string;
            amount: number;
        };
        PhotoAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "photo";
            /**
             * Format: uuid
             * @description GET /photos/{id} returns the image.
             */
            photoId: string;
            width: number;
            height: number;
        };
        /** @enum {string} */
        PhotoKind: "receipt" | "meal";
        PhotoResult: {
            replies: components["schemas"]["Message"][];
            /** @description Earlier messages that changed. */
            updatedMessages: components["schemas"]["Message"][];
            message: components["schemas"]["Message"];
            /** Format: uuid */
            photoId: string;
            parsed: components["schemas"]["ParsedPhoto"];
        };
        PhotoUploadRequest: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["PhotoKind"];
            /**
             * Format: date-time
             * @description When the photo was queued. The default is now.
             */
            sentAt?: string;
            /** Format: binary */
            image: Blob;
        };
        ReceiptAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "receipt";
            merchant: string | null;
            /** @description They need not add up to the total. */
            items: components["schemas"]["ReceiptItem"][];
            isTotalUncertain: boolean;
        };
        ReceiptItem: {
            name: string;
            /** @description The price of the whole quantity. */
            amount: number;
        };
        RecordIdsRequest: {
            ids: string[];
        };
        RecordToSaveRequest: {
            /** Format: uuid */
            id: string;
            payload?: components["schemas"]["PendingRecordPayloadRequest"];
        };
        RefreshTokenRequest: {
            refreshToken: string;
        };
        /** @description The fields of a confirm card. */
        Reminder: {
            /** Format: uuid */
            id: string;
            text: string;
            /** Format: date */
            dueDate: string;
            dueTime: string;
            repeat: components["schemas"]["ReminderRepeat"];
            lunarDay: number | null;
            lunarMonth: number | null;
            /**
             * Format: date
             * @description No occurrence up to this date is added to the chat.
             */
            readonly firedOn: string | null;
            /** Format: date */
            completedOn: string | null;
            readonly state: components["schemas"]["ReminderState"];
        };
        ReminderOccurrenceRequest: {
            /** Format: date */
            dueDate: string;
            dueTime: string;
        };
        /** @description The fields of a confirm card. */
        ReminderPayload: {
            text: string;
            /**
             * Format: date
             * @description Null until the device resolves lunarDay and lunarMonth.
             */
            dueDate: string | null;
            dueTime: string;
            repeat: components["schemas"]["ReminderRepeat"];
            lunarDay: number | null;
            lunarMonth: number | null;
        };
        /** @description The fields of a confirm card. */
        ReminderPayloadRequest: {
            text: string;
            /**
             * Format: date
             * @description Null until the device resolves lunarDay and lunarMonth.
             */
            dueDate: string | null;
            dueTime: string;
            repeat: components["schemas"]["ReminderRepeat"];
            lunarDay?: number | null;
            lunarMonth?: number | null;
        };
        ReminderPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "reminder";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["ReminderPayload"];
        };
        /** @enum {string} */
        ReminderRepeat: "none" | "daily" | "weekly" | "monthly" | "yearly-lunar";
        /** @description The fields of a confirm card. */
        ReminderRequest: {
            /** Format: uuid */
            id: string;
            text: string;
            /** Format: date */
            dueDate: string;
            dueTime: string;
            repeat: components["schemas"]["ReminderRepeat"];
            lunarDay?: number | null;
            lunarMonth?: number | null;
            /** Format: date */
            completedOn?: string | null;
            /**
             * Format: date-time
             * @description When the user pressed Save; by default now. The due time must be later.
             */
            savedAt?: string;
        };
        /** @enum {string} */
        ReminderState: "scheduled" | "fired" | "done";
        RerouteRequest: {
            /**
             * Format: uuid
             * @description Becomes the id of the first reply.
             */
            id: string;
            skill?: components["schemas"]["Skill"];
        };
        SaveRecordsRequest: {
            records: components["schemas"]["RecordToSaveRequest"][];
        };
        SendCodeRequest: {
            /** Format: email */
            email: string;
        };
        SendMessageRequest: {
            /** Format: uuid */
            id: string;
            text: string;
            /** Format: date-time */
            sentAt: string;
            timeZone?: string;
            /**
             * Format: uuid
             * @description The last message on the sender's screen, of either role.
             */
            previousMessageId?: string | null;
        };
        SignInResult: {
            accessToken: string;
            refreshToken: string;
            user: components["schemas"]["User"];
        };
        /** @enum {string} */
        Skill: "money.record" | "money.debt" | "money.budget" | "money.split" | "money.query" | "english.daily" | "english.lookup" | "nutrition.record" | "nutrition.query" | "info.gold" | "info.fx" | "info.weather" | "info.digest" | "cards.draw" | "leisure.film" | "leisure.book" | "leisure.game" | "reminder.create" | "calendar.query" | "calendar.anniversary" | "journal.append" | "arithmetic" | "smalltalk" | "unknown";
        SkillChoiceAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "skillChoice";
            options: components["schemas"]["SkillOption"][];
            isUsed: boolean;
        };
        SkillOption: {
            skill: components["schemas"]["Skill"];
            label: string;
        };
        Split: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: int64 */
            total: number;
            mode: components["schemas"]["SplitMode"];
            members: components["schemas"]["SplitMember"][];
            payerIndex: number;
        };
        SplitMember: {
            name: string;
            /**
             * Format: int64
             * @description In equal mode, the server computes it.
             */
            share: number;
            /** @description Always true for the payer. */
            paid: boolean;
        };
        SplitMemberRequest: {
            name: string;
            /**
             * Format: int64
             * @description In equal mode, the server computes it.
             */
            share: number;
            /** @description Always true for the payer. */
            paid: boolean;
        };
        /** @enum {string} */
        SplitMode: "equal" | "custom";
        SplitPayload: {
            title: string;
            /** Format: int64 */
            total: number;
            mode: components["schemas"]["SplitMode"];
            members: components["schemas"]["SplitMember"][];
            payerIndex: number;
        };
        SplitPayloadRequest: {
            title: string;
            /** Format: int64 */
            total: number;
            mode: components["schemas"]["SplitMode"];
            members: components["schemas"]["SplitMemberRequest"][];
            payerIndex: number;
        };
        SplitPaymentRequest: {
            memberIndex: number;
            paid: boolean;
        };
        SplitPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "split";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["SplitPayload"];
        };
        SplitRequest: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: int64 */
            total: number;
            mode: components["schemas"]["SplitMode"];
            members: components["schemas"]["SplitMemberRequest"][];
            payerIndex: number;
        };
        /** @enum {string} */
        StorePlatform: "ios" | "android";
        StoredGame: {
            gameSave: components["schemas"]["GameSave"] | null;
        };
        /** @enum {string} */
        SubscriptionPlan: "monthly" | "yearly";
        /** @enum {string} */
        SubscriptionStatus: "pending" | "active" | "grace_period" | "billing_retry" | "paused" | "expired" | "revoked" | "replaced";
        /** @enum {string} */
        Tier: "free" | "premium";
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        Transaction: {
            /** Format: uuid */
            id: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["TransactionDirection"];
            category: components["schemas"]["Category"];
            note: string;
            /** Format: date */
            occurredOn: string;
            readonly source: components["schemas"]["TransactionSource"];
            /** Format: date-time */
            readonly createdAt: string;
        };
        /** @enum {string} */
        TransactionDirection: "in" | "out";
        /** @description The fields that the user edits, on a confirm card or in the form. */
        TransactionPayload: {
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["TransactionDirection"];
            category: components["schemas"]["Category"];
            note: string;
            /** Format: date */
            occurredOn: string;
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        TransactionPayloadRequest: {
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["TransactionDirection"];
            category: components["schemas"]["Category"];
            note?: string;
            /** Format: date */
            occurredOn: string;
        };
        TransactionPendingRecord: {
            /** Format: uuid */
            id: string;
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "transaction";
            state: components["schemas"]["PendingRecordState"];
            payload: components["schemas"]["TransactionPayload"];
        };
        /** @description The fields that the user edits, on a confirm card or in the form. */
        TransactionRequest: {
            /** Format: uuid */
            id: string;
            /** Format: int64 */
            amount: number;
            direction: components["schemas"]["TransactionDirection"];
            category: components["schemas"]["Category"];
            note?: string;
            /** Format: date */
            occurredOn: string;
        };
        /** @enum {string} */
        TransactionSource: "chat" | "photo" | "manual";
        TransactionSummary: {
            income: number;
            expense: number;
            transactionCount: number;
            /** @description Largest amount first. */
            categoryTotals: components["schemas"]["CategoryTotal"][];
            /** @description Newest day first. */
            dayTotals: components["schemas"]["DayTotal"][];
        };
        TransactionTotals: {
            income: number;
            expense: number;
            transactionCount: number;
        };
        UnpaidShare: {
            title: string;
            name: string;
            share: number;
        };
        Usage: {
            transactionCount: number;
            /** @description Null for Premium. */
            transactionLimit: number | null;
            photosToday: number;
            photoLimit: number;
        };
        User: {
            /** Format: uuid */
            readonly id: string;
            /** Format: email */
            readonly email: string;
            displayName: string;
            locale: components["schemas"]["Locale"];
            timeZone: string;
            readonly tier: components["schemas"]["Tier"];
            /** Format: date-time */
            readonly premiumUntil: string | null;
            /** Format: uuid */
            readonly billingAccountId: string;
            /** Format: date-time */
            readonly createdAt: string;
            readonly assistantKeys: components["schemas"]["AssistantKey"][];
        };
        VerifiedPurchase: {
            user: components["schemas"]["User"];
            entitlement: components["schemas"]["Entitlement"];
            /** @description The status of the submitted receipt's purchase. */
            purchaseStatus: components["schemas"]["SubscriptionStatus"];
        };
        VerifyCodeRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        VerifyPurchaseRequest: {
            platform: components["schemas"]["StorePlatform"];
            /** @description Apple's signed transaction or Google's purchase token. */
            receipt: string;
        };
        VocabularyAnswerRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            wordId: string;
            isKnown: boolean;
            /** Format: date-time */
            answeredAt: string;
        };
        VocabularyAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "vocabulary";
            entries: components["schemas"]["VocabularyEntry"][];
            isLesson: boolean;
        };
        VocabularyEntry: {
            word: string;
            partOfSpeech: components["schemas"]["PartOfSpeech"];
            meaning: string;
            example: string;
            /** @description The word as `example` spells it. */
            readonly exampleForm: string;
            translation: string;
        };
        VocabularyLesson: {
            summary: components["schemas"]["VocabularySummary"];
            words: components["schemas"]["VocabularyWord"][];
            reviews: components["schemas"]["VocabularyWord"][];
        };
        /** @enum {string} */
        VocabularyLevel: "beginner" | "intermediate" | "advanced";
        VocabularySettingsRequest: {
            level: components["schemas"]["VocabularyLevel"];
        };
        VocabularySummary: {
            level: components["schemas"]["VocabularyLevel"];
            remainingCount: number;
            dueCount: number;
            knownCount: number;
            streakDays: number;
            isLevelFinished: boolean;
        };
        VocabularyWord: {
            word: string;
            partOfSpeech: components["schemas"]["PartOfSpeech"];
            meaning: string;
            example: string;
            /** @description The word as `example` spells it. */
            readonly exampleForm: string;
            translation: string;
            /** Format: uuid */
            id: string;
            status: components["schemas"]["WordStatus"];
            /** Format: date */
            dueOn: string;
            /** Format: date-time */
            answeredAt: string | null;
        };
        Weather: {
            /** Format: date-time */
            fetchedAt: string;
            /** @description True when the latest fetch failed and this is the last good value. */
            hasFetchFailed: boolean;
            city: components["schemas"]["WeatherCity"];
            source: string;
            current: components["schemas"]["WeatherHour"];
            hours: components["schemas"]["WeatherHour"][];
            /** @description The first covers only its remaining hours. */
            days: components["schemas"]["WeatherDay"][];
        };
        WeatherAttachment: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            type: "weather";
            /** @description Null for the user's own city. */
            cityId: string | null;
            /** @description The days asked for. */
            dates: string[];
        };
        WeatherCity: {
            id: string;
            name: string;
            province: string;
            aliases: string[];
        };
        /** @enum {string} */
        WeatherCondition: "clear" | "partly_cloudy" | "cloudy" | "fog" | "light_rain" | "rain" | "heavy_rain" | "snow" | "thunderstorm";
        WeatherDay: {
            /** Format: date */
            date: string;
            condition: components["schemas"]["WeatherCondition"];
            /** Format: double */
            minTemperature: number;
            /** Format: double */
            maxTemperature: number;
            /**
             * Format: double
             * @description In millimetres.
             */
            precipitation: number;
        };
        WeatherHour: {
            /** Format: date-time */
            time: string;
            condition: components["schemas"]["WeatherCondition"];
            isNight: boolean;
            /**
             * Format: double
             * @description In °C.
             */
            temperature: number;
            /**
             * Format: double
             * @description In percent.
             */
            humidity: number;
        };
        /** @enum {string} */
        WordStatus: "new" | "known" | "review";
        Work: {
            id: string;
            title: string;
            author: string;
            year: number | null;
            synopsis: string;
            rating: components["schemas"]["WorkRating"] | null;
            url: string;
            sourceName: string;
        };
        WorkRating: {
            /** Format: double */
            value: number;
            scale: number;
        };
        Error: {
            /** @description A stable identifier in snake_case. */
            code: string;
            /** @description Text for the user, in their locale. */
            message: string;
            /** @description Messages by field path, such as `amount` or `members.0.name`. */
            fields?: {
                [key: string]: string[];
            };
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
    anniversariesList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedAnniversaryList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    anniversariesCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnniversaryRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Anniversary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    anniversariesRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this anniversary. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Anniversary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    anniversariesDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this anniversary. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    anniversariesPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this anniversary. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAnniversaryRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Anniversary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    authCodeCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendCodeRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    authLogoutCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    authRefreshCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    authVerifyCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyCodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    booksRetrieve: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogResult"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    budgetsList: {
        parameters: {
            query?: {
                /** @description The default is the user's current month. */
                month?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BudgetStatus"][];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    budgetsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BudgetRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Budget"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    budgetsDestroy: {
        parameters: {
            query?: {
                /** @description The default is the user's current month. */
                month?: string;
            };
            header?: never;
            path: {
                /** @description A UUID string identifying this budget. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cardDrawsList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedCardDrawList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cardDrawsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewCardDrawRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CardDraw"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cardDrawsTodayRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DailyCardDraws"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtRepaymentsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DebtRepaymentRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DebtRepayment"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtRepaymentsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this debt repayment. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedDebtList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DebtRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Debt"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this debt. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Debt"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this debt. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this debt. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedDebtRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Debt"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    debtsSummaryRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DebtSummary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deviceExchangesCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceExchangeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Exchange"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    digestRetrieve: {
        parameters: {
            query?: {
                /** @description Comma-separated NewsTopic values. The default is all of them. */
                topics?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Digest"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    dishesRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DishTable"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    filmsRetrieve: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogResult"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    gameSaveRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredGame"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    gameSaveUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GameSaveRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GameSave"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    healthRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    journalEntriesList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedJournalEntryList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    journalEntriesDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this journal entry. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    journalEntriesEditCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this journal entry. */
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JournalEditRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JournalEntry"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    journalEntriesAppendCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JournalAppendRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    marketRetrieve: {
        parameters: {
            query?: {
                kind?: components["schemas"]["MarketKind"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Market"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mePartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedUserRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meAssistantsUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ActiveAssistantsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    meUsageRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Usage"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedMealList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MealRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Meal"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this meal. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Meal"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this meal. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this meal. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMealRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Meal"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    mealsWeekRetrieve: {
        parameters: {
            query?: {
                /** @description The last of the seven days. The default is the user's current date. */
                until?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealWeek"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    messagesList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedMessageList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    messagesCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendMessageRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Exchange"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    messagesRerouteCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RerouteRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Exchange"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pendingRecordsCancelCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordIdsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Decision"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pendingRecordsSaveCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SaveRecordsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Decision"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pendingRecordsUndoCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordIdsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Decision"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    photosCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUploadRequest"];
                "application/json": components["schemas"]["IdempotencyKeyRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoResult"];
                };
            };
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PendingPhoto"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    photosRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": Blob;
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedReminderList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this reminder. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this reminder. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this reminder. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedReminderRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindersFireCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this reminder. */
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderOccurrenceRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedSplitList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SplitRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Split"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this split. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Split"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this split. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this split. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedSplitRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Split"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    splitsPaymentCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this split. */
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SplitPaymentRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Split"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    subscriptionRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    subscriptionVerifyCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyPurchaseRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerifiedPurchase"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsList: {
        parameters: {
            query?: {
                category?: components["schemas"]["Category"];
                cursor?: string;
                direction?: components["schemas"]["TransactionDirection"];
                limit?: number;
                /** @description Without it, every month is included. */
                month?: string;
                /** @description Word prefixes of the note, ignoring case and diacritics, or an amount. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedTransactionList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransactionRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transaction"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this transaction. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transaction"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsDestroy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this transaction. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsPartialUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this transaction. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedTransactionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transaction"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsRestoreCreate: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description A UUID string identifying this transaction. */
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Transaction"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsExportRetrieve: {
        parameters: {
            query?: {
                category?: components["schemas"]["Category"];
                direction?: components["schemas"]["TransactionDirection"];
                /** @description Without it, every month is included. */
                month?: string;
                /** @description Word prefixes of the note, ignoring case and diacritics, or an amount. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": Blob;
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsSummaryRetrieve: {
        parameters: {
            query?: {
                category?: components["schemas"]["Category"];
                direction?: components["schemas"]["TransactionDirection"];
                /** @description Without it, every month is included. */
                month?: string;
                /** @description Word prefixes of the note, ignoring case and diacritics, or an amount. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionSummary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transactionsTotalsRetrieve: {
        parameters: {
            query?: {
                category?: components["schemas"]["Category"];
                direction?: components["schemas"]["TransactionDirection"];
                /** @description Without it, every month is included. */
                month?: string;
                /** @description Word prefixes of the note, ignoring case and diacritics, or an amount. */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TransactionTotals"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    vocabularyAnswersCreate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VocabularyAnswerRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabularyWord"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    vocabularyHistoryList: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaginatedVocabularyWordList"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    vocabularyLessonRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabularyLesson"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    vocabularySettingsUpdate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VocabularySettingsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabularyLesson"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    vocabularySummaryRetrieve: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VocabularySummary"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    weatherRetrieve: {
        parameters: {
            query?: {
                /** @description An id of /weather/cities. */
                city?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Weather"];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    weatherCitiesList: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeatherCity"][];
                };
            };
            /** @description Any 4xx or 5xx response. */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
