from assistant.markdown import escape_markdown


def test_escape_markdown_keeps_links_and_line_breaks_out_of_a_reply():
    assert escape_markdown("[Lamp](x)\n*2*") == r"\[Lamp\](x) \*2\*"
