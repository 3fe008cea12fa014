import { tokenize, type Token } from './tokens';

export interface PhraseMatch<Value> {
  value: Value;
  /** Token indexes; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

/** Returns the longest phrase at each position, left to right and without overlaps. */
type PhraseFinder<Value> = (tokens: readonly Token[]) => PhraseMatch<Value>[];

/** The union of the tags that a finder returns. */
export type TagOf<Finder> = Finder extends PhraseFinder<infer Tag> ? Tag : never;

/** Comma-separated phrases by the tag that they carry. A phrase has one tag in a vocabulary. */
type Vocabulary<Tag extends string> = Readonly<Record<Tag, string>>;

interface TrieNode<Value> {
  value?: Value;
  children: Map<string, TrieNode<Value>>;
}

type PhraseEntry<Value> = readonly [phrase: string, value: Value];

function insertKeys<Value>(root: TrieNode<Value>, keys: string[], value: Value): void {
  let node = root;
  for (const key of keys) {
    const child = node.children.get(key) ?? { children: new Map() };
    node.children.set(key, child);
    node = child;
  }
  node.value ??= value;
}

function buildTrie<Value>(entries: PhraseEntry<Value>[]): TrieNode<Value> {
  const root: TrieNode<Value> = { children: new Map() };
  for (const [phrase, value] of entries) {
    const keys = tokenize(phrase).map((token) => token.key);
    insertKeys(root, keys, value);
    // OCR drops spaces, so "sub total" also matches "subtotal".
    insertKeys(root, [keys.join('')], value);
  }
  return root;
}

function findLongestMatch<Value>(
  root: TrieNode<Value>,
  tokens: readonly Token[],
  startIndex: number,
): PhraseMatch<Value> | null {
  let match: PhraseMatch<Value> | null = null;
  let node: TrieNode<Value> | undefined = root;
  for (let index = startIndex; node && index < tokens.length; index += 1) {
    node = node.children.get(tokens[index]?.key ?? '');
    if (node?.value !== undefined) match = { value: node.value, startIndex, endIndex: index + 1 };
  }
  return match;
}

/** `getEntries` runs at the first search, so that an import builds nothing. */
export function createPhraseFinder<Value>(
  getEntries: () => PhraseEntry<Value>[],
): PhraseFinder<Value> {
  let root: TrieNode<Value> | undefined;
  return (tokens) => {
    root ??= buildTrie(getEntries());
    const matches: PhraseMatch<Value>[] = [];
    for (let index = 0; index < tokens.length;) {
      const match = findLongestMatch(root, tokens, index);
      if (match) matches.push(match);
      index = match?.endIndex ?? index + 1;
    }
    return matches;
  };
}

export function listPhrases<Tag extends string>(vocabulary: Vocabulary<Tag>): PhraseEntry<Tag>[] {
  return (Object.keys(vocabulary) as Tag[]).flatMap((tag) =>
    vocabulary[tag].split(',').map((phrase) => [phrase, tag] as const),
  );
}

export function createTagFinder<Tag extends string>(
  vocabulary: Vocabulary<Tag>,
): PhraseFinder<Tag> {
  return createPhraseFinder(() => listPhrases(vocabulary));
}

export function listValues<Value>(matches: readonly PhraseMatch<Value>[]): Value[] {
  return matches.map((match) => match.value);
}

export function coversIndex(matches: readonly PhraseMatch<unknown>[], tokenIndex: number): boolean {
  return matches.some((match) => match.startIndex <= tokenIndex && tokenIndex < match.endIndex);
}

export function getValueStartingAt<Value>(
  matches: readonly PhraseMatch<Value>[],
  startIndex: number,
): Value | undefined {
  return matches.find((match) => match.startIndex === startIndex)?.value;
}

export function getValueEndingAt<Value>(
  matches: readonly PhraseMatch<Value>[],
  endIndex: number,
): Value | undefined {
  return matches.find((match) => match.endIndex === endIndex)?.value;
}
