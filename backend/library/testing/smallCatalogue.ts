import type { CatalogueFile } from '../catalogueFiles';

function word(text: string, more: string): string {
  return `    - { word: ${text}, split: ${text}, stress: 1, ipa: ˈa, band: 3, example: Da., ${more} }`;
}

export const SMALL_CATALOGUE: CatalogueFile[] = [
  {
    name: 'words/test.yaml',
    yaml: [
      'groups:',
      '  Dinge:',
      word('Apfel', 'article: der, drawing: red-apple, boss: apple01'),
      word('Käse', 'article: der'),
      word('Bank', 'article: die, key: Bank (Geld)'),
      word('Bank', 'article: die'),
      word('Leiter', 'article: die'),
      word('Hose', 'article: die'),
      word('Essen', 'article: das'),
      word('essen', 'class: verb'),
      ...[...'abcdefghijkl'].map(letter => word(`Ding${letter}`, `boss: thing${letter}`)),
    ].join('\n'),
  },
  {
    name: 'phrases.yaml',
    yaml: 'groups:\n  Alltag:\n    - { text: "Die Rechnung, bitte!", situation: Da., band: 3 }',
  },
];
