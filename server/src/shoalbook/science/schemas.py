from shoalbook.schemas import ApiModel


class ScienceSummary(ApiModel):
    """What the archive would hold now."""

    occurrence_count: int
    species_count: int
    contributor_count: int
    # Entries of sharing users that are left out because their species is free text.
    free_text_entry_count: int
