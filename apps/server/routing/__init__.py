"""Maps the text of a chat message to a skill and its fields. Imports nothing from Django."""
