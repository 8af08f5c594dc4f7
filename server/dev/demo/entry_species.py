"""What the demo's people catch and see. IDs are those of the bundled species table."""

from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class SpeciesProfile:
    species_id: int
    # Twelve totals that end with this month or, if `is_seasonal`, run from January to December.
    monthly_counts: tuple[int, ...]
    is_seasonal: bool = False
    max_entry_count: int = 1
    notes: tuple[str, ...] = ()
    photo_name: str | None = None


@dataclass(frozen=True, kw_only=True)
class CatchProfile(SpeciesProfile):
    length_range_cm: tuple[float, float]
    # Weight in kg is this factor times the cube of the length in metres.
    weight_factor: float
    gear: str = "Rod and line"
    # Where it is set, every third catch is shorter, and released.
    min_length_cm: float | None = None


@dataclass(frozen=True, kw_only=True)
class SightingProfile(SpeciesProfile):
    behaviours: tuple[str, ...]
    distance_range_m: tuple[int, int] = (20, 120)


CATCH_PROFILES = (
    CatchProfile(  # Kelp bass: rising.
        species_id=282054,
        monthly_counts=(1, 1, 2, 2, 3, 4, 6, 7, 9, 11, 13, 14),
        max_entry_count=3,
        length_range_cm=(36, 48),
        weight_factor=14,
        min_length_cm=35.6,
        photo_name="fish",
        notes=(
            "On the outside edge of the kelp, just as the current picked up.",
            "Brown swimbait, slow retrieve.",
            "Plenty of small ones about again.",
            "Water clear and green. They were right under the canopy.",
            "Bit for twenty minutes at slack tide, then nothing.",
        ),
    ),
    CatchProfile(  # California halibut: falling.
        species_id=275809,
        monthly_counts=(4, 4, 3, 3, 2, 2, 1, 1, 0, 1, 0, 0),
        max_entry_count=2,
        length_range_cm=(57, 82),
        weight_factor=10.5,
        min_length_cm=55.9,
        notes=("Drifting live sardine over the sand.", "Long drift for one bite."),
    ),
    CatchProfile(  # California sheephead: steady.
        species_id=1702292,
        monthly_counts=(2, 2, 1, 2, 2, 2, 1, 2, 2, 2, 1, 2),
        max_entry_count=2,
        length_range_cm=(33, 55),
        weight_factor=18,
        notes=("Squid strip on the reef, 18 m.", "Big male, black head and a red band."),
    ),
    CatchProfile(  # Vermilion rockfish.
        species_id=274820,
        monthly_counts=(0, 0, 0, 2, 2, 2, 0, 2, 2, 2, 2, 0),
        is_seasonal=True,
        max_entry_count=2,
        length_range_cm=(34, 52),
        weight_factor=16,
        notes=("Deep stones, 70 m.",),
    ),
    CatchProfile(  # Lingcod.
        species_id=240745,
        monthly_counts=(0, 0, 0, 1, 1, 0, 0, 0, 1, 1, 1, 0),
        is_seasonal=True,
        length_range_cm=(58, 80),
        weight_factor=9,
        min_length_cm=55.9,
        notes=("Followed a rockfish all the way up.",),
    ),
    CatchProfile(  # White seabass: too few months for a trend.
        species_id=278535,
        monthly_counts=(0, 0, 0, 0, 1, 1, 0, 0, 0, 0, 0, 0),
        is_seasonal=True,
        length_range_cm=(85, 115),
        weight_factor=8.5,
        notes=("Over the squid bed at first light. Shared it round the dock.",),
    ),
    CatchProfile(  # Yellowtail.
        species_id=218436,
        monthly_counts=(0, 0, 0, 0, 0, 0, 1, 2, 1, 0, 0, 0),
        is_seasonal=True,
        length_range_cm=(68, 95),
        weight_factor=12,
        notes=("Under a drifting kelp paddy.",),
    ),
    CatchProfile(  # Pacific chub mackerel: steady.
        species_id=127022,
        monthly_counts=(8, 0, 9, 0, 7, 0, 10, 0, 8, 0, 9, 6),
        max_entry_count=10,
        length_range_cm=(24, 33),
        weight_factor=9.5,
        gear="Handline",
        notes=("Bait for the day.",),
    ),
    CatchProfile(  # Ocean whitefish.
        species_id=276217,
        monthly_counts=(0, 3, 0, 0, 2, 0, 0, 3, 0, 0, 2, 0),
        max_entry_count=3,
        length_range_cm=(32, 48),
        weight_factor=11,
    ),
    CatchProfile(  # California spiny lobster.
        species_id=382898,
        monthly_counts=(2, 1, 0, 0, 0, 0, 0, 0, 0, 4, 3, 2),
        is_seasonal=True,
        max_entry_count=4,
        length_range_cm=(26, 33),
        weight_factor=34,
        gear="By hand",
        notes=("Free dive along the ledge. Left the ones with eggs.",),
    ),
    CatchProfile(  # Red rock crab.
        species_id=440382,
        monthly_counts=(0, 0, 4, 0, 0, 0, 5, 0, 0, 0, 0, 3),
        max_entry_count=5,
        length_range_cm=(12, 16),
        weight_factor=160,
        gear="Trap",
        photo_name="crustacean",
        notes=("Two-hour soak with mackerel heads.",),
    ),
)

