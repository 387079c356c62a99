"""The example office's price list and customers. Prices are integer paisa."""

from decimal import Decimal
from random import Random

from salpat.catalog.models import ProductKind, TicketKind, Unit
from salpat.edits.changes import ChhapanChanges, CustomerChanges, ProductChanges, TicketTypeChanges

GRASS = ProductChanges(
    name_en="Grass",
    name_ne="घाँस",
    kind=ProductKind.GRASS,
    unit=Unit.BHARI,
    unit_price=5_000,
    member_price=3_000,
    purji_valid_days=1,
    requires_chhapan=False,
    active=True,
)
THATCH_GRASS = GRASS | ProductChanges(
    name_en="Thatch grass", name_ne="खर", unit_price=8_000, member_price=5_000, purji_valid_days=3
)
FIREWOOD = GRASS | ProductChanges(
    name_en="Firewood",
    name_ne="दाउरा",
    kind=ProductKind.FIREWOOD,
    unit=Unit.KG,
    unit_price=1_200,
    member_price=800,
)
SAL_WOOD = GRASS | ProductChanges(
    name_en="Sal wood",
    name_ne="सालको काठ",
    kind=ProductKind.FURNITURE_WOOD,
    unit=Unit.CFT,
    unit_price=120_000,
    member_price=80_000,
    requires_chhapan=True,
)

JUNGLE_PASS = TicketTypeChanges(
    name_en="Jungle pass",
    name_ne="वन प्रवेश टिकट",
    kind=TicketKind.JUNGLE_PASS,
    price_adult=10_000,
    price_child=5_000,
    price_foreigner=150_000,
    price_saarc=None,
    flat_fee=None,
    max_party=20,
    needs_vehicle=False,
    active=True,
)
JEEP_SAFARI = JUNGLE_PASS | TicketTypeChanges(
    name_en="Jeep safari",
    name_ne="जिप सफारी",
    kind=TicketKind.JEEP_SAFARI,
    price_adult=30_000,
    price_child=15_000,
    price_saarc=60_000,
    price_foreigner=120_000,
    flat_fee=200_000,
    max_party=10,
    needs_vehicle=True,
)
ELEPHANT_RIDE = JUNGLE_PASS | TicketTypeChanges(
    name_en="Elephant ride",
    name_ne="हात्ती सफारी",
    kind=TicketKind.ELEPHANT_RIDE,
    price_adult=80_000,
    price_child=40_000,
    price_saarc=130_000,
    price_foreigner=250_000,
    max_party=4,
)
MACHAN_VISIT = JUNGLE_PASS | TicketTypeChanges(
    name_en="Machan visit",
    name_ne="मचान भ्रमण",
    kind=TicketKind.MACHAN,
    price_adult=15_000,
    price_child=7_500,
    price_foreigner=60_000,
    max_party=8,
)
CANOE_RIDE = JUNGLE_PASS | TicketTypeChanges(
    name_en="Canoe ride",
    name_ne="डुङ्गा सयर",
    kind=TicketKind.CANOE,
    price_adult=35_000,
    price_child=20_000,
    price_saarc=55_000,
    price_foreigner=90_000,
    max_party=6,
)
TICKET_TYPES = [JUNGLE_PASS, JEEP_SAFARI, ELEPHANT_RIDE, MACHAN_VISIT, CANOE_RIDE]

DOMESTIC_LEAD_NAMES = ["Anil Shrestha", "सरिता अधिकारी", "Prakash Karki", "मनीषा पौडेल", "Rojina KC"]
FOREIGN_LEAD_NAMES = ["Emma Fischer", "Liu Wei", "Tom Harris", "Sofia Rossi"]

NEPALI_NAMES = (
    ["सीता", "रामबहादुर", "श्रीकृष्ण", "फूलमाया", "गीता", "बुधराम", "लक्ष्मी", "दिलबहादुर"],
    ["चौधरी", "महतो", "तामाङ", "गुरुङ", "दराई"],
)
LATIN_NAMES = (["Maya", "Ram", "Shanti", "Dipak", "Sarita"], ["Bote", "Kumal", "Pariyar", "Poudel"])
VILLAGES = ["Baghmara", "Sauraha", "Bachhauli", "Mohana", "Jayamangala"]


def create_chhapan_fields(mark_no: str, volume_cft: str) -> ChhapanChanges:
    return ChhapanChanges(
        mark_no=mark_no, species="Sal", volume_cft=Decimal(volume_cft), retired_at=None
    )


def generate_customers(random: Random) -> list[CustomerChanges]:
    names = [
        f"{given_name} {surname}"
        for given_names, surnames in (NEPALI_NAMES, LATIN_NAMES)
        for given_name in given_names
        for surname in surnames
    ]
    random.shuffle(names)
    return [generate_customer(random, name, index) for index, name in enumerate(names)]


def generate_customer(random: Random, name: str, index: int) -> CustomerChanges:
    is_member = random.random() < 0.75
    return CustomerChanges(
        name=name,
        phone=f"9845{random.randrange(10**6):06d}" if random.random() < 0.8 else None,
        address=random.choice(VILLAGES),
        member_of_cfug=is_member,
        member_no=str(101 + index) if is_member else None,
        ward=str(random.randint(4, 7)),
    )
