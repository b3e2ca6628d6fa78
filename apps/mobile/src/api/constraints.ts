// Generated from apps/server/openapi.yaml by `npm run generate:api`. Do not edit.

export const constraints = {
  "PatchedUserRequest": {
    "displayName": {
      "maxLength": 50
    }
  },
  "SendCodeRequest": {
    "email": {
      "maxLength": 254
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
  }
} as const;