SIGHTING_PROFILES = (
    SightingProfile(  # Common dolphin: steady.
        species_id=137094,
        monthly_counts=(40, 55, 35, 60, 45, 50, 40, 60, 35, 50, 45, 55),
        max_entry_count=60,
        behaviours=("Travelling", "Feeding", "Socialising", "With young"),
        photo_name="dolphin",
        notes=("Rode the bow for ten minutes.", "Working a bait ball with the pelicans."),
    ),
    SightingProfile(  # Humpback whale: rising.
        species_id=137092,
        monthly_counts=(0, 0, 1, 0, 1, 1, 2, 2, 3, 3, 4, 4),
        max_entry_count=4,
        behaviours=("Feeding", "Breaching", "Travelling"),
        distance_range_m=(150, 600),
        photo_name="whale",
        notes=("Cut the engine and watched.", "White scar on the left fluke. Seen it before?"),
    ),
    SightingProfile(  # California sea lion: falling.
        species_id=255003,
        monthly_counts=(24, 22, 18, 0, 15, 12, 0, 9, 6, 0, 4, 3),
        max_entry_count=24,
        behaviours=("Resting", "Socialising"),
        photo_name="seal",
        notes=("Fewer than last time.", "Noisy as ever."),
    ),
    SightingProfile(  # Gray whale.
        species_id=137112,
        monthly_counts=(3, 2, 4, 2, 0, 0, 0, 0, 0, 0, 0, 1),
        is_seasonal=True,
        max_entry_count=4,
        behaviours=("Travelling",),
        distance_range_m=(200, 800),
        notes=("Three blows, then a long dive.",),
    ),
    SightingProfile(  # Blue whale.
        species_id=137090,
        monthly_counts=(0, 0, 0, 0, 0, 0, 2, 1, 0, 0, 0, 0),
        is_seasonal=True,
        max_entry_count=2,
        behaviours=("Feeding",),
        distance_range_m=(400, 1200),
        notes=("Longer than three of our boats. Krill everywhere.",),
    ),
    SightingProfile(  # Risso's dolphin.
        species_id=137098,
        monthly_counts=(0, 12, 0, 0, 0, 8, 0, 0, 0, 14, 0, 0),
        max_entry_count=14,
        behaviours=("Travelling", "Resting"),
    ),
    SightingProfile(  # Brown pelican.
        species_id=343935,
        monthly_counts=(18, 0, 0, 25, 0, 0, 20, 0, 0, 22, 0, 16),
        max_entry_count=25,
        behaviours=("Feeding", "Resting"),
        notes=("Diving on anchovies.",),
    ),
    SightingProfile(  # Ocean sunfish.
        species_id=127405,
        monthly_counts=(0, 0, 0, 0, 1, 0, 0, 1, 0, 0, 1, 0),
        behaviours=("Resting",),
        distance_range_m=(5, 25),
        notes=("Lying flat in the sun with a gull on top.",),
    ),
    SightingProfile(  # Green turtle.
        species_id=137206,
        monthly_counts=(0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0),
        behaviours=("Travelling",),
        distance_range_m=(10, 20),
        photo_name="turtle",
        notes=("First one I have ever seen this far north!",),
    ),
)
