PUBLIC_OPERATIONS = [
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/logout",
]
