import { extractValues } from '../../../test/support/extractValues';

/** Adds the row that makes `text` a receipt. */
const extractWithTotal = (text, locale) => extractValues(`${text}\n\n\n\nTOTAL    21.60`, locale);

describe('cost', () => {
  it.each([
    ['the subtotal and cash', 'SUBTOTAL  20.00\nTAX  1.60\nTOTAL  21.60\nCASH  50.00'],
    ['other totals', 'TOTAL  21.60\nTOTAL TAX  1.60\nTOTAL SAVINGS  4.00'],
    ['the total before rounding', 'TOTAL  21.62\nROUNDING  -0.02\nTOTAL  21.60'],
    ['the total before tax', 'Food total  20.00\nTax  1.60\nBalance due  21.60'],
    ['a tax summary', 'TOTAL  21.60\nVAT SUMMARY\nTOTAL  18.00  3.60'],
    ['the balance after a deposit', 'Total  21.60\nDeposit  -10.00\nBalance due  11.60'],
    ['a paid balance', 'Total  21.60\nPaid  21.60\nAmount due  0.00'],
    ['suggested tips', 'Total  21.60\nTip 15% 3.24 Total 24.84\n20%  4.32  Total 25.92'],
  ])('is the total, not %s', (_, text) => {
    expect(extractValues(text).cost).toBe('21.60');
  });

  it.each([
    ['below its caption', 'DATE          AMOUNT DUE\n03/24/2025    $21.60'],
    ['as the only amount', 'DAY PASS  21.60\nPAID BY CARD'],
    ['with a misread caption', 'Tofal:  21. 60'],
    ['from the cash and the change', 'BOLTS  20.00\nTO GO  21.60\nCASH  50.00\nCHANGE  28.40'],
    ['from the subtotal and the tax', 'SUBTOTAL  20.00\nTAX  1.60\nVISA  21.60'],
  ])('is found %s', (_, text) => {
    expect(extractValues(text).cost).toBe('21.60');
  });

  it.each([
    'BOLTS  12.00\nNUTS  8.00\nSUBTOTAL  20.00',
    'BOLTS  12.00\nNUTS  8.00\nSUBTOTAL  20.00\nTAX  1.60',
  ])('is omitted when the photo cuts off the total', text => {
    expect(extractValues(text).cost).toBeUndefined();
  });

  it('is omitted when the payment contradicts the total', () => {
    expect(extractValues('TOTAL  21.68\nCASH  21.60\nCHANGE  0.00').cost).toBeUndefined();
  });
});

it.each([
  ['TOTAL  EUR 21,60', 'EUR'],
  ['TOTAL  $21.60', undefined],
  ['TOTAL  USD 21.60\nCHARGED  CAD 29.10', undefined],
])('gives %j the currency %s', (text, expectedCurrency) => {
  expect(extractValues(text).currency).toBe(expectedCurrency);
});

describe('event date', () => {
  it.each([
    ['en-US', '2025-03-04'],
    ['de-DE', '2025-04-03'],
    ['*', undefined],
  ])('reads 03/04/2025 in the locale %s as %s', (locale, expectedDate) => {
    expect(extractWithTotal('03/04/2025', locale).eventDate).toBe(expectedDate);
  });

  it('follows the order that another date proves, over the locale', () => {
    expect(extractWithTotal('03/04/2025\nReturn by 17/04/2025').eventDate).toBe('2025-04-03');
  });

  it('prefers the service date to the invoice date and the due date', () => {
    const text =
      'Due date      Invoice date   Service date\n04/24/2025    03/24/2025     03/21/2025';

    expect(extractWithTotal(text).eventDate).toBe('2025-03-21');
  });

  it('is omitted when its year is in the future', () => {
    expect(extractWithTotal('03/24/2075').eventDate).toBeUndefined();
  });
});

it.each([
  ['Warranty expires: 03/24/2028', '2028-03-24'],
  ['2 YR WARRANTY', '2027-01-31'],
  ['Warranty: 1 month', '2025-02-28'],
  ['90-day labor warranty', '2025-05-01'],
  ['1 year labor warranty\n10 year parts warranty', undefined],
  ['Ask about our 5 year warranty', undefined],
])('gives %j the warranty end %s', (text, expectedDate) => {
  expect(extractWithTotal(`01/31/2025\n${text}`).warrantyExpires).toBe(expectedDate);
});

describe('business name', () => {
  it.each([
    ['SALES RECEIPT\nLARKFIELD HARDWARE #212\n82 Mill Road', 'Larkfield Hardware'],
    ['Welcome to Larkfield\n82 Mill Road', 'Larkfield'],
    ['# Larkfield\nLarkfield Hardware\n82 Mill Road', 'Larkfield Hardware'],
    ['# THE TOOL SHED\nLarkfield Ltd (0441729)', 'Larkfield Ltd'],
    ['LARKFIELD HEATING\n& COOLING LLC', 'Larkfield Heating & Cooling LLC'],
    ['INVOICE\nBill to:\nOrchard Lettings LLC', undefined],
  ])('of %j is %s', (text, expectedName) => {
    expect(extractWithTotal(text).contractorName).toBe(expectedName);
  });
});

describe('phone', () => {
  it.each([
    ['Tel: (312) 555-0142 Fax: (312) 555-0143', '(312) 555-0142'],
    ['Fax 312-555-0143\n312.555.0142', '312-555-0142'],
    ['+44 20 7946 0123', '+44 20 7946 0123'],
    ['Customer phone: 312-555-0123', undefined],
    ['Order 312-555-0142', undefined],
    ['555-0142 HINGE   4.50', undefined],
  ])('of %j is %s', (text, expectedPhone) => {
    expect(extractWithTotal(text).contractorPhone).toBe(expectedPhone);
  });
});

it.each([
  ['Labor   21.60', 'repair'],
  ['Larkfield Plumbing LLC', 'repair'],
  ['Larkfield Plumbing Supply LLC', 'receipt'],
  ['TAX INVOICE\nDRYWALL REPAIR KIT   21.60', 'receipt'],
  ['SATIN PAINT MP 6204   21.60', 'receipt'],
])('gives %j the kind %s', (text, expectedKind) => {
  expect(extractWithTotal(text).kind).toBe(expectedKind);
});
