"""Write the API's OpenAPI document: `python -m dawabahi.export_openapi [OUTPUT_PATH]`."""

import json
import sys
from pathlib import Path

from dawabahi.app import create_api

DEFAULT_OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    output_path = Path(sys.argv[1]) if len(sys.argv) > 1 else DEFAULT_OUTPUT_PATH
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
