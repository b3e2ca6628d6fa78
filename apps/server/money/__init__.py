"""The records of the money assistant, with one package per resource."""
