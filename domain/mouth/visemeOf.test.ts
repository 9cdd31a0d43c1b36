import { visemesOf } from './visemeOf';

test.each([
  ['b', ['P']],
  ['m', ['M']],
  ['v', ['F']],
  ['ˈuː', ['U']],
  ['ç', ['J']],
  ['ɑ̃', ['A']],
  ['aʊ̯', ['A', 'U']],
  ['ɔʏ̯', ['O', 'I']],
  ['p͡f', ['P', 'F']],
  ['h', []],
  ['ʔ', []],
])('%s shows %j', (sound, visemes) => {
  expect(visemesOf(sound)).toEqual(visemes);
});
