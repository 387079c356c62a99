"""The read requests that several test modules make."""

from io import BytesIO

from openpyxl import Workbook, load_workbook

from salpat.records.models import Document
from tests.sync.phone import Phone

WORKBOOKS_PATH = "/reports/workbooks"
WORKBOOK_REQUEST = {"startDate": "2027-01-10", "endDate": "2027-01-10", "language": "en"}


def fetch_json(phone: Phone, path: str, **parameters: object) -> Document:
    query = {name: str(value) for name, value in parameters.items()}
    response = phone.client.get(path, params=query, headers=phone.headers)
    assert response.status_code == 200, response.text
    return dict(response.json())


def fetch_report_rows(phone: Phone, date: str = "2027-01-10") -> Document:
    return fetch_json(phone, "/reports", startDate=date, endDate=date)


def request_export(phone: Phone, **fields: str) -> str:
    """The test client returns after the request's background task has run."""
    body = WORKBOOK_REQUEST | fields
    response = phone.client.post(WORKBOOKS_PATH, json=body, headers=phone.headers)
    return str(response.raise_for_status().json()["id"])


def download_workbook(phone: Phone, **fields: str) -> Workbook:
    path = f"{WORKBOOKS_PATH}/{request_export(phone, **fields)}/file"
    response = phone.client.get(path, headers=phone.headers).raise_for_status()
    return load_workbook(BytesIO(response.content))
