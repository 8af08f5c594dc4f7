"""Reference codes: the only handle that a sender keeps on a report."""

import re
import secrets

# Without characters that are mistaken for each other: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V, and G.
REF_CODE_ALPHABET = "34679ACDEFHJKMNPQRTWXY"
REF_CODE_LENGTH = 8


def generate_ref_code() -> str:
    return "".join(secrets.choice(REF_CODE_ALPHABET) for _ in range(REF_CODE_LENGTH))


def normalise_ref_code(text: str) -> str:
    """Remove case, whitespace and hyphens, including those that phone keyboards substitute."""
    return re.sub(r"[\s\-\u2010-\u2015]", "", text).upper()
