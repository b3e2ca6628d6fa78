"""Commands that run routing without Django or a database."""
