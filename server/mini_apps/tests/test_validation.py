import pytest

from mini_apps.generation.validation import MAX_DEFECT_COUNT, find_defects
from mini_apps.tests.documents import make_document


@pytest.mark.parametrize(
    "body",
    [
        "<script>const name = user?.name ?? 'none'; class Timer { #id = 1; }</script>",
        '<script type="module">await Promise.resolve();</script>',
        '<script type="application/json">{"a": 1, "b": 2}</script>',
        "<script>while (true) {}</script>",
        "<script>document.createElementNS('http://www.w3.org/2000/svg', 'g');</script>",
        "<script>// Grey out the rest of the week\nconst copy = [...days];</script>",
        "<script>// The streak stays unchanged on rest days\n</script>",
        '<button onclick="save(); return false // done">Save</button>',
        '<a href="#stats">Stats</a><img src="data:image/png;base64,AAAA">',
        '<svg xmlns="http://www.w3.org/2000/svg"><rect fill="url(#fade)"/></svg>',
        '<input placeholder="https://example.com">',
    ],
)
def test_working_app_has_no_defect(body):
    assert find_defects(make_document(body)) == []


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        ("<script>function save( {</script>", "does not parse"),
        ("<script>let count; let count;</script>", "does not parse"),
        ("<script>render(<App />);</script>", "does not parse"),
        ("<script type=module>import chart from './chart.js';</script>", "does not parse"),
        ('<button onclick="save(">Save</button>', "does not parse"),
        ('<script src="https://example.com/chart.js"></script>', "external resource"),
        ('<img src="logo.png">', "external resource"),
        ('<a href="//example.com">More</a>', "external resource"),
        ("<style>@import 'fonts.css';</style>", "external resource"),
        ("<p style='background: url(https://example.com/a.png)'></p>", "external resource"),
        ("<script>fetch(address);</script>", "external resource"),
        ("<script>image.src = 'https://example.com/a.png';</script>", "external resource"),
        ("<script>new RTCPeerConnection();</script>", "external resource"),
        ("<iframe></iframe>", "does not support"),
        ('<link rel="preconnect">', "does not support"),
        ('<meta http-equiv="Refresh" content="0">', "does not support"),
        ('<input type="FILE">', "does not support"),
        ("<script>// ... rest of the code unchanged\n</script>", "missing code"),
        ("<script>function save() {\n// ...\n}</script>", "missing code"),
        ("<style>/* existing styles */</style>", "missing code"),
        ("<!-- The markup remains the same -->", "missing code"),
    ],
)
def test_defect_is_reported(body, expected_text):
    [defect] = find_defects(make_document(body))

    assert expected_text in defect


def test_truncated_document_is_reported():
    [defect] = find_defects(make_document().removesuffix("</body></html>"))

    assert "truncated" in defect


def test_deeply_nested_script_is_reported():
    [defect] = find_defects(make_document(f"<script>{'(' * 100_000}</script>"))

    assert "does not parse" in defect


def test_defect_count_is_bounded():
    assert len(find_defects(make_document('<img src="a.png">' * 100))) == MAX_DEFECT_COUNT
