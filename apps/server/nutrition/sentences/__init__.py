"""The grammar of meal sentences: segments, then items, then meals with their times."""
