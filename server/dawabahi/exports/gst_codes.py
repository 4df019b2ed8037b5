"""Values as the `master` sheet of the GSTR-1 Excel template spells them."""

DEFAULT_UQC = "NOS-NUMBERS"
UQC_BY_UNIT = {
    "tablet": "TBS-TABLETS",
    "strip": "PAC-PACKS",
    "bottle": "BTL-BOTTLES",
    "tube": "TUB-TUBES",
    "box": "BOX-BOX",
}

STATE_NAMES_BY_CODE = {
    "01": "Jammu & Kashmir",
    "02": "Himachal Pradesh",
    "03": "Punjab",
    "04": "Chandigarh",
    "05": "Uttarakhand",
    "06": "Haryana",
    "07": "Delhi",
    "08": "Rajasthan",
    "09": "Uttar Pradesh",
    "10": "Bihar",
    "11": "Sikkim",
    "12": "Arunachal Pradesh",
    "13": "Nagaland",
    "14": "Manipur",
    "15": "Mizoram",
    "16": "Tripura",
    "17": "Meghalaya",
    "18": "Assam",
    "19": "West Bengal",
    "20": "Jharkhand",
    "21": "Odisha",
    "22": "Chhattisgarh",
    "23": "Madhya Pradesh",
    "24": "Gujarat",
    "25": "Daman & Diu",
    "26": "Dadra & Nagar Haveli & Daman & Diu",
    "27": "Maharashtra",
    "29": "Karnataka",
    "30": "Goa",
    "31": "Lakshdweep",
    "32": "Kerala",
    "33": "Tamil Nadu",
    "34": "Puducherry",
    "35": "Andaman & Nicobar Islands",
    "36": "Telangana",
    "37": "Andhra Pradesh",
    "38": "Ladakh",
    "97": "Other Territory",
}


def format_place_of_supply(state_code: str) -> str:
    """Return `27-Maharashtra`, or `state_code` alone if it is unknown."""
    state_name = STATE_NAMES_BY_CODE.get(state_code)
    return f"{state_code}-{state_name}" if state_name else state_code
