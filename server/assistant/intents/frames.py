from dataclasses import dataclass
from pathlib import Path

from hassil import Intents, recognize_all
from hassil.models import MatchEntity

# Wildcard matching is roughly quadratic in the length of the text.
MAX_SENTENCE_LENGTH = 200

INTENTS = Intents.from_files([Path(__file__).with_name("sentences.yaml")])

Slots = dict[str, str]


@dataclass(frozen=True)
class Frame:
    """One way in which a template of sentences.yaml covers a whole sentence."""

    intent_name: str
    slots: Slots


def recognize_frames(text: str) -> list[Frame]:
    """Return every frame of `text`, starting with the one that captures the most text."""
    if len(text) > MAX_SENTENCE_LENGTH or "\n" in text.strip():
        return []

    sentence = " ".join(text.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'").split())
    frames = [
        Frame(
            intent_name=result.intent.name,
            slots={name: read_slot(entity, sentence) for name, entity in result.entities.items()},
        )
        for result in recognize_all(sentence, INTENTS)
        # "Lamp on" is a command, but "lamp on?" is a question.
        if not (sentence.endswith("?") and "is_verbless" in (result.intent_metadata or {}))
    ]
    return sorted(frames, key=lambda frame: sum(map(len, frame.slots.values())), reverse=True)


def read_slot(entity: MatchEntity, sentence: str) -> str:
    if entity.text_span is None:
        return str(entity.value)

    # `entity.value` has lost its commas and periods.
    start, end = entity.text_span
    return sentence[start:end].strip()
