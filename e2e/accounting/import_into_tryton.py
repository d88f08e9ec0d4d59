"""Imports a file of sales into a fresh Tryton database, and prints each sale's figures as JSON.

Usage: import_into_tryton.py CONFIG DATABASE RECORDS.json SALES.csv
"""
import csv
import json
import sys
from decimal import Decimal

from proteus import Model, config
from trytond.modules.account.tests.tools import create_chart, create_tax, get_accounts
from trytond.modules.company.tests.tools import create_company, get_company

config_file, database, records_file, sales_file = sys.argv[1:]
connection = config.set_trytond('sqlite:///' + database, config_file=config_file)
with open(records_file, encoding='utf-8') as file:
    records = json.load(file)

create_company()
company = get_company()
create_chart(company)

for name, rate in records['taxes'].items():
    tax = create_tax(Decimal(rate))
    tax.name = name
    tax.save()

category = Model.get('product.category')(name='Goods', accounting=True)
category.account_revenue = get_accounts(company)['revenue']
category.save()
unit, = Model.get('product.uom').find([('name', '=', 'Unit')])

context = connection.context
Model.get('party.party').create([{'name': name} for name in records['parties']], context)
Model.get('product.template').create([{
    'code': product['code'],
    'name': product['name'],
    'type': 'goods',
    'salable': True,
    'default_uom': unit.id,
    'sale_uom': unit.id,
    'account_category': category.id,
    'products': [('create', [{}])],
} for product in records['products']], context)

Sale = Model.get('sale.sale')
Line = Model.get('sale.line')
with open(sales_file, encoding='utf-8', newline='') as file:
    headings, *rows = csv.reader(file)
Sale._proxy.import_data(headings, rows, context)


def read_all(model, *fields):
    return model._proxy.search_read([], 0, None, [('id', 'ASC')], list(fields), context)


print(json.dumps({
    'sales': read_all(Sale, 'reference', 'party.name', 'sale_date', 'untaxed_amount', 'tax_amount', 'total_amount',
                      'description', 'shipping_date', 'comment'),
    'lines': sorted(read_all(Line, 'sale', 'product.code', 'unit.name', 'quantity'), key=lambda line: line['sale']),
}, default=str))
