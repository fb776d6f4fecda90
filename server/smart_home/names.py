"""Normalises device and area names, so that typed, spoken and hub spellings compare equal."""

import re
import unicodedata
from functools import lru_cache

from core.number_words import replace_number_words
from smart_home.types import Device, Domain

# Matching reads every name of a home on each request.
_CACHE_SIZE = 16_384

_WORD_PATTERN = re.compile(r"\d+|[^\W\d_]+")
_APOSTROPHE_OR_ACCENT_PATTERN = re.compile("['\u2019\u0300-\u036f]")
_PLURAL_SUFFIX_PATTERN = re.compile(r"(?<=ch|sh)es$|(?<=\w\w[^s])s$")

_STOP_WORDS = frozenset({"the", "my", "our", "in", "of"})
_CANONICAL_WORDS = {"lighting": "lights"}

_TYPE_NAMES_BY_DEVICE_CLASS = {"garage": "garage door", "outlet": "outlet plug socket"}


@lru_cache(maxsize=_CACHE_SIZE)
def split_name(text: str) -> tuple[str, ...]:
    """Return the lower-case words of `text`: "My Lamp Two" gives ("lamp", "2")."""
    return split_words(text)


def split_words(text: str) -> tuple[str, ...]:
    """Do what `split_name` does without caching, for text as long as a message."""
    folded_text = unicodedata.normalize("NFKD", text).casefold()
    words = _WORD_PATTERN.findall(_APOSTROPHE_OR_ACCENT_PATTERN.sub("", folded_text))
    return tuple(
        _CANONICAL_WORDS.get(word, word)
        for word in replace_number_words(words)
        if word not in _STOP_WORDS
    )


def remove_plural_suffix(word: str) -> str:
    return _PLURAL_SUFFIX_PATTERN.sub("", word)


@lru_cache(maxsize=_CACHE_SIZE)
def get_terms(text: str) -> frozenset[str]:
    """Return the words of `text` without their order or plural suffixes."""
    return frozenset(remove_plural_suffix(word) for word in split_name(text))


def list_names(device: Device) -> list[str]:
    return [device.name, *device.aliases]


def list_area_names(device: Device) -> list[str]:
    return [device.area, *device.area_aliases] if device.area else []


def get_type_terms(device: Device) -> frozenset[str]:
    """Return the terms for the kind of device, such as "light" or "cover" and "curtain"."""
    return _get_type_terms(device.domain, device.device_class or "")


def get_all_terms(device: Device) -> frozenset[str]:
    """Return the terms of the device's names, area names and type."""
    names = " ".join(list_names(device) + list_area_names(device))
    return get_terms(names) | get_type_terms(device)


@lru_cache(maxsize=256)
def _get_type_terms(domain: str, device_class: str) -> frozenset[str]:
    class_terms = get_terms(_TYPE_NAMES_BY_DEVICE_CLASS.get(device_class, device_class))
    return class_terms if domain == Domain.OTHER else class_terms | get_terms(domain)
