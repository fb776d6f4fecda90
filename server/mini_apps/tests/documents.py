def make_document(body="<h1>Habits</h1>", title="Habit Tracker"):
    return f"<!doctype html>\n<html><head><title>{title}</title></head><body>{body}</body></html>"


def make_edit(search, replacement):
    return f"<<<<<<< SEARCH\n{search}\n=======\n{replacement}\n>>>>>>> REPLACE\n"
