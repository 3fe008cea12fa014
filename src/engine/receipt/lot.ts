interface LotMention {
  lotNumber: string;
  /** Offsets of the label and the number together. */
  start: number;
  end: number;
}

/** The English "Charge 240" is a price. */
const NO_SHORT_INTEGER_FOLLOWS = String.raw`(?![ :]{1,2}\d{1,4}(?![\w/-]))`;
/** "Lot" and "Lote", also when misread; "Batch" and "B/N"; the German "Ch.-B." and "Charge". */
const LABEL = String.raw`[l1I][o0]te?|batch|b\/?n|ch\.? ?-?b|chargen?${NO_SHORT_INTEGER_FOLLOWS}`;
/** A lone N counts only before a separator, since a lot number can start with N. */
const NUMBER_WORD = String.raw`number|nummer|num|n[or°º]?(?![a-z\d])|n[or]`;
const SEPARATOR = '[ .:#-]{0,4}';

const CONTAINS_DIGIT = String.raw`(?=[A-Z-]{0,8}\d)`;
/** Rejects a truncated code, and the integer part of a price such as "Charge 240.00". */
const CODE_END = String.raw`(?![A-Z\d]|[.,]\d)`;
/** 3 to 40 characters; 40 is `MAX_LOT_LENGTH`. */
const CODE = String.raw`${CONTAINS_DIGIT}[A-Z\d][A-Z\d/-]{1,38}[A-Z\d]${CODE_END}`;

const LOT = new RegExp(
  String.raw`\b(?:${LABEL})${SEPARATOR}(?:(?:${NUMBER_WORD})${SEPARATOR})?(${CODE})`,
  'i',
);

export function findLotMention(text: string): LotMention | null {
  const match = LOT.exec(text);
  if (!match?.[1]) return null;
  return { lotNumber: match[1], start: match.index, end: match.index + match[0].length };
}
