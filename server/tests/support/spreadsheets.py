import csv
import io

from openpyxl import Workbook

from alcada.leads.document_number import append_check_digits

HEADER = ["Razão social", "CNPJ/CPF", "Contato", "Telefone", "Valor solicitado", "Produto"]


def build_row(**overrides):
    cells = {
        "company_name": "Grãos, Óleos & Cia",
        "document_number": "00.987.654/9901-18",
        "contact_name": "Inês Araújo",
        "contact_phone": "(11) 91234-0001",
        "requested_amount": "R$ 1.234,56",
        "product": "Recebíveis",
    }
    return list((cells | overrides).values())


def build_distinct_rows(row_count):
    return [
        build_row(company_name=f"Empresa {index}", document_number=append_check_digits(f"7{index:07}9901"))
        for index in range(row_count)
    ]


def build_csv(rows, *, delimiter=";", encoding="utf-8", line_terminator="\r\n"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_terminator).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
