import pytest
from hypothesis import given, settings, strategies

from mini_apps.generation.edits import Edit, InvalidEditError, apply_edits, parse_edits
from mini_apps.tests.documents import make_edit

CODE = strategies.text(alphabet="ab \n\\1$.*{}é", max_size=30)
REPETITIVE_TEXT = strategies.text(alphabet="ab", min_size=1, max_size=8)


def test_parse_edits_ignores_fences_and_sentences():
    answer = f"Here you go:\n```\n{make_edit('a', 'b')}```\nAnd:\n{make_edit('c', 'd')}Done."

    assert parse_edits(answer) == [Edit("a", "b"), Edit("c", "d")]


def test_parse_edits_reads_a_deletion():
    assert parse_edits("<<<<<<< SEARCH\nold\n=======\n>>>>>>> REPLACE") == [Edit("old", "")]


@pytest.mark.parametrize(
    "answer",
    [
        "I changed the colours.",
        make_edit("a", "b") + "<<<<<<< SEARCH\nc\n=======\ntrunc",
        "<<<<<<< SEARCH\na\n>>>>>>> REPLACE",
        make_edit("a", "b\n=======\nc"),
    ],
    ids=["no edit", "truncated second edit", "no divider", "two dividers"],
)
def test_parse_edits_rejects_a_malformed_answer(answer):
    with pytest.raises(InvalidEditError):
        parse_edits(answer)


def test_apply_edits_applies_each_edit_to_the_previous_result():
    assert apply_edits("one", [Edit("one", "two"), Edit("two", "three")]) == "three"


@pytest.mark.parametrize("search", ["missing", "b", "aa", ""])
def test_apply_edits_rejects_a_search_without_exactly_one_match(search):
    with pytest.raises(InvalidEditError):
        apply_edits("aaa b b", [Edit(search, "x")])


@given(prefix=CODE, search=CODE, replacement=CODE, suffix=CODE)
def test_an_edit_changes_only_its_match(prefix, search, replacement, suffix):
    unique_search = f"[{search}]"
    edits = parse_edits(make_edit(unique_search, replacement))

    assert apply_edits(prefix + unique_search + suffix, edits) == prefix + replacement + suffix


@settings(max_examples=500)
@given(source=REPETITIVE_TEXT, search=REPETITIVE_TEXT)
def test_an_edit_applies_if_and_only_if_it_matches_once(source, search):
    match_count = sum(source.startswith(search, index) for index in range(len(source)))

    try:
        was_applied = "!" in apply_edits(source, [Edit(search, "!")])
    except InvalidEditError:
        was_applied = False

    assert was_applied == (match_count == 1)
