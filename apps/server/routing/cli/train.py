"""Builds the skill model's cache file, unless the current one exists."""

import sys

from routing.classifier.storage import build_model_path, load_or_train_model


def main() -> None:
    load_or_train_model()
    path = build_model_path()
    if not path.exists():
        sys.exit(f"The skill model was not written to {path}")
    sys.stdout.write(f"Skill model: {path}\n")


if __name__ == "__main__":
    main()
