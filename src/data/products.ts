import type { Product, ProductCategory } from '@/types/product';

import { CATEGORIES } from './categories';

type CatalogEntry = Pick<Product, 'id' | 'brandName'> &
  Partial<Pick<Product, 'brandFamily' | 'unitType' | 'syringeSizeMl' | 'aliases'>>;

const NEUROTOXINS: CatalogEntry[] = [
  { id: 'alluzience', brandName: 'Alluzience' },
  { id: 'azzalure', brandName: 'Azzalure', aliases: ['azalure'] },
  { id: 'bocouture', brandName: 'Bocouture', aliases: ['boucouture'] },
  {
    id: 'botox',
    brandName: 'Botox',
    aliases: ['botox cosmetic', 'onabotulinumtoxinA', 'onabotulinum', 'vistabel', 'vistabex'],
  },
  { id: 'botulax', brandName: 'Botulax' },
  { id: 'coretox', brandName: 'Coretox' },
  {
    id: 'daxxify',
    brandName: 'Daxxify',
    aliases: ['daxibotulinumtoxinA', 'daxibotulinum', 'daxi', 'daxxi', 'daxify'],
  },
  {
    id: 'dysport',
    brandName: 'Dysport',
    aliases: ['abobotulinumtoxinA', 'abobotulinum', 'dysport aesthetic'],
  },
  { id: 'innotox', brandName: 'Innotox' },
  {
    id: 'jeuveau',
    brandName: 'Jeuveau',
    aliases: ['prabotulinumtoxinA', 'prabotulinum', 'newtox'],
  },
  { id: 'letybo', brandName: 'Letybo', aliases: ['letibotulinumtoxinA', 'letibotulinum'] },
  { id: 'liztox', brandName: 'Liztox', aliases: ['hutox'] },
  { id: 'meditoxin', brandName: 'Meditoxin', aliases: ['neuronox', 'siax'] },
  { id: 'nabota', brandName: 'Nabota' },
  { id: 'nuceiva', brandName: 'Nuceiva' },
  { id: 'relfydess', brandName: 'Relfydess', aliases: ['relabotulinumtoxinA', 'relabotulinum'] },
  {
    id: 'xeomin',
    brandName: 'Xeomin',
    aliases: ['incobotulinumtoxinA', 'incobotulinum', 'xeomin cosmetic', 'zeomin'],
  },
  {
    id: 'unknownNeurotoxin',
    brandName: 'Neurotoxin (brand unknown)',
    brandFamily: null,
    aliases: [
      'anti-wrinkle',
      'antiwrinkle',
      'wrinkle relaxer',
      'tox',
      'toxin',
      'neurotoxin',
      'neuromodulator',
      'botulinum toxin',
      'btx',
    ],
  },
];

