// Generated from apps/server/openapi.yaml by `npm run generate:api`. Do not edit.

export const constraints = {
  "Anniversary": {
    "name": {
      "maxLength": 100
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    },
    "leadDays": {
      "maximum": 30,
      "minimum": 0
    }
  },
  "AnniversaryPayload": {
    "name": {
      "maxLength": 100
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    },
    "leadDays": {
      "maximum": 30,
      "minimum": 0
    }
  },
  "AnniversaryPayloadRequest": {
    "name": {
      "maxLength": 100
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    },
    "leadDays": {
      "maximum": 30,
      "minimum": 0
    }
  },
  "AnniversaryRequest": {
    "name": {
      "maxLength": 100
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    },
    "leadDays": {
      "maximum": 30,
      "minimum": 0
    }
  },
  "ArithmeticAttachment": {
    "expression": {
      "maxLength": 500
    }
  },
  "Budget": {
    "monthlyLimit": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "BudgetPayload": {
    "monthlyLimit": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "BudgetPayloadRequest": {
    "monthlyLimit": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "BudgetRequest": {
    "monthlyLimit": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "Debt": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtPayload": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtPayloadRequest": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtRepayment": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtRepaymentPayload": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtRepaymentPayloadRequest": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtRepaymentRequest": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DebtRequest": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "DeviceExchangeRequest": {
    "text": {
      "maxLength": 2000
    }
  },
  "DeviceReplyRequest": {
    "text": {
      "maxLength": 2000
    },
    "calculation": {
      "maxLength": 500
    }
  },
  "GameInventory": {
    "daisy": {
      "minimum": 0
    },
    "rose": {
      "minimum": 0
    },
    "tulip": {
      "minimum": 0
    },
    "lotus": {
      "minimum": 0
    },
    "apricot": {
      "minimum": 0
    },
    "orchid": {
      "minimum": 0
    }
  },
  "GameInventoryRequest": {
    "daisy": {
      "minimum": 0
    },
    "rose": {
      "minimum": 0
    },
    "tulip": {
      "minimum": 0
    },
    "lotus": {
      "minimum": 0
    },
    "apricot": {
      "minimum": 0
    },
    "orchid": {
      "minimum": 0
    }
  },
  "GameSave": {
    "moveCount": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "coins": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "level": {
      "maximum": 32767,
      "minimum": 0
    },
    "progress": {
      "maxLength": 8000
    }
  },
  "GameSaveRequest": {
    "moveCount": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "coins": {
      "maximum": 2147483647,
      "minimum": 0
    },
    "level": {
      "maximum": 32767,
      "minimum": 0
    },
    "progress": {
      "maxLength": 8000
    }
  },
  "JournalAppendRequest": {
    "text": {
      "maxLength": 20000
    }
  },
  "JournalEditRequest": {
    "text": {
      "maxLength": 20000
    },
    "baseVersion": {
      "minimum": 0
    }
  },
  "Meal": {
    "items": {
      "maxItems": 20,
      "minItems": 1
    }
  },
  "MealItem": {
    "dishKey": {
      "maxLength": 80
    },
    "name": {
      "maxLength": 80
    },
    "quantity": {
      "maximum": 50,
      "minimum": 0.01
    },
    "servingKcal": {
      "maximum": 5000,
      "minimum": 0
    }
  },
  "MealItemRequest": {
    "dishKey": {
      "maxLength": 80
    },
    "name": {
      "maxLength": 80
    },
    "quantity": {
      "maximum": 50,
      "minimum": 0.01
    },
    "servingKcal": {
      "maximum": 5000,
      "minimum": 0
    }
  },
  "MealPayload": {
    "items": {
      "maxItems": 20,
      "minItems": 1
    },
    "alternatives": {
      "maxItems": 20
    }
  },
  "MealPayloadRequest": {
    "items": {
      "maxItems": 20,
      "minItems": 1
    },
    "alternatives": {
      "maxItems": 20
    }
  },
  "MealRequest": {
    "items": {
      "maxItems": 20,
      "minItems": 1
    }
  },
  "PatchedAnniversaryRequest": {
    "name": {
      "maxLength": 100
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    },
    "leadDays": {
      "maximum": 30,
      "minimum": 0
    }
  },
  "PatchedDebtRequest": {
    "counterparty": {
      "maxLength": 80
    },
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    }
  },
  "PatchedMealRequest": {
    "items": {
      "maxItems": 20,
      "minItems": 1
    }
  },
  "PatchedReminderRequest": {
    "text": {
      "maxLength": 200
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    }
  },
  "PatchedSplitRequest": {
    "title": {
      "maxLength": 120
    },
    "total": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "members": {
      "maxItems": 50,
      "minItems": 2
    },
    "payerIndex": {
      "maximum": 32767,
      "minimum": 0
    }
  },
  "PatchedTransactionRequest": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "PatchedUserRequest": {
    "displayName": {
      "maxLength": 50
    }
  },
  "RecordIdsRequest": {
    "ids": {
      "maxItems": 100
    }
  },
  "Reminder": {
    "text": {
      "maxLength": 200
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    }
  },
  "ReminderPayload": {
    "text": {
      "maxLength": 200
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    }
  },
  "ReminderPayloadRequest": {
    "text": {
      "maxLength": 200
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    }
  },
  "ReminderRequest": {
    "text": {
      "maxLength": 200
    },
    "lunarDay": {
      "maximum": 30,
      "minimum": 1
    },
    "lunarMonth": {
      "maximum": 12,
      "minimum": 1
    }
  },
  "SaveRecordsRequest": {
    "records": {
      "maxItems": 100
    }
  },
  "SendCodeRequest": {
    "email": {
      "maxLength": 254
    }
  },
  "SendMessageRequest": {
    "text": {
      "maxLength": 2000
    }
  },
  "Split": {
    "title": {
      "maxLength": 120
    },
    "total": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "members": {
      "maxItems": 50,
      "minItems": 2
    },
    "payerIndex": {
      "maximum": 32767,
      "minimum": 0
    }
  },
  "SplitMember": {
    "name": {
      "maxLength": 80
    },
    "share": {
      "maximum": 1000000000000,
      "minimum": 0
    }
  },
  "SplitMemberRequest": {
    "name": {
      "maxLength": 80
    },
    "share": {
      "maximum": 1000000000000,
      "minimum": 0
    }
  },
  "SplitPayload": {
    "title": {
      "maxLength": 120
    },
    "total": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "members": {
      "maxItems": 50,
      "minItems": 2
    },
    "payerIndex": {
      "maximum": 32767,
      "minimum": 0
    }
  },
  "SplitPayloadRequest": {
    "title": {
      "maxLength": 120
    },
    "total": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "members": {
      "maxItems": 50,
      "minItems": 2
    },
    "payerIndex": {
      "maximum": 32767,
      "minimum": 0
    }
  },
  "SplitPaymentRequest": {
    "memberIndex": {
      "minimum": 0
    }
  },
  "SplitRequest": {
    "title": {
      "maxLength": 120
    },
    "total": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "members": {
      "maxItems": 50,
      "minItems": 2
    },
    "payerIndex": {
      "maximum": 32767,
      "minimum": 0
    }
  },
  "Transaction": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "TransactionPayload": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "TransactionPayloadRequest": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "TransactionRequest": {
    "amount": {
      "maximum": 1000000000000,
      "minimum": 1
    },
    "note": {
      "maxLength": 500
    }
  },
  "Usage": {
    "transactionLimit": {
      "maximum": 1000
    },
    "photoLimit": {
      "maximum": 15,
      "minimum": 1
    }
  },
  "User": {
    "displayName": {
      "maxLength": 50
    }
  },
  "VerifyCodeRequest": {
    "email": {
      "maxLength": 254
    },
    "code": {
      "maxLength": 6
    }
  },
  "VerifyPurchaseRequest": {
    "receipt": {
      "maxLength": 20000
    }
  }
} as const;
