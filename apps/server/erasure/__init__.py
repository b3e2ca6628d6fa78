"""Deletes an account: ends access at once, then erases its rows and photos."""
