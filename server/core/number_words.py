from collections.abc import Iterable

SMALL_NUMBER_WORDS = (
    *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen"),
    "nineteen",
)
TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")

VALUES_BY_WORD = {
    **{word: value for value, word in enumerate(SMALL_NUMBER_WORDS)},
    **{word: tens * 10 for tens, word in enumerate(TENS_WORDS, start=2)},
}


def replace_number_words(words: Iterable[str]) -> list[str]:
    """Replace lower-case number words up to 99: ["lamp", "twenty", "one"] gives ["lamp", "21"]."""
    output_words: list[str] = []
    previous_word = ""

    for word in words:
        value = VALUES_BY_WORD.get(word)
        if value is None:
            output_words.append(word)
        elif previous_word in TENS_WORDS and value in range(1, 10):
            output_words[-1] = str(VALUES_BY_WORD[previous_word] + value)
        else:
            output_words.append(str(value))
        previous_word = word

    return output_words