// A product that is sold in several syringe sizes has no `syringeSizeMl`.
const FILLERS: CatalogEntry[] = [
  {
    id: 'beloteroBalance',
    brandName: 'Belotero Balance',
    brandFamily: 'Belotero',
    syringeSizeMl: 1,
    aliases: ['belotero basic', 'belotero'],
  },
  {
    id: 'beloteroIntense',
    brandName: 'Belotero Intense',
    brandFamily: 'Belotero',
    syringeSizeMl: 1,
  },
  {
    id: 'beloteroLips',
    brandName: 'Belotero Lips',
    brandFamily: 'Belotero',
    syringeSizeMl: 0.6,
    aliases: ['belotero lips shape', 'belotero lips contour'],
  },
  { id: 'beloteroRevive', brandName: 'Belotero Revive', brandFamily: 'Belotero', syringeSizeMl: 1 },
  { id: 'beloteroVolume', brandName: 'Belotero Volume', brandFamily: 'Belotero', syringeSizeMl: 1 },
  { id: 'evolysseForm', brandName: 'Evolysse Form', brandFamily: 'Evolysse' },
  { id: 'evolysseSmooth', brandName: 'Evolysse Smooth', brandFamily: 'Evolysse' },
  { id: 'juvederm', brandName: 'Juvéderm', aliases: ['juvaderm'] },
  {
    id: 'juvedermUltra',
    brandName: 'Juvéderm Ultra',
    brandFamily: 'Juvéderm',
    aliases: ['ultra xc'],
  },
  {
    id: 'juvedermUltra2',
    brandName: 'Juvéderm Ultra 2',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 0.55,
  },
  {
    id: 'juvedermUltra3',
    brandName: 'Juvéderm Ultra 3',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
  },
  {
    id: 'juvedermUltra4',
    brandName: 'Juvéderm Ultra 4',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
  },
  {
    id: 'juvedermUltraPlus',
    brandName: 'Juvéderm Ultra Plus',
    brandFamily: 'Juvéderm',
    aliases: ['ultra plus', 'ultra plus xc'],
  },
  {
    id: 'juvedermUltraSmile',
    brandName: 'Juvéderm Ultra Smile',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 0.55,
    aliases: ['ultra smile', 'juvederm smile'],
  },
  {
    id: 'juvedermVolbella',
    brandName: 'Juvéderm Volbella',
    brandFamily: 'Juvéderm',
    aliases: ['volbella', 'volbella xc'],
  },
  {
    id: 'juvedermVolift',
    brandName: 'Juvéderm Volift',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
    aliases: ['volift'],
  },
  {
    id: 'juvedermVoliftRetouch',
    brandName: 'Juvéderm Volift Retouch',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 0.55,
    aliases: ['volift retouch'],
  },
  {
    id: 'juvedermVollure',
    brandName: 'Juvéderm Vollure',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
    aliases: ['vollure', 'vollure xc'],
  },
  {
    id: 'juvedermVoluma',
    brandName: 'Juvéderm Voluma',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
    aliases: ['voluma', 'voluma xc'],
  },
  {
    id: 'juvedermVolux',
    brandName: 'Juvéderm Volux',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
    aliases: ['volux', 'volux xc'],
  },
  { id: 'neuramis', brandName: 'Neuramis', aliases: ['neuramis deep', 'neuramis volume'] },
  { id: 'profhilo', brandName: 'Profhilo', syringeSizeMl: 2, aliases: ['profhilo h+l', 'profilo'] },
  {
    id: 'restylane',
    brandName: 'Restylane',
    aliases: ['restylane-l', 'restylane classic', 'restylane lidocaine'],
  },
  { id: 'restylaneContour', brandName: 'Restylane Contour', brandFamily: 'Restylane' },
  {
    id: 'restylaneDefyne',
    brandName: 'Restylane Defyne',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['defyne', 'emervel deep'],
  },
  {
    id: 'restylaneEyelight',
    brandName: 'Restylane Eyelight',
    brandFamily: 'Restylane',
    aliases: ['eyelight'],
  },
  {
    id: 'restylaneKysse',
    brandName: 'Restylane Kysse',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['kysse'],
  },
  {
    id: 'restylaneLyft',
    brandName: 'Restylane Lyft',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['perlane', 'lyft lidocaine'],
  },
  {
    id: 'restylaneRefyne',
    brandName: 'Restylane Refyne',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['refyne', 'emervel classic'],
  },
  { id: 'restylaneSilk', brandName: 'Restylane Silk', brandFamily: 'Restylane' },
  {
    id: 'restylaneSkinboosters',
    brandName: 'Restylane Skinboosters',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['restylane vital', 'restylane vital light', 'restylane skinbooster'],
  },
  {
    id: 'restylaneVolyme',
    brandName: 'Restylane Volyme',
    brandFamily: 'Restylane',
    syringeSizeMl: 1,
    aliases: ['volyme', 'emervel volume'],
  },
  {
    id: 'revanesseLips',
    brandName: 'Revanesse Lips',
    brandFamily: 'Revanesse',
    aliases: ['revanesse kiss', 'versa lips'],
  },
  {
    id: 'revanesseVersa',
    brandName: 'Revanesse Versa',
    brandFamily: 'Revanesse',
    aliases: ['versa', 'versa+', 'versa plus', 'revanesse'],
  },
  {
    id: 'revolax',
    brandName: 'Revolax',
    aliases: ['revolax fine', 'revolax deep', 'revolax sub-q'],
  },
  {
    id: 'rha2',
    brandName: 'RHA 2',
    brandFamily: 'RHA',
    syringeSizeMl: 1,
    aliases: ['rha2', 'teosyal rha 2'],
  },
  {
    id: 'rha3',
    brandName: 'RHA 3',
    brandFamily: 'RHA',
    syringeSizeMl: 1,
    aliases: ['rha3', 'teosyal rha 3'],
  },
  { id: 'rha4', brandName: 'RHA 4', brandFamily: 'RHA', aliases: ['rha4', 'teosyal rha 4'] },
  {
    id: 'rhaRedensity',
    brandName: 'RHA Redensity',
    brandFamily: 'RHA',
    syringeSizeMl: 1,
    aliases: ['rha 1', 'rha1', 'teosyal rha 1'],
  },
  {
    id: 'saypha',
    brandName: 'Saypha',
    aliases: ['saypha filler', 'saypha volume', 'princess filler', 'princess volume'],
  },
  {
    id: 'skinvive',
    brandName: 'Skinvive',
    brandFamily: 'Juvéderm',
    syringeSizeMl: 1,
    aliases: ['skinvive by juvederm', 'juvederm skinvive', 'juvederm volite', 'volite'],
  },
  {
    id: 'stylage',
    brandName: 'Stylage',
    aliases: [
      'stylage s',
      'stylage m',
      'stylage l',
      'stylage xl',
      'stylage xxl',
      'stylage special lips',
    ],
  },
  {
    id: 'teosyalKiss',
    brandName: 'Teosyal Kiss',
    brandFamily: 'Teosyal',
    aliases: ['rha kiss', 'puresense kiss'],
  },
  {
    id: 'teosyalRedensity2',
    brandName: 'Teosyal Redensity 2',
    brandFamily: 'Teosyal',
    syringeSizeMl: 1,
    aliases: ['redensity 2', 'redensity ii'],
  },
  {
    id: 'teosyalUltraDeep',
    brandName: 'Teosyal Ultra Deep',
    brandFamily: 'Teosyal',
    syringeSizeMl: 1.2,
    aliases: ['puresense ultra deep'],
  },
  { id: 'yvoire', brandName: 'Yvoire' },
  {
    id: 'unknownFiller',
    brandName: 'Filler (brand unknown)',
    brandFamily: null,
    aliases: ['filler', 'dermal filler', 'ha filler', 'hyaluronic acid'],
  },
];

