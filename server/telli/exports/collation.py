TURKISH_ALPHABET = "abcçdefgğhıijklmnoöpqrsştuüvwxyz"
BASE_LETTERS = str.maketrans("IİÂâÎîÛû", "ıiaaiiuu")


def build_sort_key(name: str) -> list[tuple[int, str]]:
    """Order by the Turkish alphabet. Spaces, digits and other characters come first."""
    letters = name.translate(BASE_LETTERS).lower()
    return [(TURKISH_ALPHABET.find(letter), letter) for letter in letters]
