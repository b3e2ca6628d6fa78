def get_access(client):
    """Return the tier, the status, and the day of premiumUntil, as the API reports them."""
    user = client.get("/me").json()
    status = client.get("/subscription").json()["status"]
    return user["tier"], status, user["premiumUntil"] and user["premiumUntil"][:10]
