import { createTagFinder } from '../phrases';

/** Words that give the number beside them its meaning. */
export const findMeasures = createTagFinder({
  units: `u, un, unit, units, unt, unts, iu, i.u, ui, su, speywood units, e, ie, i.e, einheit,
    einheiten, einh, unité, unités, unidad, unidades, ud, uds`,
  mL: 'ml, mls, cc, ccs, milliliter, milliliters, millilitre, millilitres',
  syringe: `syringe, syringes, syr, syrs, spritze, spritzen, fertigspritze, fertigspritzen,
    seringue, seringues, jeringa, jeringas, jeringuilla, jeringuillas`,
  vial: `vial, vials, ampulle, ampullen, durchstechflasche, flacon, flacons, fiole, fioles, viales,
    ampolla, ampollas`,
  half: 'half, half a, halbe, demi, media',
  one: 'one, full, single, whole, eine, une, una',
  two: 'two, zwei, deux',
  times: 'x, ×, *',
  at: '@, at, à, zu, je',
  quantity: 'qty, quantity, menge, anzahl, anz, qté, quantité, cant, cantidad',
  pieces: 'pc, pcs, stk, stück',
  per: '/, per, pro, par, por, la, le',
  off: 'off',
  each: 'ea, each, apiece, chacun, c/u',
  unitPrice: `unit price, price per unit, price each, rate, einzelpreis, prix unitaire, pu,
    precio unitario`,
  listPrice: `from, starting at, starts at, reg, regular, reg price, regular price, list price,
    original price, was, ab, statt, à partir de, desde`,
  otherMeasure: `%, area, areas, zone, zones, zonen, zona, zonas, region, regionen, areale, site,
    sites, min, mins, minutes, hr, hour, h, am, pm, day, days, week, weeks, wk, month, months, mg,
    g, oz, pts, points, fach, lines`,
  identifier: `#, no, nr, code, sku, ref, cpt, ndc, goä, ziffer, exp, expiry, room, spf, faktor,
    of`,
});

/** Words that show a row is not an injection, even when it names a product. */
export const findItemExclusions = createTagFinder({
  retail: `serum, cream, creme, crema, pflegecreme, balm, baume, bálsamo, cleanser, moisturizer,
    moisturiser, lotion, mask, maske, masque, mascarilla, sunscreen, spf, shampoo, hair, gloss,
    plumper, arnica, árnica, bottle, kit, patches, capsules, tablets, skincare, retail`,
  otherService: `consult, consultation, beratung, consulta, hydrafacial, dermaplane, dermaplaning,
    peel, peeling, laser, microneedling, dissolve, dissolving, dissolver, dissolution, reversal,
    removal, hylenex, hyalase, hyaluronidase, hylase, membership, cancellation, no show,
    booking fee, ride, fare, parking, numbing, gift card, gift certificate, deposit, anzahlung,
    acompte, señal`,
  notice: `next, upcoming, future, book, rebook, ask about, save, earn, earned, refer, remaining,
    balance, avoid, aftercare, results, recommended, expires on, trademark, refund, refunded,
    nächster, nächste, prochain, próxima`,
});

export const findPriceNotes = createTagFinder({
  free: `complimentary, free, no charge, n/c, prepaid, pre paid, redeemed, included, kostenlos,
    offert, offerte, gratuit, gratis, incluido`,
  regularPrice: 'reg price, regular price, original price, was, includes, incl, statt',
  lineDiscount: 'item discount, line discount, positionsrabatt, artikelrabatt',
});

export const findColumnTitles = createTagFinder({
  position: 'pos, position, #, no, nr, code, sku, ref, goä, ziffer, cpt, código',
  description: `item, items, description, service, services, product, treatment, details, leistung,
    bezeichnung, beschreibung, artikel, désignation, prestation, libellé, concepto, descripción`,
  quantity: `qty, quantity, units, menge, anzahl, anz, qté, quantité, cant, cantidad, uds, ud,
    unidades`,
  price: `price, unit price, rate, each, preis, einzelpreis, prix, pu, p.u, precio, amount, amt,
    total, subtotal, charge, charges, fee, betrag, gesamt, gesamtpreis, summe, montant, importe`,
  adjustment: 'tax, vat, gst, mwst, ust, tva, iva, paid, payment, payments, adj',
  balance: 'balance, saldo, solde',
});

/** An `offer` titles a list of treatments that have not taken place; `other` overrides one. */
export const findOfferTitles = createTagFinder({
  offer: `treatment menu, specials, special offers, service menu, menu of services, price list,
    pricing, quote, quotation, estimate, preisliste, kostenvoranschlag, devis, nos tarifs,
    presupuesto, lista de precios`,
  other: 'please quote',
});

/** Catalogue aliases are English; these add other languages and generic treatment names. */
export const EXTRA_PRODUCT_NAMES = {
  unknownNeurotoxin: `wrinkle reduction, wrinkle relaxing, wrinkle relaxers, muscle relaxant,
    botulinum, botulinumtoxin, toxine botulique, toxina botulínica, neuromodulateur, neuromodulador,
    neuromoduladores`,
  unknownFiller: `fillers, hyaluron, hyaluronsäure, acide hyaluronique, ácido hialurónico,
    agent de comblement, relleno`,
  restylaneLyft: 'lyft',
};

/** Keyed by the first zone of each area. */
export const EXTRA_ZONE_NAMES = {
  forehead: 'stirn, stirnfalten, front, frente',
  glabella: 'zornesfalte, zornesfalten, glabelle, ride du lion, rides du lion, entrecejo',
  browL: 'brauen, augenbrauen, sourcils, cejas',
  templeL: 'schläfen, tempes, sienes',
  crowsFeetL: "krähenfüße, pattes d'oie, patte d'oie, patas de gallo",
  underEyeL: 'tränenrinne, augenringe, cernes, ojeras',
  nose: 'nase, nez, nariz, rinomodelación',
  cheekL: 'wangen, jochbein, pommettes, joues, pómulos, mejillas',
  nasolabialL: 'nasolabialfalte, nasolabialfalten, nasogéniens, nasogenianos, nasogeniano',
  upperLip: 'oberlippenfältchen, código de barras',
  lips: 'lippen, lippenunterspritzung, lèvres, labios',
  marionetteL: "marionettenfalten, mundwinkel, plis d'amertume, marioneta",
  chin: 'kinn, menton',
  masseterL: 'kaumuskel, maseteros, masetero, bruxismo, bruxisme, bruxismus',
  jawlineL: 'jaw, kieferlinie, mâchoire, mandíbula, mandibular',
  neck: 'hals, cou, cuello',
};

export const findSides = createTagFinder({
  left: 'left, links, gauche, izquierdo, izquierda',
  right: 'right, rechts, droit, droite, derecho, derecha',
});
