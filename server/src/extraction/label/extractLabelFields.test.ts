import fc from 'fast-check';
import { extractValues } from '../../../test/support/extractValues';

describe('model and serial', () => {
  it.each([
    ['after their captions', 'MODEL NO. HD-62\nSERIAL NO. SN44719'],
    ['on one line', 'Model: HD-62 S/N: SN44719 120V 60Hz'],
    ['beside their captions', 'MOD.      HD-62\nSER.      SN44719'],
    ['below their captions', 'MODEL      SERIAL\nHD-62      SN44719'],
    ['below captions that form one line', 'MODEL NUMBER SERIAL NUMBER\nHD-62        SN44719'],
    ['across a barcode', 'MODEL HD-62\nS/N\n\n\n     SN44719'],
    ['as a type and a number', 'Typ HD-62    Nr. SN44719'],
    ['without spaces', 'MODELNO.HD-62\nSERIALNO.SN44719'],
    ['in English and French', 'MODEL NO./N° DE MODÈLE: HD-62\nSERIAL NO./NO. DE SÉRIE: SN44719'],
    ['after a French code caption', 'Model Code/Codedumodèle: HD-62\nSerial No. SN44719'],
    ['in English and Spanish', 'MODEL/MODELO HD-62\nSERIAL/NUMERO DE SERIE SN44719'],
    ['below stacked translations', 'MODEL      SERIAL\nMODELE     SERIE\nHD-62      SN44719'],
  ])('finds them %s', (_, text) => {
    expect(extractValues(text)).toMatchObject({ model: 'HD-62', serial: 'SN44719' });
  });

  it('returns any captioned serial number unchanged', () => {
    const serialArbitrary = fc.stringMatching(/^[A-HJ-L]{0,3}\d{5,10}[A-HJ-N]{0,2}$/);
    fc.assert(
      fc.property(serialArbitrary, serial => {
        expect(extractValues(`Serial No: ${serial}`).serial).toBe(serial);
      }),
    );
  });

  it('reads the letter O among digits as zero, but not within a word', () => {
    expect(extractValues('MODEL ECO5-4O2').model).toBe('ECO5-402');
  });

  it('takes a prominent code as an uncaptioned model', () => {
    expect(extractValues('# HD620\nFCC4471\n120V 60Hz').model).toBe('HD620');
  });

  it('takes a long code below the model as an uncaptioned serial', () => {
    expect(extractValues('MODEL HD-62\nK4471928').serial).toBe('K4471928');
  });

  it('keeps a prefix that resembles a caption', () => {
    expect(extractValues('SERIAL NO. SN-44719').serial).toBe('SN-44719');
  });

  it('falls back to the catalog number', () => {
    expect(extractValues('CAT. NO.    TM3611').model).toBe('TM3611');
  });

  it.each([
    ['a rating below an empty caption', 'MODEL\n120V 60Hz'],
    ['the value of the next caption', 'MODEL\nSERIAL 4471928'],
    ['a number below a sentence', 'Quote the model number when ordering\n4471928'],
  ])('does not take %s as the model', (_, text) => {
    expect(extractValues(text).model).toBeUndefined();
  });
});

describe('brand', () => {
  it.each([
    ['the heading', '# HALDEN\nMODEL HD-62'],
    ['the word before the product', 'HALDEN DISHWASHER\nMODEL HD-62'],
    ['the company', '# WARNING\nMODEL HD-62\nHalden Manufacturing Inc.'],
  ])('is %s', (_, text) => {
    expect(extractValues(text).brand).toBe('Halden');
  });

  it('is omitted when the heading only describes the product', () => {
    expect(extractValues('# HOUSEHOLD REFRIGERATOR\nMODEL HD-62').brand).toBeUndefined();
  });
});

it('titles an unknown product with its brand and model', () => {
  expect(extractValues('# HALDEN\nMODEL HD-62').title).toBe('Halden HD-62');
});

it('takes no date from a manufacturing date', () => {
  expect(extractValues('MODEL HD-62\nDATE 11/24/2024')).toEqual({
    kind: 'appliance',
    model: 'HD-62',
  });
});
