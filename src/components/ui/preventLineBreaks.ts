const NO_BREAK_SPACE = '\u00a0';

/** For a short phrase, such as a date, inside text that wraps. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
