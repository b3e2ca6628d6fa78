"""The grammar of money.record sentences."""
