"""Suggests a zone type for an agency's designation. The admin confirms every suggestion."""

import re

from shoalbook.zones.models import ZoneType

# The first match wins. The abbreviations are California's; the numerals are IUCN categories.
DESIGNATION_PATTERNS = (
    (ZoneType.RESTRICTED, r"not no take|partial(ly)? .*"),
    (ZoneType.SEASONAL, r"season\w*|spawning|temporary"),
    (
        ZoneType.NO_TAKE,
        r"no ?take|no (fishing|entry)|(?<!recreational )reserves?|preservation|closed|closure"
        r"|national park|fully protected|smr|fmr|^(ia|ib|ii)$",
    ),
    (
        ZoneType.RESTRICTED,
        r"restricted|conservation|habitat|buffer|research|marine park|recreational"
        r"|smca|fmca|smp|smrma|^(iii|iv)$",
    ),
    (ZoneType.GENERAL, r"general|multiple use|^(v|vi)$"),
)


def suggest_zone_type(designation: str) -> ZoneType | None:
    words = re.sub(r"[\W_]+", " ", designation.lower()).strip()
    for zone_type, pattern in DESIGNATION_PATTERNS:
        if re.search(rf"\b({pattern})\b", words):
            return zone_type
    return None
