import { getLanguage, matchLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh'], 'zh-Hans'],
  [['iw-IL'], 'he'],
  [['no-NO'], 'nb'],
  [['tl-PH'], 'fil'],
  [['eu-ES', 'es-ES'], 'es'],
  [['is-IS'], 'en'],
])('matches the device languages %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags).code).toBe(expected);
});

it('uses English for a stored language that this version lacks', () => {
  expect(getLanguage('eo').code).toBe('en');
});
