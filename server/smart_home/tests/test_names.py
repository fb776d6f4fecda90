from smart_home.names import split_name


def test_split_name_reads_a_two_word_number():
    assert split_name("Lamp twenty-one") == split_name("Lamp 21")
