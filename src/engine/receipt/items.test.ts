import type { ReceiptItem } from '@/types/receipt';

import { parseReceipt } from './parseReceipt';

function parseItems(...lines: string[]): ReceiptItem[] {
  return parseReceipt(lines, { locale: 'en-US', today: '2027-01-10' }).items;
}

describe('item product', () => {
  it.each([
    ['Vistabel', 'botox'],
    ['B0T0X', 'botox'],
    ['Restylene Kysse', 'restylaneKysse'],
    ['JUV VOLB', 'juvedermVolbella'],
    ['Anti-wrinkle (Azzalure)', 'azzalure'],
    ['Lip filler', 'unknownFiller'],
    ['Botox/Dysport', 'unknownNeurotoxin'],
    ['Juvederm Ultra 2 1 mL', 'juvedermUltra2'],
    ['Juvederm Ultra 2 syringes', 'juvedermUltra'],
  ])('reads %s as %s', (name, productId) => {
    expect(parseItems(`${name} $300.00`)).toMatchObject([{ productId }]);
  });

  it('follows a name that wraps after the price', () => {
    expect(parseItems('Juvederm Ultra 1 $625.00', 'Plus XC')).toMatchObject([
      { productId: 'juvedermUltraPlus' },
    ]);
  });

  it.each([
    ['a retail product', ['Botox in a Bottle serum 30 mL $98.00']],
    ['a consultation', ['Botox consultation $50.00']],
    ['a dissolving treatment', ['Filler dissolving $200.00']],
    ['an advertised rate', ['Dysport $3.99/unit']],
    ['an offer in the footer', ['Peel $90.00', 'Total $90.00', 'Botox Day: 20 units $199']],
    ['a reward below the subtotal', ['Subtotal $90.00', 'Botox reward $20.00', 'Total $70.00']],
  ])('ignores %s', (_, lines) => {
    expect(parseItems(...lines)).toEqual([]);
  });
});

describe('item amount', () => {
  it.each([
    ['Botox 24u $288.00', 24, 'units'],
    ['Dysport 50IU $200.00', 50, 'units'],
    ['Dysport 5OI.U. $200.00', 50, 'units'],
    ['Botox 20IE 240,00 €', 20, 'units'],
    ['Botox 2I units $252.00', 21, 'units'],
    ['Botox × 20 $240.00', 20, 'units'],
    ['Botox 100U 40 Units $14.00 $560.00', 40, 'units'],
    ['Botox 25.00 17.00 425.00', 25, 'units'],
    ['Botox frown 20u, forehead 16u $612.00', 36, 'units'],
    ['Botox $12/unit $480.00', 40, 'units'],
    ['Botox 3 areas $300.00', null, null],
    ['1 Botox $300.00', null, null],
    ['Radiesse 1.5cc $830.00', 1.5, 'mL'],
    ['2 x Voluma 1ml $1,600.00', 2, 'mL'],
    ['Voluma 2 syringes (2 mL) $1,600.00', 2, 'mL'],
    ['Voluma x 2 $1,600.00', 2, 'syringe'],
    ['Vollure half syringe $400.00', 0.5, 'syringe'],
    ['Vollure ½ syringe $400.00', 0.5, 'syringe'],
    ['Vollure 1 1/2 syringe $400.00', 0.5, 'syringe'],
    ['Vollure 1 1/2 syringes $1,200.00', 1.5, 'syringe'],
    ['Vollure 1 ½ syringes $1,200.00', 1.5, 'syringe'],
    ['Vollure one and a half syringes $1,200.00', 1.5, 'syringe'],
    ['Voluma1ml $800.00', 1, 'mL'],
    ['Sculptra 2 vials $1,700.00', 2, 'vial'],
    ['Volbella Imi $600.00', 1, 'mL'],
  ])('of "%s" is %s %s', (line, amount, unitType) => {
    expect(parseItems(line)).toMatchObject([{ amount, unitType }]);
  });

  it('does not come from the item below', () => {
    expect(parseItems('Voluma $800.00', 'B12 shot 1 mL', '$25.00')).toMatchObject([
      { amount: null },
    ]);
  });
});

