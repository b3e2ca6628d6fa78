from cards.content import CardDeck, CardDefinition, load_deck
from routing.text import build_item_key


def find_named_card(*, text: str, deck: CardDeck) -> CardDefinition | None:
    """Return the card whose name, in any locale, is the longest one in text."""
    padded_text = f" {build_item_key(text)} "
    cards_by_name = {
        build_item_key(name).removeprefix("the "): card
        for card in load_deck(deck).values()
        for name in _list_names(card)
    }
    matching_names = [name for name in cards_by_name if f" {name} " in padded_text]
    return cards_by_name[max(matching_names, key=len)] if matching_names else None


def _list_names(card: CardDefinition) -> list[str]:
    """Return the card's names. A pip card also has them with a digit: "3 of Cups"."""
    names = list(card.name.values())
    if pip_count := card.face.get("pip_count"):
        return [*names, *(f"{pip_count} {name.partition(' ')[2]}" for name in names)]
    return names
