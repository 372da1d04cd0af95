def to_camel_case(snake_case_name: str) -> str:
    first_word, *other_words = snake_case_name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def to_snake_case(camel_case_name: str) -> str:
    return "".join(f"_{letter.lower()}" if letter.isupper() else letter for letter in camel_case_name)