describe('item price', () => {
  it.each([
    ['is the last column', ['Botox 20 $12.00 $0.00 $240.00']],
    ['can be on a later row', ['Botox', '20 @ $12.00', '$240.00']],
    ['is computed from a unit price', ['Botox 20 units @ $12.00']],
    ['is not multiplied beyond the total', ['Botox 20 units @ $240.00', 'Total $240.00']],
    ['is not a running balance', ['Service Charge Balance', 'Botox 240.00 940.00']],
    ['can come from the service above', ['Upper face $240.00', 'Product: Botox']],
    ['is the total for a sole item', ['Botox 20 units', 'Total $240.00']],
    ['follows its own discount', ['Botox $300.00', 'Discount -$60.00', 'Peel $90.00']],
    ['ignores a discount on all items', ['Peel $90.00', 'Botox $240.00', 'Promo -$50.00']],
  ])('%s', (_, lines) => {
    expect(parseItems(...lines)).toMatchObject([{ priceCents: 24000 }]);
  });

  it('joins a thousands group', () => {
    expect(parseItems('Voluma 3 ml 1 050,00 €', 'Total 1 050,00 €')).toMatchObject([
      { priceCents: 105000 },
    ]);
  });

  it('is zero for a prepaid line', () => {
    expect(parseItems('Xeomin 30 units prepaid')).toMatchObject([{ priceCents: 0 }]);
  });

  it('is empty when it is far above the total', () => {
    expect(parseItems('Botox 20u $24000', 'Total $240.00')).toMatchObject([{ priceCents: null }]);
  });

  it('is separate for each area below one heading', () => {
    const items = parseItems('Botox', 'Forehead 10u $120.00', 'Glabella 20u $240.00');

    expect(items.map((item) => item.priceCents)).toEqual([12000, 24000]);
  });
});

describe('item lot', () => {
  it.each([
    'Lot #: C8841-3',
    'Batch no. C8841-3, expiry 08/2027',
    'Ch.-B.: C8841-3',
    'N° de lot : C8841-3',
    'Lote C8841-3',
  ])('is read from "%s"', (line) => {
    expect(parseItems('Botox 20u $240.00', line)).toMatchObject([{ lotNumber: 'C8841-3' }]);
  });

  it('is read from notes below the total', () => {
    expect(parseItems('Botox 20u $240.00', 'Total $240.00', 'Botox lot D118')).toMatchObject([
      { lotNumber: 'D118' },
    ]);
  });

  it.each(['Botox 20u charge 240.00', 'Botox 20u charge 240'])(
    'is not the charge in "%s"',
    (line) => {
      expect(parseItems(line)).toMatchObject([{ lotNumber: null }]);
    },
  );
});

describe('item zones', () => {
  it.each([
    ['11s and forehead', ['forehead', 'glabella']],
    ['crow’s feet', ['crowsFeetL', 'crowsFeetR']],
    ['right masseter', ['masseterR']],
    ['left and right masseter', ['masseterL', 'masseterR']],
    ['masseter left 10u, right 10u', ['masseterL', 'masseterR']],
    ['right masseter, left brow', ['browL', 'masseterR']],
    ['masseter right, brow left', ['browL', 'masseterR']],
    ['cheeks, left brow', ['browL', 'cheekL', 'cheekR']],
    ['brow left, cheeks', ['browL', 'cheekL', 'cheekR']],
    ['lip flip', ['upperLip']],
    ['Zornesfalte', ['glabella']],
    ["pattes d'oie", ['crowsFeetL', 'crowsFeetR']],
    ['entrecejo', ['glabella']],
    ['3 areas', []],
  ])('of "%s" are %j', (text, zoneIds) => {
    expect(parseItems(`Botox ${text} $240.00`)).toMatchObject([{ zoneIds }]);
  });
});
