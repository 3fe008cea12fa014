import { createTagFinder } from '../phrases';

/** Words that label an amount below the items. */
export const findSummaryTerms = createTagFinder({
  total: `total, totals, ttl, grand total, invoice amount, amount payable, net payable, nett,
    rounded, total ttc, montant ttc, gesamt, gesamt betrag, gesamt summe, gesamtpreis, summe,
    rechnungs betrag, rechnungssumme, endbetrag, endsumme, brutto, bruttobetrag, total général`,
  subtotal: `sub total, sub ttl, items total, item total, services total, service total,
    products total, product total, retail total, line total, net amount, total net, zwischen summe,
    netto, nettobetrag, nettosumme, sous total, ht, hors taxes, base imponible, total bruto`,
  due: `due, balance, outstanding, owing, to pay, payable, zu zahlen, zahlbetrag, restbetrag,
    offener betrag, à payer, à régler, solde, reste, dû, a pagar, pendiente, saldo`,
  tax: `tax, taxes, vat, gst, hst, pst, qst, mwst, ust, umsatzsteuer, mehrwertsteuer, steuer, tva,
    tps, tvq, iva, igic, impuestos`,
  discount: `discount, discounts, disc, promo, promotion, coupon, reward, rewards, allē, aspire,
    xperience, loyalty, off, rebate, rabatt, nachlass, skonto, remise, réduction, rabais,
    descuento, dto, promoción`,
  tip: 'tip, tips, gratuity, trinkgeld, pourboire, propina',
  payment: `paid, payment, payments, tender, tendered, received, charged, cash, card, visa,
    mastercard, master, amex, american express, discover, debit, credit, eftpos, interac, check,
    cheque, venmo, zelle, paypal, apple pay, afterpay, klarna, carecredit, cherry, transfer,
    deposit, prepayment, wallet, gift certificate, voucher, bezahlt, gezahlt, gegeben, geg,
    erhalten, bar, karte, kartenzahlung, girocard, anzahlung, gutschein, payé, réglé, règlement,
    paiement, carte, cb, espèces, acompte, arrhes, dépôt, pagado, pago, entregado, tarjeta,
    efectivo, bizum, señal, anticipo`,
  change: 'change, rückgeld, wechselgeld, rendu, monnaie, cambio',
  rounding: 'rounding, round adj, rnd, rundung, arrondi, redondeo',
  including: `incl, inc, including, include, inclusive, included, with, after, inkl, inklusive,
    incluse, incluses, comprise, avec, après, incluido, incluidos, con`,
  excluding: `excl, ex, exc, excluding, exclude, excluded, exclusive, before, pre, without, exkl,
    ohne, hors, avant, sin`,
  informational: `qty, quantity, count, units, total items, total item, saving, savings, saved,
    points, pts, suggested, includes, included in, of which, taxable, value, remaining balance on,
    card balance, wallet balance, bank balance, previous balance, enthalten, enthaltene, davon,
    gespart, dont, incluye, ahorro`,
  taxTable: `gst summary, tax summary, vat summary, gst analysis, vat analysis, vat breakdown,
    tax breakdown`,
});

export const findAmountLabels = createTagFinder({
  amount: 'amount, sale amount, fee, cost, betrag, honorar, montant, honoraires, importe',
});