const BIOSTIMULATORS: CatalogEntry[] = [
  { id: 'ellanse', brandName: 'Ellansé', aliases: ['ellanse s', 'ellanse m', 'polycaprolactone'] },
  { id: 'harmonyca', brandName: 'HArmonyCa', syringeSizeMl: 1.25 },
  {
    id: 'juvelook',
    brandName: 'Juvelook',
    unitType: 'vial',
    aliases: ['juvelook volume', 'lenisna'],
  },
  {
    id: 'radiesse',
    brandName: 'Radiesse',
    aliases: ['radiesse plus', 'caha', 'calcium hydroxylapatite', 'hyperdilute radiesse'],
  },
  {
    id: 'sculptra',
    brandName: 'Sculptra',
    unitType: 'vial',
    aliases: ['sculptra aesthetic', 'plla', 'poly-l-lactic acid'],
  },
];

function buildProducts(category: ProductCategory, entries: CatalogEntry[]): Product[] {
  const { unitTypes, defaultDurationDays } = CATEGORIES[category];
  return entries.map((entry) => ({
    brandFamily: entry.brandName,
    category,
    unitType: unitTypes[0],
    isBuiltIn: true,
    defaultDurationDays,
    syringeSizeMl: null,
    aliases: [],
    ...entry,
  }));
}

/** Stored visits refer to these ids, so an entry must never be removed or have its id changed. */
export const BUILT_IN_PRODUCTS: readonly Product[] = [
  ...buildProducts('neurotoxin', NEUROTOXINS),
  ...buildProducts('filler', FILLERS),
  ...buildProducts('biostimulator', BIOSTIMULATORS),
];
