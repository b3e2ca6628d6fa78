"""The settings of one feature each."""
