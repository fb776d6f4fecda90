import pytest

from mini_apps.generation.document import (
    BASE_CSS,
    add_base_stylesheet,
    extract_document,
    read_title,
    remove_base_stylesheet,
)
from mini_apps.tests.documents import make_document

DOCUMENT = make_document()


@pytest.mark.parametrize(
    "answer",
    [
        DOCUMENT,
        f"```html\n{DOCUMENT}\n```",
        f"Here is your <html> file:\n{DOCUMENT}\nEnjoy!",
    ],
)
def test_extract_document_drops_surrounding_text(answer):
    assert extract_document(answer) == DOCUMENT


def test_extract_document_reads_past_an_end_tag_inside_a_script():
    document = make_document("<script>const tag = '</html>';</script>")

    assert extract_document(document) == document


def test_extract_document_returns_none_without_a_root():
    assert extract_document("<body><h1>Habits</h1></body>") is None


def test_read_title_decodes_entities_and_collapses_white_space():
    assert read_title(make_document(title=" Salt &amp;\n Pepper ")) == "Salt & Pepper"


@pytest.mark.parametrize("start", ["<html>", '<html lang="en">\n<head>', "<HTML><HEAD>"])
def test_base_stylesheet_precedes_the_styles_of_the_app(start):
    html = add_base_stylesheet(f"{start}<style>.own {{}}</style></html>")

    assert html.index(BASE_CSS) < html.index(".own")


def test_remove_base_stylesheet_restores_the_source():
    assert remove_base_stylesheet(add_base_stylesheet(DOCUMENT)) == DOCUMENT
