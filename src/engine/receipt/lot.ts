interface LotMention {
  lotNumber: string;
  /** Offsets of the label and the number together. */
  start: number;
  end: number;
}

const LABEL = String.raw`[l1I][o0]te?|batch|b\/?n|ch\.? ?-?b|chargen?`;
const NUMBER_WORD = String.raw`number|nummer|num|n[or°º]?(?![a-z\d])|n[or]`;
const SEPARATOR = String.raw`[ .:#-]{0,4}`;
// The code contains a digit and is not the integer part of a price, as in "Charge 240.00".
const CODE = String.raw`(?=[A-Z-]{0,8}\d)[A-Z\d][A-Z\d/-]{1,38}[A-Z\d](?![A-Z\d]|[.,]\d)`;
const LOT = new RegExp(
  String.raw`\b(?:${LABEL})${SEPARATOR}(?:(?:${NUMBER_WORD})${SEPARATOR})?(${CODE})`,
  'i',
);

export function findLotMention(text: string): LotMention | null {
  const match = LOT.exec(text);
  if (!match?.[1]) return null;
  return { lotNumber: match[1], start: match.index, end: match.index + match[0].length };
}
